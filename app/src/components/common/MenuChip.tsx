import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';

interface Props {
  /** What is being chosen. */
  label: string;
  value: string;
  selected: boolean;
  renderSheet(props: { title: string; onClose(): void }): ReactNode;
}

/** A chip that shows a choice, and opens the sheet that changes it. */
export function MenuChip({ label, value, selected, renderSheet }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        label={value}
        menuLabel={t('console.choice', { label, value })}
        selected={selected}
        onPress={() => setOpen(true)}
      />
      {open && renderSheet({ title: label, onClose: () => setOpen(false) })}
    </>
  );
}
