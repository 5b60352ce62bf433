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
  /** A sign-in that ended here and not yet on the server. Its tokens are kept to end it with. */
  unsettledSignInId: string | null;
}

const initialState: SessionState = {
  user: null,
  signInId: null,
  setupDone: false,
  ended: null,
  unsettledSignInId: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (
      _state,
      {
        payload,
      }: PayloadAction<Omit<SessionState, 'ended' | 'unsettledSignInId'>>,
    ) => ({ ...initialState, ...payload }),
    signedOut: (state, { payload }: PayloadAction<SessionState['ended']>) => ({
      ...initialState,
      ended: payload,
      unsettledSignInId: payload?.reason === 'chosen' ? state.signInId : null,
    }),
    signOutSettled(state) {
      state.unsettledSignInId = null;
    },
    userUpdated(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
    setupFinished(state) {
      state.setupDone = true;
    },
  },
});

export const {
  signedIn,
  signedOut,
  signOutSettled,
  userUpdated,
  setupFinished,
} = sessionSlice.actions;
