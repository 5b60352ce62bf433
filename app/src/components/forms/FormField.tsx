import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field whose value and error live in a react-hook-form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...text
}: Bound<Values, Output> & TextFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...text}
      ref={field.ref}
      value={String(field.value ?? '')}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
