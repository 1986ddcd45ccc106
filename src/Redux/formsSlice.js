import { createSlice } from '@reduxjs/toolkit';

const formsSlice = createSlice({
  name: 'forms',
  initialState: {
    isRefreshing: false,
    hasRefreshFailed: false,
    refreshedAt: null,
  },
  reducers: {
    updateFormsStatus: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { updateFormsStatus } = formsSlice.actions;
export default formsSlice.reducer;
