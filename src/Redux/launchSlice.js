import { createSlice } from '@reduxjs/toolkit';

import { clearInterviewEditor } from './interviewEditorSlice';

const launchSlice = createSlice({
  name: 'launch',
  initialState: {
    /** opening | ready | keystoreUnavailable | keyMissing | failed */
    status: 'opening',
    /** The interview that a kill left open, until it is closed. */
    resumeInterviewId: null,
  },
  reducers: {
    updateLaunch: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: builder =>
    builder.addCase(clearInterviewEditor, state => {
      state.resumeInterviewId = null;
    }),
});

export const { updateLaunch } = launchSlice.actions;
export default launchSlice.reducer;
