import { createSlice } from '@reduxjs/toolkit';

const METER_LEVEL_COUNT = 24;

const IDLE_TRACK = {
  status: 'idle',
  ownerId: null,
  mediaId: null,
  elapsedS: 0,
  levels: new Array(METER_LEVEL_COUNT).fill(0),
  isSilent: false,
};

// One track per owner type: an interview's recording and a plant's voice note.
const recordingSlice = createSlice({
  name: 'recording',
  initialState: { interview: IDLE_TRACK, plant: IDLE_TRACK },
  reducers: {
    setTrackStatus: (state, { payload: { owner, ...fields } }) => {
      Object.assign(state[owner.type], fields, {
        ownerId: owner.id,
        levels: IDLE_TRACK.levels,
        isSilent: false,
      });
    },
    addTrackLevel: (state, { payload: { owner, level, ...progress } }) => {
      const track = state[owner.type];
      Object.assign(track, progress, {
        levels: [...track.levels.slice(1), level],
      });
    },
    clearTrack: (state, { payload: owner }) => {
      state[owner.type] = IDLE_TRACK;
    },
  },
});

export const { setTrackStatus, addTrackLevel, clearTrack } =
  recordingSlice.actions;

export const selectHasOpenTrack = (state, owner) =>
  state.recording[owner.type].ownerId === owner.id;

export const selectTrack = (state, owner) =>
  selectHasOpenTrack(state, owner) ? state.recording[owner.type] : IDLE_TRACK;

export default recordingSlice.reducer;
