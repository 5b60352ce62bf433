import { useState } from 'react';
import { useFailureText } from '../../hooks/useFailureText';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  icon: IconName;
  /** An icon only, for a header or a row. */
  compact?: boolean;
  /** Nothing is lost, so the buttons are not red. */
  harmless?: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  action(): Promise<unknown>;
}

/** A button that asks first, and keeps its dialog open to say why the action failed. */
export function ConfirmedButton({
  label,
  icon,
  compact,
  action,
  ...dialog
}: Props) {
  const describe = useFailureText();
  const [state, setState] = useState<{ busy?: boolean; error?: string }>();
  const button = { label, icon, onPress: () => setState({}) };

  async function confirm() {
    setState({ busy: true });
    try {
      await action();
      setState(undefined);
    } catch (error) {
      setState({ error: describe(error).message });
    }
  }

  return (
    <>
      {compact ? (
        <IconButton {...button} />
      ) : (
        <Button {...button} variant={dialog.harmless ? 'outlined' : 'danger'} />
      )}
      <ConfirmDialog
        {...dialog}
        {...state}
        visible={state !== undefined}
        onConfirm={confirm}
        onCancel={() => setState(undefined)}
      />
    </>
  );
}
