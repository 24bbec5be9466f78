import { createSlice, isRejectedWithValue, type PayloadAction } from '@reduxjs/toolkit';

import { toErrorDescriptor } from '../domain/appError';
import type { LocalDate } from '../domain/dates';

export interface SessionState {
  today: LocalDate;
  /** True while the lock overlay covers the app. */
  isLocked: boolean;
  /** Set when any query or write finds the database file corrupt. */
  isDatabaseCorrupt: boolean;
}

export function createSessionState(today: LocalDate): SessionState {
  return { today, isLocked: false, isDatabaseCorrupt: false };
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

export const { setToday, setLocked, clearDatabaseCorruption } = sessionSlice.actions;
