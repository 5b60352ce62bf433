import 'virtual:icon-font';
import type { PublicConfig } from '@geofence/contract';
import axios from 'axios';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { App } from '../src/App';
import { TileUrl } from '../src/components/map/leaflet/TileUrl';
import { StateMessage } from '../src/components/states/StateMessage';
import { createBrowserDevice } from '../src/device/browser';
import { NoticeTray } from '../src/device/browser/NoticeTray';
import { i18n } from '../src/i18n';
import { startRuntime } from '../src/runtime/startRuntime';

function plainPage() {
  const { device, tray } = createBrowserDevice();
  return (
    <>
      <App runtime={startRuntime(device)} />
      <NoticeTray tray={tray} />
    </>
  );
}

async function loadPage() {
  const { data: config } = await axios.get<PublicConfig>('/config');
  const page = config.local
    ? await (await import('../src/simulator')).simulatorPage(config)
    : plainPage();
  return <TileUrl value={config.mapTileUrl}>{page}</TileUrl>;
}

const unreachablePage = () => (
  <StateMessage
    tone="warning"
    icon="cloud-off-outline"
    title={i18n.t('common.failure.offline')}
    message={i18n.t('common.failure.offlineHint')}
    action={{ label: i18n.t('common.retry'), onPress: () => location.reload() }}
  />
);

const root = createRoot(document.getElementById('root')!);
void loadPage()
  .catch(unreachablePage)
  .then(page =>
    root.render(<I18nextProvider i18n={i18n}>{page}</I18nextProvider>),
  );
