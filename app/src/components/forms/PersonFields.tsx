import type { PersonInput } from '@geofence/contract';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from './FormField';
import { NameField } from './NameField';

interface Props<Values extends PersonInput, Output> {
  control: Control<Values, unknown, Output>;
  phoneHint?: string;
  onSubmit(): void;
}

/** The name and number by which someone is registered. */
export function PersonFields<Values extends PersonInput, Output>({
  control,
  phoneHint,
  onSubmit,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  return (
    <>
      <NameField
        control={control}
        name={'displayName' as Path<Values>}
        onSubmit={onSubmit}
      />
      <FormField
        control={control}
        name={'phone' as Path<Values>}
        label={t('console.phone')}
        hint={phoneHint ?? t('console.phoneHint')}
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
