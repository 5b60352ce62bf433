import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useManagedAffiliationsQuery } from '../../../api/affiliationService';
import { ListRow } from '../../../components/layout/ListRow';
import { ChooserSheet } from '../../../components/sheets/ChooserSheet';
import { optionOf } from '../../../components/sheets/OptionList';
import type { MemberFieldProps } from './memberForm';

export function AffiliationField({
  control,
  onMove,
}: MemberFieldProps & { onMove(): void }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'affiliationId',
  });
  const [open, setOpen] = useState(false);
  const query = useManagedAffiliationsQuery();
  const all = query.data ?? [];
  const title = t('console.affiliation.label');

  function choose(id: string | undefined) {
    if (id !== field.value) {
      field.onChange(id);
      onMove();
    }
  }

  return (
    <>
      <ListRow
        title={title}
        detail={all.find(({ id }) => id === field.value)?.name}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChooserSheet
          title={title}
          query={query}
          options={all
            .filter(({ status }) => status === 'active')
            .map(optionOf)}
          chosen={[field.value]}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
