import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Provider } from 'react-redux';
import type { AppStore } from '../../store/store';
import { spacing, themedStyles, tones } from '../../theme';
import { ControlPanel } from '../controls/ControlPanel';
import type { Prompt, TabPhone } from '../tab/tabPhone';
import { HeadsUp, Shade } from './Notices';
import { PermissionPrompt } from './PermissionPrompt';
import { SystemBar, type Overlay } from './SystemBar';

const PANEL_WIDTH = 330;
const SIDE_BY_SIDE_WIDTH = 660;
const isInDemoPage = window.parent !== window;

interface Props {
  tab: TabPhone;
  store: AppStore;
  children: ReactNode;
}

/** All that surrounds the app: the OS's own screens, and the controls beside or over it. */
export function PhoneShell({ tab, store, children }: Props) {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const [chosen, setOverlay] = useState<Overlay>(null);
  const [prompt, setPrompt] = useState<Prompt>();
  const [settingsRequests, setSettingsRequests] = useState(0);
  const overlay = isWide && chosen === 'controls' ? null : chosen;

  useEffect(() => {
    tab.screens.showPrompt = setPrompt;
    tab.screens.showSettings = () => {
      setOverlay('controls');
      setSettingsRequests(count => count + 1);
    };
  }, [tab]);

  const panel = (
    <Provider store={store}>
      <ControlPanel tab={tab} settingsRequests={settingsRequests} />
    </Provider>
  );
  return (
    <View style={[styles.page, isInDemoPage && styles.spaced]}>
      <View style={[styles.phone, isInDemoPage && styles.bezel]}>
        <SystemBar
          phone={tab.phone}
          overlay={overlay}
          hasControls={!isWide}
          onChange={next => {
            setOverlay(next);
            setSettingsRequests(0);
          }}
        />
        <View style={styles.phone}>
          <div inert={!!(overlay || prompt)} style={APP_STYLE}>
            {children}
          </div>
          {overlay ? (
            <View style={styles.overlay}>
              {overlay === 'controls' ? (
                panel
              ) : (
                <Shade phone={tab.phone} onOpened={() => setOverlay(null)} />
              )}
            </View>
          ) : null}
          <HeadsUp phone={tab.phone} hidden={!!overlay} />
          {prompt && (
            <PermissionPrompt
              {...prompt}
              onClose={() => setPrompt(undefined)}
            />
          )}
        </View>
      </View>
      {isWide && (
        <View style={[styles.side, !isInDemoPage && styles.divided]}>
          {panel}
        </View>
      )}
    </View>
  );
}

const APP_STYLE = {
  flex: 1,
  minHeight: 0,
  display: 'flex',
  flexDirection: 'column',
} as const;

const useStyles = themedStyles(colors => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  spaced: { gap: spacing.xs },
  phone: { flex: 1, overflow: 'hidden' },
  bezel: { borderWidth: 6, borderRadius: 32, borderColor: tones.neutral.ink },
  overlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.background,
  },
  side: { width: PANEL_WIDTH },
  divided: { borderLeftWidth: 1, borderColor: colors.border },
}));
