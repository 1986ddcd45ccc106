import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildQuestion,
  chooseOption,
  renderInterview,
  typeText,
} from '../../support/interviewScreen';
import { press, waitForAbsence } from '../../support/renderApp';

const PARTS = { optionIds: ['Leaves', 'Bark'] };

const renderQuestion = (type, fields, value) =>
  renderInterview({
    questions: [buildQuestion('Question', type, fields)],
    answers: value === undefined ? {} : { Question: value },
  });

test('leaving a text field commits its answer without waiting for the autosave', async () => {
  const { device } = await renderQuestion('text');
  await typeText('Question', 'Hierba santa');

  fireEvent(screen.getByLabelText('Question'), 'blur');
  await device.clock.advance(0);

  expect(await device.database.query('SELECT value FROM answers')).toEqual([
    { value: '"Hierba santa"' },
  ]);
});

test('a text field does not let the keyboard correct local names', async () => {
  await renderQuestion('text');

  expect(await screen.findByLabelText('Question')).toHaveProp(
    'autoCorrect',
    false,
  );
});

test.each([
  ['4o', 'Enter a number, such as 12 or 2.5.'],
  ['0', 'Enter 1 or more.'],
  ['20001', 'Enter 20000 or less.'],
  ['2,5', 'Enter a whole number, without decimals.'],
])(
  'leaving a number field that holds %s shows its error',
  async (text, message) => {
    await renderQuestion('number', {
      minimum: 1,
      maximum: 20000,
      wholeNumber: true,
    });
    await typeText('Question', text);

    fireEvent(screen.getByLabelText('Question'), 'blur');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

test('a question shows its hint', async () => {
  await renderQuestion('number', {
    hint: { en: 'In hours' },
    minimum: 0,
    maximum: 48,
  });

  expect(await screen.findByText('In hours')).toBeOnTheScreen();
});

test('a number question shows its range', async () => {
  await renderQuestion('number', {
    hint: { en: 'In hours' },
    minimum: 0,
    maximum: 48,
  });

  expect(await screen.findByText('From 0 to 48')).toBeOnTheScreen();
});

test('a section shows its first line as the heading and the rest as a note', async () => {
  await renderQuestion('text', {
    section: { en: 'Place\nFirst, the village.' },
  });

  expect(
    await screen.findByRole('button', { name: 'Place' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('First, the village.')).toBeOnTheScreen();
});

test('tapping a chosen option of a multiple choice removes only that option', async () => {
  const { getValues } = await renderQuestion('multi', PARTS, [
    'Leaves',
    'Bark',
  ]);

  await chooseOption('Question', 'Leaves', 'checkbox');

  expect(getValues().Question).toEqual(['Bark']);
});

test.each([
  ['single', 'Bark'],
  ['multi', ['Bark']],
  ['bool', false],
  ['date', '2024-01-04'],
])('clearing a %s answer leaves it unanswered', async (type, value) => {
  const { getValues } = await renderQuestion(type, PARTS, value);

  await press('Clear answer: Question');

  expect(getValues().Question).toBeNull();
});

test('searching 2,000 options finds an accented one without its accent', async () => {
  const optionIds = [
    ...Array.from({ length: 1999 }, (_, index) => `Species ${index}`),
    'Uña de gato',
  ];
  const { getValues } = await renderQuestion('single', { optionIds });
  await press(/Choose from 2000 options/);

  await typeText('Search options', 'una de');
  await press('Uña de gato', 'radio');

  await waitForAbsence('Species 0');
  expect(getValues().Question).toBe('Uña de gato');
});

test('choosing a year, a month and a day answers with a date decades back', async () => {
  const { getValues } = await renderQuestion('date');
  await press(/Choose a date/);

  await press(/Choose year and month/);
  await press('1958');
  await press('March');
  await press('9 March 1958');

  expect(getValues().Question).toBe('1958-03-09');
});

test('a hidden answer returns when its condition holds again', async () => {
  const visibleWhen = {
    match: 'all',
    conditions: [{ questionId: 'Garden', operator: 'is', value: true }],
  };
  await renderInterview({
    questions: [
      buildQuestion('Garden', 'bool'),
      buildQuestion('Crops', 'text', { visibleWhen }),
    ],
    answers: { Garden: true, Crops: 'Maize' },
  });

  await chooseOption('Garden', 'No');
  expect(screen.queryByLabelText('Crops')).toBeNull();

  await chooseOption('Garden', 'Yes');
  expect(await screen.findByLabelText('Crops')).toHaveDisplayValue('Maize');
});
