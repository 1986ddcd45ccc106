import { createSlice } from '@reduxjs/toolkit';

const initialState = { mediaId: null, status: 'idle', positionS: 0 };

const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    updatePlayback: (state, { payload }) => ({ ...state, ...payload }),
    clearPlayback: () => initialState,
  },
});

export const { updatePlayback, clearPlayback } = playbackSlice.actions;

export default playbackSlice.reducer;
