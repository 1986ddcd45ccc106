import { createSlice } from '@reduxjs/toolkit';

// Maps an interview's or plant's id to the status of its latest location request.
const locationSlice = createSlice({
  name: 'location',
  initialState: {},
  reducers: {
    setLocationStatus: (state, { payload: { ownerId, status } }) => {
      state[ownerId] = status;
    },
  },
});

export const { setLocationStatus } = locationSlice.actions;

export default locationSlice.reducer;
