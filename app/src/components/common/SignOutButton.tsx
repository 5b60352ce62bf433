import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useRuntime';
import { ConfirmedButton } from './ConfirmedButton';

interface Props {
  /** What signing out means for this person. */
  message?: string;
  compact?: boolean;
}

export function SignOutButton({ message, compact }: Props) {
  const { t } = useTranslation();
  const { account } = useRuntime();
  return (
    <ConfirmedButton
      compact={compact}
      icon="logout-variant"
      label={t('common.signOut.label')}
      title={t('common.signOut.title')}
      message={message ?? t('common.signOut.message')}
      confirmLabel={t('common.signOut.label')}
      action={() => account.signOut()}
    />
  );
}
