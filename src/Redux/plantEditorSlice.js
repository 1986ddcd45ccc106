import { createSlice } from '@reduxjs/toolkit';

import { addSaveStatusCase } from './saveStatus';

const EMPTY_EDITOR = {
  plant: null,
  consent: null,
  informantCode: null,
  useCategories: [],
  errors: {},
};

const plantEditorSlice = createSlice({
  name: 'plantEditor',
  initialState: { ...EMPTY_EDITOR, saveStatus: 'saved' },
  reducers: {
    updatePlantEditor: (state, { payload }) => ({ ...state, ...payload }),
    clearPlantEditor: state => ({ ...state, ...EMPTY_EDITOR }),
    updatePlantFields: (state, { payload }) => {
      Object.assign(state.plant, payload);
    },
  },
  extraReducers: addSaveStatusCase,
});

export const { clearPlantEditor, updatePlantEditor, updatePlantFields } =
  plantEditorSlice.actions;
export default plantEditorSlice.reducer;
