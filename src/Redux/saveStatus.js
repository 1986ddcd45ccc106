import { createAction } from '@reduxjs/toolkit';

/** saved | saving | failed. Both editors share one autosaver, and its status. */
export const setSaveStatus = createAction('autosave/setSaveStatus');

export const addSaveStatusCase = builder =>
  builder.addCase(setSaveStatus, (state, { payload }) => {
    state.saveStatus = payload;
  });
