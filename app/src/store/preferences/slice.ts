import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../strings/language';

/** Choices that belong to the device, whoever is signed in. A `null` language follows the phone's. */
export const preferences = createSlice({
  name: 'preferences',
  initialState: { language: null as Language | null },
  reducers: {
    languageChosen: (_, { payload: language }: PayloadAction<Language>) => ({ language }),
  },
});
