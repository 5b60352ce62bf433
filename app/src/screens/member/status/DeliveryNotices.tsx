import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { useRuntime } from '../../../hooks/useRuntime';
import { useAppSelector } from '../../../store/hooks';
import { refusalsDismissed } from '../../../store/slices/deliverySlice';

/** What stands between a recorded event and the server. */
export function DeliveryNotices() {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { online, storage } = useAppSelector(state => state.phone);
  const refusals = useAppSelector(state => state.delivery.refusals);

  function dismiss() {
    store.dispatch(refusalsDismissed());
    // A failed write has its own notice.
    store.save().catch(() => undefined);
  }

  return (
    <>
      {storage === 'unwritable' && (
        <Banner
          tone="error"
          title={t('member.delivery.unwritable')}
          message={t('member.delivery.unwritableHint')}
        />
      )}
      {!online && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t('common.failure.offline')}
          message={t('member.delivery.offline')}
        />
      )}
      {refusals.length > 0 && (
        <Banner
          tone="error"
          title={t('member.delivery.refused', {
            count: refusals.reduce((sum, { count }) => sum + count, 0),
          })}
          message={refusals
            .map(({ reason, count }) =>
              t('member.delivery.refusal', { reason, times: count }),
            )
            .join('\n')}
          action={{ label: t('member.delivery.dismiss'), onPress: dismiss }}
        />
      )}
    </>
  );
}
