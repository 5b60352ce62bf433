import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { useRuntime } from '../../../hooks/useRuntime';
import { useAppSelector } from '../../../store/hooks';

/** Asks for the one permission that an admin needs, for as long as it is missing. */
export function NotificationsBanner() {
  const { t } = useTranslation();
  const { device, requestPermission } = useRuntime();
  const status = useAppSelector(state => state.phone.access?.notifications);
  if (!status || status === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title={t('console.alerts.blocked')}
      message={t('console.alerts.blockedHint')}
      action={
        status === 'blocked'
          ? {
              label: t('common.openSettings'),
              onPress: () => device.permissions.openSettings('app'),
            }
          : {
              label: t('console.alerts.allow'),
              onPress: () => requestPermission('notifications'),
            }
      }
    />
  );
}
