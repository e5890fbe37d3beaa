import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Credentials } from '../services/tokenStore';

interface SessionState {
  /** False until the token store has been read. */
  isRestored: boolean;
  credentials: Credentials | null;
  /** True while unsaved input keeps a session open whose token has expired. */
  isExpired: boolean;
  connection: 'connecting' | 'online' | 'offline';
  hasPullFailed: boolean;
  hasStorageFailed: boolean;
}

const initialState: SessionState = {
  isRestored: false,
  credentials: null,
  isExpired: false,
  connection: 'connecting',
  hasPullFailed: false,
  hasStorageFailed: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, { payload }: PayloadAction<Credentials>) {
      state.isRestored = true;
      state.credentials = payload;
    },
    sessionExpired(state) {
      state.isExpired = true;
    },
    /** The store also resets every other slice on this action. */
    sessionEnded(state) {
      state.isRestored = true;
    },
    connectionChanged(state, { payload }: PayloadAction<'online' | 'offline'>) {
      state.connection = payload;
    },
    pullSettled(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasPullFailed = payload.hasFailed;
    },
    saveSettled(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasStorageFailed = payload.hasFailed;
    },
  },
});

export const { sessionStarted, sessionExpired, sessionEnded, connectionChanged, pullSettled, saveSettled } =
  sessionSlice.actions;
