import { SECOND_MS } from '@geofence/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from './useRuntime';

const LONGEST_GAP_MS = 15 * SECOND_MS;
/** At the start of a shift, alerts come several to the second. */
const SHORTEST_GAP_MS = 2 * SECOND_MS;

/**
 * Reloads when the screen comes into view, then after each message and at intervals.
 * Delayed, initial and muted events change what is shown without sending an alert.
 */
export function useLiveRefresh(refetch: () => unknown) {
  const { push } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      let refreshedAt = 0;

      function refreshAfter(gapMs: number) {
        clearTimeout(timer);
        timer = setTimeout(refresh, refreshedAt + gapMs - performance.now());
      }
      function refresh() {
        refreshedAt = performance.now();
        refreshAfter(LONGEST_GAP_MS);
        if (AppState.currentState !== 'background') {
          refetch();
        }
      }

      refresh();
      const appState = AppState.addEventListener('change', refresh);
      const stopListening = push.onMessage(() => refreshAfter(SHORTEST_GAP_MS));
      return () => {
        clearTimeout(timer);
        appState.remove();
        stopListening();
      };
    }, [push, refetch]),
  );
}
