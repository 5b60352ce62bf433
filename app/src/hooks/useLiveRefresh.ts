import { SECOND_MS } from '@geofence/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

const POLL_MS = 15 * SECOND_MS;

/**
 * Reloads when the screen comes into view, and at intervals while it stays there.
 * Delayed, initial and muted events change what is shown without sending an alert.
 */
export function useLiveRefresh(refetch: () => unknown) {
  useFocusEffect(
    useCallback(() => {
      const refresh = () => AppState.currentState !== 'background' && refetch();
      refresh();
      const timer = setInterval(refresh, POLL_MS);
      const appState = AppState.addEventListener('change', refresh);
      return () => {
        clearInterval(timer);
        appState.remove();
      };
    }, [refetch]),
  );
}
