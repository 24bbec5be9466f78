import { createSlice, isRejectedWithValue, type PayloadAction } from '@reduxjs/toolkit';

import { toErrorDescriptor } from '../domain/appError';
import type { LocalDate } from '../domain/dates';

export interface SessionState {
  today: LocalDate;
  /** True while the lock overlay covers the app. */
  isLocked: boolean;
  /** Set when any query or write finds the database file corrupt. */
  isDatabaseCorrupt: boolean;
  /** Backups restored since launch. A dependency of effects that must run again after a restore. */
  restoreCount: number;
}

export function createSessionState(today: LocalDate): SessionState {
  return { today, isLocked: false, isDatabaseCorrupt: false, restoreCount: 0 };
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: createSessionState(''),
  reducers: {
    setToday(state, { payload }: PayloadAction<LocalDate>) {
      state.today = payload;
    },
    setLocked(state, { payload }: PayloadAction<boolean>) {
      state.isLocked = payload;
    },
    incrementRestoreCount(state) {
      state.restoreCount += 1;
    },
    clearDatabaseCorruption(state) {
      state.isDatabaseCorrupt = false;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isRejectedWithValue, (state, { payload }) => {
      if (toErrorDescriptor(payload).messageKey === 'errors.databaseCorrupt') {
        state.isDatabaseCorrupt = true;
      }
    });
  },
});

export const { setToday, setLocked, incrementRestoreCount, clearDatabaseCorruption } =
  sessionSlice.actions;
