import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Access } from '../../device/types';

/** What is true of the phone right now. Nothing here is stored. */
export interface PhoneState {
  storage: 'opening' | 'ready' | 'unreadable' | 'unwritable';
  /** Whether the last request reached the server. */
  online: boolean;
  access: Access | null;
  serverUrl: string;
  /** A sign-out is making its last attempt to send the queue. */
  signingOut: boolean;
}

const initialState: PhoneState = {
  storage: 'opening',
  online: true,
  access: null,
  serverUrl: '',
  signingOut: false,
};

export const phoneSlice = createSlice({
  name: 'phone',
  initialState,
  reducers: {
    phoneChanged(state, { payload }: PayloadAction<Partial<PhoneState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { phoneChanged } = phoneSlice.actions;
