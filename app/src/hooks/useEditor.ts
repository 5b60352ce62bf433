import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';
import { useDiscardGuard } from './useDiscardGuard';
import { useFailureText } from './useFailureText';
import { useSchemaForm } from './useSchemaForm';

/** `changes` leaves out untouched fields, so saving cannot undo another admin's edit to them. */
type Save<Output> = (values: Output, changes: Partial<Output>) => Promise<void>;

/** A form on a screen of its own: it saves, shows why a save failed, and guards typed text. */
export function useEditor<
  Typed extends FieldValues,
  Schema extends AnyObjectSchema,
>(schema: Schema, initial: Typed) {
  const navigation = useNavigation();
  const describe = useFailureText();
  const form = useSchemaForm(schema, initial);
  const { isDirty, isSubmitting, defaultValues } = form.formState;
  const guard = useDiscardGuard(isDirty);
  const [failure, setFailure] = useState<string>();
  const isSaving = useRef(false);

  function changesIn(values: InferType<Schema>) {
    const typed: FieldValues = form.getValues();
    const before: FieldValues = defaultValues ?? {};
    const changed = Object.entries(values).filter(
      ([name]) => JSON.stringify(typed[name]) !== JSON.stringify(before[name]),
    );
    return Object.fromEntries(changed) as Partial<InferType<Schema>>;
  }

  function showFailure(error: unknown) {
    const { message, fields = {} } = describe(error);
    const shown = Object.entries(fields).filter(([name]) => name in initial);
    for (const [name, problem] of shown) {
      form.setError(
        name as Path<Typed>,
        { message: problem },
        { shouldFocus: true },
      );
    }
    setFailure(shown.length > 0 ? undefined : message);
  }

  const submit = (save: Save<InferType<Schema>>) => async () => {
    // The keyboard's Enter key still works while the button is busy.
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    setFailure(undefined);
    await form
      .handleSubmit(values =>
        save(values, changesIn(values)).catch(showFailure),
      )()
      .finally(() => {
        isSaving.current = false;
      });
  };

  /** Leaves without asking, once there is nothing left to lose. */
  function leave(go = () => navigation.goBack()) {
    guard.release();
    if (navigation.isFocused()) {
      go();
    }
  }

  const status = { saving: isSubmitting, failure, discard: guard.dialog };
  return { form, control: form.control, submit, leave, status };
}
