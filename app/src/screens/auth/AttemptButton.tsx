import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import type { useAttempt } from './useAttempt';

interface Props extends Omit<ReturnType<typeof useAttempt>, 'attempt'> {
  label: string;
  variant?: 'plain';
  onPress(): void;
}

/** A button that sends a request. After a failure it says what went wrong, and offers to try again. */
export function AttemptButton({ label, failure, ...button }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {failure && (
        <Banner
          tone={failure.offline ? 'warning' : 'error'}
          message={failure.message}
        />
      )}
      <Button {...button} label={failure ? t('common.retry') : label} />
    </>
  );
}
