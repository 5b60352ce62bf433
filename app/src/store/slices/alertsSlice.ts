import type { AlertMessage } from '@geofence/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut, userUpdated } from './sessionSlice';

const RECENT_COUNT = 20;

export interface AlertsState {
  /** Newest first. */
  recent: AlertMessage[];
  /** Shown already, though the server may deliver them again. */
  unacknowledgedIds: string[];
}

const initialState: AlertsState = { recent: [], unacknowledgedIds: [] };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertsShown(state, { payload }: PayloadAction<AlertMessage[]>) {
      state.unacknowledgedIds.push(...payload.map(alert => alert.id));
      state.recent = [...payload]
        .reverse()
        .concat(state.recent)
        .slice(0, RECENT_COUNT);
    },
    alertsAcknowledged(state, { payload: ids }: PayloadAction<string[]>) {
      state.unacknowledgedIds = state.unacknowledgedIds.filter(
        id => !ids.includes(id),
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(userUpdated, (state, { payload }) =>
        payload.role === 'admin' ? state : initialState,
      ),
});

export const { alertsShown, alertsAcknowledged } = alertsSlice.actions;
