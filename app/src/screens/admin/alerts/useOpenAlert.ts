import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { AlertTarget } from '../../../device/types';
import { useDates } from '../../../hooks/useDates';
import { useRuntime } from '../../../hooks/useRuntime';
import type { AdminStack } from '../../../navigation/routes';

// The server holds an undelivered alert for a week, so a summary reaches back that far.
const SUMMARY_DAYS_BACK = 7;

/** Opens history at an alert's member and day, or at all that a summary may cover. */
export function useOpenAlert() {
  const navigation = useNavigation<NavigationProp<AdminStack>>();
  const { daysAgo } = useDates();
  return ({ userId, date }: AlertTarget) => {
    const from = date ?? daysAgo(SUMMARY_DAYS_BACK);
    const params = { userId, from, to: date ?? daysAgo(0) };
    navigation.navigate(
      'Console',
      { screen: 'History', params },
      { pop: true },
    );
  };
}

/** Follows taps on notifications, including the one that started the app. */
export function useAlertTaps() {
  const { push } = useRuntime();
  const open = useEffectEvent(useOpenAlert());
  useEffect(() => push.onOpen(target => open(target)), [push]);
}
