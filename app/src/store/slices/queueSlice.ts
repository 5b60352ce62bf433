import type { EventReport } from '@geofence/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

// Each page is stored by itself. Longer pages make larger writes; more of them slow every action.
const EVENTS_PER_PAGE = 100;

export interface QueuedEvent {
  eventId: string;
  payload: Omit<EventReport, 'sentAt'> & { seq: number };
  attempts: number;
}

export interface QueuePage {
  /** The server and user that these events belong to. */
  owner: string;
  events: QueuedEvent[];
}

/** Pages by their first `seq`. JavaScript lists such keys in rising order. */
export type QueueState = Record<string, QueuePage>;

export const queueSlice = createSlice({
  name: 'queue',
  initialState: {} as QueueState,
  reducers: {
    eventQueued(
      pages,
      { payload }: PayloadAction<{ owner: string; event: QueuedEvent }>,
    ) {
      const { owner, event } = payload;
      const last = pages[Object.keys(pages).pop() ?? ''];
      if (last?.owner === owner && last.events.length < EVENTS_PER_PAGE) {
        last.events.push(event);
      } else {
        pages[event.payload.seq] = { owner, events: [event] };
      }
    },
    eventAnswered(pages, { payload: pageKey }: PayloadAction<string>) {
      const events = pages[pageKey]?.events;
      events?.shift();
      if (!events?.length) {
        delete pages[pageKey];
      }
    },
    attemptFailed(
      pages,
      { payload }: PayloadAction<{ pageKey: string; retryAt: number }>,
    ) {
      const event = pages[payload.pageKey]?.events[0];
      if (event) {
        event.attempts += 1;
      }
    },
  },
});

export const { eventQueued, eventAnswered, attemptFailed } = queueSlice.actions;
