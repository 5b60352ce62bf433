import { useTranslation } from 'react-i18next';
import { SignOutButton } from '../../components/common/SignOutButton';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { StateMessage } from '../../components/states/StateMessage';
import { Identity } from './Identity';

/** Member status on a device that cannot watch geofences. */
export function BrowserStatusScreen() {
  const { t } = useTranslation();
  return (
    <HeroScreen hero={<Identity />}>
      <StateMessage
        icon="cellphone-marker"
        title={t('member.browser.title')}
        message={t('member.browser.message')}
      />
      <SignOutButton />
    </HeroScreen>
  );
}
