import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

/** A form that holds what was typed, and submits what one of the contract's schemas makes of it. */
export function useSchemaForm<
  Typed extends FieldValues,
  Schema extends AnyObjectSchema,
>(schema: Schema, initial: Typed) {
  const anySchema: AnyObjectSchema = schema;
  return useForm<Typed, unknown, InferType<Schema>>({
    resolver: yupResolver(anySchema),
    defaultValues: initial as DefaultValues<Typed>,
  });
}
