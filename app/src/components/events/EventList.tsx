import type { CrossingEvent } from '@geofence/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useEventsInfiniteQuery,
  type EventFilter,
} from '../../api/eventService';
import { useDates } from '../../hooks/useDates';
import { usePages } from '../../hooks/usePages';
import { useRuntime } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { SectionTitle } from '../common/SectionTitle';
import { PagedList } from '../layout/PagedList';
import type { StateMessageProps } from '../states/StateMessage';
import { CrossingCard } from './CrossingCard';

interface Props {
  filter: EventFilter;
  empty: StateMessageProps;
  /** The events are all the viewer's, so rows leave out the member's name. */
  own?: boolean;
}

/** The events that match a filter, newest first and grouped by day. */
export function EventList({ filter, empty, own = false }: Props) {
  const { dayOf, dayName } = useDates();
  const timeZone = useRuntime().device.clock.timeZone();
  const query = useEventsInfiniteQuery(
    { ...filter, timeZone },
    { refetchOnMountOrArgChange: true },
  );
  const pages = usePages(query);

  function renderRow(event: CrossingEvent, previous?: CrossingEvent) {
    const day = dayOf(event.occurredAt);
    const startsDay = !previous || dayOf(previous.occurredAt) !== day;
    return (
      <EventRow
        event={event}
        own={own}
        heading={startsDay ? dayName(day) : undefined}
      />
    );
  }

  return (
    <PagedList
      // A new filter starts at the top.
      key={JSON.stringify(filter)}
      testID="event-list"
      pages={pages}
      empty={empty}
      keyExtractor={event => `${event.userId} ${event.id}`}
      renderRow={renderRow}
    />
  );
}

interface RowProps {
  event: CrossingEvent;
  own: boolean;
  heading?: string;
}

const EventRow = memo(({ event, own, heading }: RowProps) => (
  <View style={styles.row}>
    {heading ? <SectionTitle>{heading}</SectionTitle> : null}
    <CrossingCard
      testID="event-row"
      type={event.type}
      time={useDates().time(event.occurredAt)}
      title={own ? event.geofenceName : event.memberName}
      detail={own ? undefined : event.geofenceName}
      delayed={event.delayed}
      initial={event.initial}
    />
  </View>
));

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
});
