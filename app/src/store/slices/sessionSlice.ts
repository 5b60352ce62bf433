import type { User } from '@geofence/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type EndReason = 'chosen' | 'disabled' | 'expired';

export interface SessionState {
  user: User | null;
  /** Names this sign-in, so that work begun under an earlier one can be told apart. */
  signInId: string | null;
  /** The member has been through Permission setup since signing in. */
  setupDone: boolean;
  /** How the last sign-in ended, for the Sign-in screen. */
  ended: { reason: EndReason; unsentCount: number } | null;
}

const initialState: SessionState = {
  user: null,
  signInId: null,
  setupDone: false,
  ended: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (
      _state,
      { payload }: PayloadAction<Omit<SessionState, 'ended'>>,
    ) => ({ ...payload, ended: null }),
    signedOut: (_state, { payload }: PayloadAction<SessionState['ended']>) => ({
      ...initialState,
      ended: payload,
    }),
    userUpdated(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
    setupFinished(state) {
      state.setupDone = true;
    },
  },
});

export const { signedIn, signedOut, userUpdated, setupFinished } =
  sessionSlice.actions;
