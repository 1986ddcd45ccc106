import { createSlice } from '@reduxjs/toolkit';

const storageSlice = createSlice({
  name: 'storage',
  initialState: {
    level: 'ok',
    freeBytes: null,
    remainingRecordingS: null,
    hasPendingPhoto: false,
  },
  reducers: {
    updateStorage: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
});

export const { updateStorage } = storageSlice.actions;

export default storageSlice.reducer;
