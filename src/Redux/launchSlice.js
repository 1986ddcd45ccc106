import { createSlice } from '@reduxjs/toolkit';

const launchSlice = createSlice({
  name: 'launch',
  initialState: {
    /** opening | ready | keystoreUnavailable | keyMissing | failed */
    status: 'opening',
    resumeInterviewId: null,
  },
  reducers: {
    updateLaunch: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { updateLaunch } = launchSlice.actions;
export default launchSlice.reducer;
