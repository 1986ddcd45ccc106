import { createSlice } from '@reduxjs/toolkit';

import { addSaveStatusCase } from './saveStatus';

const EMPTY_EDITOR = {
  interview: null,
  form: null,
  // These three are keyed by question id.
  values: {},
  errors: {},
  refusals: {},
  visibleQuestionIds: [],
  answeredCount: 0,
};

const interviewEditorSlice = createSlice({
  name: 'interviewEditor',
  initialState: { ...EMPTY_EDITOR, saveStatus: 'saved' },
  reducers: {
    updateInterviewEditor: (state, { payload }) => ({ ...state, ...payload }),
    clearInterviewEditor: state => ({ ...state, ...EMPTY_EDITOR }),
    updateInterviewDetails: (state, { payload }) => {
      Object.assign(state.interview, payload);
    },
    setAnswerValue: (state, { payload }) => {
      state.values[payload.questionId] = payload.value;
      Object.assign(state, payload.progress);
    },
    setAnswerError: (state, { payload }) => {
      if (payload.error) {
        state.errors[payload.questionId] = payload.error;
      } else {
        delete state.errors[payload.questionId];
      }
    },
  },
  extraReducers: addSaveStatusCase,
});

export const {
  clearInterviewEditor,
  setAnswerError,
  setAnswerValue,
  updateInterviewDetails,
  updateInterviewEditor,
} = interviewEditorSlice.actions;
export default interviewEditorSlice.reducer;
