import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';

/** iOS mounts the root view even when it launches the app in the background. */
export function useHasBeenShown(): boolean {
  const [hasBeenShown, setHasBeenShown] = useState(Platform.OS !== 'ios');

  useEffect(() => {
    const check = () => {
      if (AppState.currentState !== 'background') {
        setHasBeenShown(true);
      }
    };
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, []);

  return hasBeenShown;
}
