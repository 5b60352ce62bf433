import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { attemptFailed, eventAnswered, eventQueued } from './queueSlice';
import { signedOut } from './sessionSlice';

export interface DeliveryState {
  /** Grows for the life of the install. */
  nextSeq: number;
  /** A deadline rather than a timer, since timers do not run in the background. */
  retryAt: number | null;
  /** The events that the server refused for good, counted by its reason. */
  refusals: { reason: string; count: number }[];
}

const initialState: DeliveryState = { nextSeq: 1, retryAt: null, refusals: [] };

export const deliverySlice = createSlice({
  name: 'delivery',
  initialState,
  reducers: {
    eventRefused(state, { payload: reason }: PayloadAction<string>) {
      const known = state.refusals.find(refusal => refusal.reason === reason);
      if (known) {
        known.count += 1;
      } else {
        state.refusals.push({ reason, count: 1 });
      }
    },
    refusalsDismissed(state) {
      state.refusals = [];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(eventQueued, (state, { payload }) => {
        state.nextSeq = payload.event.payload.seq + 1;
        state.retryAt = null;
      })
      .addCase(eventAnswered, state => {
        state.retryAt = null;
      })
      .addCase(attemptFailed, (state, { payload }) => {
        state.retryAt = payload.retryAt;
      })
      .addCase(signedOut, ({ nextSeq }) => ({ ...initialState, nextSeq })),
});

export const { eventRefused, refusalsDismissed } = deliverySlice.actions;
