import { useTranslation } from 'react-i18next';
import { useFailureText } from '../../hooks/useFailureText';
import { Banner } from '../common/Banner';
import { StateMessage } from './StateMessage';

interface Props {
  error: unknown;
  onRetry(): unknown;
  /** What was loaded earlier is still on screen, so a banner is enough. */
  stale?: boolean;
}

/** The offline and error states, each with a way to try again. */
export function LoadFailure({ error, onRetry, stale }: Props) {
  const { t } = useTranslation();
  const { offline, message } = useFailureText()(error);
  const shared = {
    message,
    tone: offline ? 'warning' : 'error',
    icon: offline ? 'cloud-off-outline' : 'alert-circle-outline',
    action: { label: t('common.retry'), onPress: onRetry },
  } as const;
  return stale ? (
    <Banner {...shared} title={t('common.failure.stale')} />
  ) : (
    <StateMessage
      {...shared}
      title={t(offline ? 'common.failure.offline' : 'common.failure.notLoaded')}
    />
  );
}
