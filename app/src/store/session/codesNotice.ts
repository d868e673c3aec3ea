import { createSlice } from '@reduxjs/toolkit';
import { session } from './slice';

/**
 * Whether Home is yet to show the account's recent sign-in codes. It is due at every sign-in, and nothing stored
 * puts it off, since whoever misused a code could then dismiss it for the owner.
 */
export const codesNotice = createSlice({
  name: 'codesNotice',
  initialState: { due: false },
  reducers: { dismissed: () => ({ due: false }) },
  extraReducers: (builder) => builder.addCase(session.actions.ended, () => ({ due: true })),
});
