import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

function hasImproved(before: NetInfoState, now: NetInfoState): boolean {
  return (
    now.isConnected === true &&
    (!before.isConnected ||
      now.type !== before.type ||
      (now.isInternetReachable === true && !before.isInternetReachable))
  );
}

export function listenForReconnects(onReconnect: () => void): void {
  // NetInfo would probe a Google address every minute. Sending the queue is the only probe needed.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let before: NetInfoState | undefined;
  NetInfo.addEventListener(now => {
    if (before && hasImproved(before, now)) {
      onReconnect();
    }
    before = now;
  });
}
