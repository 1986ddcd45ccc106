import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import Text from '../../../src/Controls/Text';
import {
  buildQuestion,
  openMenuEntry,
  renderInterview,
  ROW_HEIGHT,
  scrollQuestions,
  typeText,
} from '../../support/interviewScreen';
import { press } from '../../support/renderApp';

// Every component of the screen contains a Text, so its calls show what rendered.
jest.mock('../../../src/Controls/Text', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../../src/Controls/Text').default),
}));

const buildQuestions = (overridesByIndex = {}) =>
  Array.from({ length: 500 }, (_, index) =>
    buildQuestion(`Question ${index}`, 'text', overridesByIndex[index]),
  );

const listRenderedTexts = () =>
  Text.mock.calls.map(([{ children }]) =>
    [children]
      .flat()
      .filter(child => typeof child === 'string')
      .join('')
      .trim(),
  );

const expectScrollToRow = index =>
  waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      x: 0,
      y: index * ROW_HEIGHT,
      animated: true,
    }),
  );

test('opening a 500-question form mounts only the questions near the viewport', async () => {
  await renderInterview({ questions: buildQuestions() });

  expect(
    (await screen.findAllByLabelText(/^Question \d+$/)).length,
  ).toBeLessThan(30);
});

test('a keystroke and its autosave in a 500-question form render only that question and the progress line', async () => {
  const { device } = await renderInterview({ questions: buildQuestions() });
  await screen.findByLabelText('Question 10');
  await screen.findByText(/^±/);
  await device.clock.advance(500);
  Text.mockClear();

  await typeText('Question 3', 'S');
  await device.clock.advance(500);
  await screen.findByText('Saved');

  expect(new Set(listRenderedTexts().filter(Boolean))).toEqual(
    new Set(['Question 3', '1 of 500 answered ·', 'Saving', 'Saved']),
  );
});

test('scrolling reuses no text input for another question', async () => {
  await renderInterview({ questions: buildQuestions() });
  await typeText('Question 0', 'Sauco');
  const firstInputs = screen.getAllByLabelText(/^Question \d+$/);

  scrollQuestions(100 * ROW_HEIGHT);
  await waitFor(() => expect(screen.queryByLabelText('Question 0')).toBeNull());

  const laterInputs = screen
    .getAllByLabelText(/^Question \d{2,}$/)
    .filter(input => Number(input.props.accessibilityLabel.split(' ')[1]) > 30);
  expect(laterInputs).not.toHaveLength(0);
  expect(laterInputs.some(input => firstInputs.includes(input))).toBe(false);
  expect(screen.queryByDisplayValue('Sauco')).toBeNull();
});

test('reopening starts at the last question', async () => {
  await renderInterview({
    questions: buildQuestions(),
    answers: { 'Question 300': 'Ruda' },
  });

  expect(await screen.findByLabelText('Question 300')).toHaveDisplayValue(
    'Ruda',
  );
});

test('Finish scrolls to the first missing required answer', async () => {
  await renderInterview({
    questions: buildQuestions({
      200: { required: true },
      400: { required: true },
    }),
  });

  await press('Finish');

  await expectScrollToRow(200);
});

test('choosing a section scrolls to its first question', async () => {
  await renderInterview({
    questions: buildQuestions({ 250: { section: { en: 'Seeds' } } }),
  });

  await openMenuEntry('Go to a section');
  await press(/Seeds/);

  await expectScrollToRow(250);
});
