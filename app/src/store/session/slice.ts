import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Session =
  | { phase: 'starting' }
  | { phase: 'signed-out'; expiredCode?: string }
  | { phase: 'signed-in'; employeeCode: string; mustSetPassword: boolean };

export const session = createSlice({
  name: 'session',
  initialState: { phase: 'starting' } as Session,
  reducers: {
    began: (_, { payload }: PayloadAction<{ employeeCode: string; mustSetPassword: boolean }>) => ({
      phase: 'signed-in' as const,
      ...payload,
    }),
    ended: (_, { payload }: PayloadAction<{ expiredCode?: string }>) => ({
      phase: 'signed-out' as const,
      ...payload,
    }),
    passwordSet(state) {
      if (state.phase === 'signed-in') state.mustSetPassword = false;
    },
  },
});
