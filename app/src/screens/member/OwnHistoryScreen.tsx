import { MAX_HISTORY_DAYS } from '@geofence/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { IconButton } from '../../components/common/IconButton';
import { EventList } from '../../components/events/EventList';
import { Screen } from '../../components/layout/Screen';
import { useDates } from '../../hooks/useDates';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedCount } from '../../store/selectors';
import { column, page, sizes, spacing } from '../../theme';

/** The member's events, in the longest periods that the server answers for. */
export function OwnHistoryScreen() {
  const { t } = useTranslation();
  const { daysAgo, dayName } = useDates();
  const queued = useAppSelector(selectQueuedCount);
  const [daysBack, setDaysBack] = useState(0);
  const from = daysAgo(daysBack + MAX_HISTORY_DAYS - 1);
  const to = daysAgo(daysBack);

  const period = (
    <View style={styles.period}>
      <IconButton
        icon="chevron-left"
        label={t('member.history.earlier')}
        onPress={() => setDaysBack(daysBack + MAX_HISTORY_DAYS)}
      />
      <AppText variant="secondary" color="secondaryText" centred>
        {daysBack === 0
          ? t('member.history.recent', { days: MAX_HISTORY_DAYS })
          : t('member.history.range', { from: dayName(from), to: dayName(to) })}
      </AppText>
      <View style={styles.later}>
        {daysBack > 0 && (
          <IconButton
            icon="chevron-right"
            label={t('member.history.later')}
            onPress={() => setDaysBack(daysBack - MAX_HISTORY_DAYS)}
          />
        )}
      </View>
    </View>
  );

  return (
    <Screen title={t('member.history.title')} toolbar={period} scroll={false}>
      {queued > 0 && (
        <View style={styles.notice}>
          <Banner
            tone="info"
            icon="tray-full"
            message={t('member.history.queued', { count: queued })}
          />
        </View>
      )}
      <EventList
        own
        // Loads anew as soon as the queue has been sent.
        key={String(queued > 0)}
        filter={{ from, to }}
        empty={{
          icon: 'history',
          title: t('member.history.none'),
          message: t('member.history.noneHint'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  period: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  later: { width: sizes.touch },
  notice: { ...page, paddingBottom: 0 },
});
