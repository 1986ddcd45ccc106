import { configureStore } from '@reduxjs/toolkit';

import forms from './formsSlice';
import interviewEditor from './interviewEditorSlice';
import launch from './launchSlice';
import location from './locationSlice';
import permissions from './permissionsSlice';
import plantEditor from './plantEditorSlice';
import playback from './playbackSlice';
import recording from './recordingSlice';
import session from './sessionSlice';
import settings from './settingsSlice';
import storage from './storageSlice';
import sync from './syncSlice';

export const createStore = () =>
  configureStore({
    reducer: {
      forms,
      interviewEditor,
      launch,
      location,
      permissions,
      plantEditor,
      playback,
      recording,
      session,
      settings,
      storage,
      sync,
    },
    // These development checks walk the whole open form on every keystroke.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
