/** State that is not stored: the connection, the sync loop's progress and the clock. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the latest sync failed, or null if it succeeded. */
  error: Error | null;
}

interface StatusState {
  isConnected: boolean;
  sync: SyncStatus;
  /** Milliseconds since the epoch. It advances with each poll, so "today" changes at midnight. */
  now: number;
}

const statusSlice = createSlice({
  name: 'status',
  initialState: (): StatusState => ({
    isConnected: true,
    sync: { isSyncing: false, error: null },
    now: Date.now(),
  }),
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isConnected = action.payload;
    },
    clockTicked(state, action: PayloadAction<number>) {
      state.now = action.payload;
    },
    syncStarted(state) {
      state.sync.isSyncing = true;
    },
    syncFinished(state, action: PayloadAction<Error | null>) {
      state.sync = { isSyncing: false, error: action.payload };
    },
  },
});

export const { connectivityChanged, clockTicked, syncStarted, syncFinished } = statusSlice.actions;
export const statusReducer = statusSlice.reducer;
