import { Platform } from 'react-native';

import { getNumberKeyboardType } from '../../../src/Screens/Interview/Questions/keyboardTypes';
import { listQuestionRows } from '../../../src/Screens/Interview/Questions/questionRows';

const QUESTIONS = [
  { id: 'first', section: { en: 'Household' } },
  { id: 'second', section: { en: 'Garden' } },
  { id: 'third', section: null },
  { id: 'fourth', section: { en: 'Seeds' } },
];

const listSections = visibleIds =>
  listQuestionRows(QUESTIONS, visibleIds).map(row => row.section?.en);

test('a section heading moves to the next question when its first is hidden', () => {
  expect(listSections(['first', 'third'])).toEqual(['Household', 'Garden']);
});

test('a section has no heading when all its questions are hidden', () => {
  expect(listSections(['first', 'fourth'])).toEqual(['Household', 'Seeds']);
});

test.each([
  [{ minimum: null }, 'numbers-and-punctuation'],
  [{ minimum: -10, wholeNumber: true }, 'numbers-and-punctuation'],
  [{ minimum: 0 }, 'decimal-pad'],
  [{ minimum: 0, wholeNumber: true }, 'number-pad'],
])(
  `a number question with %j gets the %s keyboard on ${Platform.OS}`,
  (question, keyboardType) => {
    expect(getNumberKeyboardType(question)).toBe(keyboardType);
  },
);
