import type { Affiliation, PermissionState } from '@geofence/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Detection } from '../../monitoring/tracks';
import { signedOut, userUpdated } from './sessionSlice';

export interface MonitoringState extends Detection {
  affiliation: Affiliation | null;
  /** Shown as Active, Limited or Off. */
  status: PermissionState;
  bootId: string | null;
  lastSyncAt: number | null;
}

const initialState: MonitoringState = {
  affiliation: null,
  fences: [],
  tracks: {},
  newestFixAt: 0,
  clockAt: 0,
  status: 'none',
  bootId: null,
  lastSyncAt: null,
};

export const monitoringSlice = createSlice({
  name: 'monitoring',
  initialState,
  reducers: {
    monitoringChanged(
      state,
      { payload }: PayloadAction<Partial<MonitoringState>>,
    ) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(userUpdated, (state, { payload }) =>
        payload.role === 'member' ? state : initialState,
      ),
});

export const { monitoringChanged } = monitoringSlice.actions;
