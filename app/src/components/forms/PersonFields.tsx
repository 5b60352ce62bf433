import type { PersonInput } from '@geofence/contract';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from './FormField';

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
  // Autofill would offer the admin's own details.
  const shared = {
    control,
    autoComplete: 'off',
    onSubmitEditing: onSubmit,
  } as const;
  return (
    <>
      <FormField
        {...shared}
        name={'displayName' as Path<Values>}
        label={t('console.name')}
        autoCapitalize="words"
      />
      <FormField
        {...shared}
        name={'phone' as Path<Values>}
        label={t('console.phone')}
        hint={phoneHint ?? t('console.phoneHint')}
        inputMode="tel"
      />
    </>
  );
}
