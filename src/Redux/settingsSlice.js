import { createSlice } from '@reduxjs/toolkit';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    language: 'en',
    /** system | light | dark */
    appearance: 'system',
    isMediaWifiOnly: false,
    /** The pickers preselect those of the previous interview. */
    lastProjectId: null,
    lastFormId: null,
  },
  reducers: {
    applySettings: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { applySettings } = settingsSlice.actions;
export default settingsSlice.reducer;
