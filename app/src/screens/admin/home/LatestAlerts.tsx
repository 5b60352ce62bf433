import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { CrossingCard } from '../../../components/events/CrossingCard';
import { ListRow } from '../../../components/layout/ListRow';
import { useDates } from '../../../hooks/useDates';
import { useAppSelector } from '../../../store/hooks';
import { useOpenAlert } from '../alerts/useOpenAlert';

/** The alerts that reached this device, newest first. */
export function LatestAlerts() {
  const { t } = useTranslation();
  const { when } = useDates();
  const open = useOpenAlert();
  const alerts = useAppSelector(state => state.alerts.recent);
  return (
    <>
      <SectionTitle>{t('console.home.alerts')}</SectionTitle>
      {alerts.map(alert => (
        <CrossingCard
          key={alert.id}
          testID="alert-row"
          type={alert.type}
          title={alert.memberName}
          detail={alert.geofenceName}
          time={when(alert.occurredAt)}
          onPress={() => open(alert.payload)}
        />
      ))}
      {alerts.length === 0 && (
        <Card flush>
          <ListRow
            title={t('console.home.noAlerts')}
            detail={t('console.home.noAlertsHint')}
            trailing={<Icon name="bell-outline" />}
          />
        </Card>
      )}
    </>
  );
}
