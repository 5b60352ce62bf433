import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useUnloadGuard } from './useUnloadGuard';

/** Holds back any navigation away from unsaved changes until the dialog has been answered. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  const released = useRef(false);

  useUnloadGuard(hasChanges);
  usePreventRemove(hasChanges, ({ data: { action } }) =>
    released.current ? navigation.dispatch(action) : setHeld(action),
  );

  return {
    release() {
      released.current = true;
    },
    dialog: {
      visible: held !== undefined,
      onCancel: () => setHeld(undefined),
      onConfirm() {
        setHeld(undefined);
        if (held) {
          navigation.dispatch(held);
        }
      },
    },
  };
}
