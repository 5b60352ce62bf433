import type { CrossingEvent, HistoryQuery, Page } from '@geofence/contract';
import { pagedBy } from './endpointParts';
import { serverCache } from './serverCache';

export type EventFilter = Omit<HistoryQuery, 'cursor' | 'limit'>;

export const { useEventsInfiniteQuery } = serverCache.injectEndpoints({
  endpoints: build => ({
    events: build.infiniteQuery<Page<CrossingEvent>, EventFilter, string>(
      pagedBy('/events'),
    ),
  }),
});
