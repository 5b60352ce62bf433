import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, type Bound } from './FormField';

interface Props {
  hint?: string;
  onSubmit(): void;
}

export function NameField<Values extends FieldValues, Output>({
  onSubmit,
  ...field
}: Bound<Values, Output> & Props) {
  const { t } = useTranslation();
  return (
    <FormField
      {...field}
      label={t('console.name')}
      autoCapitalize="words"
      // Autofill would offer the name of whoever is typing.
      autoComplete="off"
      onSubmitEditing={onSubmit}
    />
  );
}
