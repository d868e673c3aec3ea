import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The marks of what the person has seen in their book. Absent until its first download on this device. */
export type BookSeen = { marks?: string[] };

export const bookSeen = createSlice({
  name: 'bookSeen',
  initialState: {} as BookSeen,
  reducers: {
    restored: (_, { payload }: PayloadAction<BookSeen>) => payload,
    saw: (_, { payload: marks }: PayloadAction<string[]>) => ({ marks }),
  },
});
