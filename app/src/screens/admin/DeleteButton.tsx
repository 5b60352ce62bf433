import { useTranslation } from 'react-i18next';
import { ConfirmedButton } from '../../components/common/ConfirmedButton';
import { showToast } from '../../components/common/toast';

interface Props {
  label: string;
  name: string;
  /** What deleting does, and what it keeps. */
  message: string;
  remove(): Promise<unknown>;
  onDeleted(): void;
}

export function DeleteButton({ name, remove, onDeleted, ...words }: Props) {
  const { t } = useTranslation();
  return (
    <ConfirmedButton
      {...words}
      icon="trash-can-outline"
      title={t('console.deleteTitle', { name })}
      confirmLabel={t('console.delete')}
      action={async () => {
        await remove();
        showToast(t('console.deleted', { name }));
        onDeleted();
      }}
    />
  );
}
