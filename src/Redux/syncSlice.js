import { createSlice } from '@reduxjs/toolkit';

const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    isOnline: false,
    isWifi: false,
    isSending: false,
    /** {type, id, sentBytes} of the job that is running. */
    activeItem: null,
    progress: { itemCount: 0, sentItemCount: 0, totalBytes: 0, sentBytes: 0 },
    /** Interviews and plant records confirmed since launch. */
    sentCount: 0,
  },
  reducers: {
    setNetworkStatus: (state, { payload }) => {
      state.isOnline = payload.isConnected;
      state.isWifi = payload.isWifi;
    },
    startSending: (state, { payload }) => {
      state.isSending = true;
      state.progress = {
        itemCount: payload.itemCount,
        sentItemCount: 0,
        totalBytes: payload.remainingBytes,
        sentBytes: 0,
      };
    },
    stopSending: state => {
      state.isSending = false;
      state.activeItem = null;
    },
    setActiveItem: (state, { payload }) => {
      state.activeItem = payload;
    },
    setActiveItemSentBytes: (state, { payload }) => {
      const { activeItem, progress } = state;
      const addedBytes = payload - activeItem.sentBytes;
      progress.sentBytes = Math.max(progress.sentBytes + addedBytes, 0);
      progress.totalBytes = Math.max(progress.totalBytes, progress.sentBytes);
      activeItem.sentBytes = payload;
    },
    addSentItems: (state, { payload }) => {
      const { progress } = state;
      state.sentCount += payload;
      progress.sentItemCount += payload;
      progress.itemCount = Math.max(progress.itemCount, progress.sentItemCount);
    },
  },
});

export const {
  addSentItems,
  setActiveItem,
  setActiveItemSentBytes,
  setNetworkStatus,
  startSending,
  stopSending,
} = syncSlice.actions;
export default syncSlice.reducer;
