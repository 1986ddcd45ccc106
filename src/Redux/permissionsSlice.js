import { createSlice } from '@reduxjs/toolkit';

const permissionsSlice = createSlice({
  name: 'permissions',
  initialState: {
    microphone: 'unknown',
    camera: 'unknown',
    photoLibrary: 'unknown',
    location: 'unknown',
    notifications: 'unknown',
  },
  reducers: {
    setPermissionStatus: (state, { payload: { name, status } }) => {
      state[name] = status;
    },
  },
});

export const { setPermissionStatus } = permissionsSlice.actions;

export default permissionsSlice.reducer;
