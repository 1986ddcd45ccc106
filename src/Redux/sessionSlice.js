import { createSlice } from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    /** {userId, displayName, serverUrl}: whose data the phone holds. */
    account: null,
    /** The server refused the refresh token: capture continues, sending waits. */
    isExpired: false,
    serverUrl: '',
    /** An address received through a link, which the user has yet to confirm. */
    proposedServerUrl: null,
    /** idle | checking | waitingForBrowser | downloading | offline | failed | otherAccount */
    signInStatus: 'idle',
  },
  reducers: {
    updateSession: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const selectCanCallApi = ({ session, sync }) =>
  sync.isOnline && session.account !== null && !session.isExpired;

export const { updateSession } = sessionSlice.actions;
export default sessionSlice.reducer;
