import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  createSignedInPhone,
  PROJECT,
  setOnline,
  startInterview,
} from './fieldWork';
import { press, renderApp, waitForAbsence } from './renderApp';

/** A question labelled with its id, with one option for each of `optionIds`. */
export const buildQuestion = (
  id,
  type,
  { optionIds = [], ...fields } = {},
) => ({
  id,
  type,
  label: { en: id },
  required: false,
  options: optionIds.map(optionId => ({
    id: optionId,
    label: { en: optionId },
  })),
  ...fields,
});

/**
 * Renders the app, offline, on an open interview. `questions` replace those of
 * the first demo form; `seed(phone, interviewId)` runs before the screen mounts.
 */
export const renderInterview = async ({
  project = PROJECT,
  questions,
  answers,
  consent,
  seed,
} = {}) => {
  const [demoForm] = project.forms;
  const form = questions
    ? {
        ...demoForm,
        informantQuestionId: null,
        questions: questions.map((question, order) => ({ ...question, order })),
      }
    : demoForm;

  const phone = await createSignedInPhone({
    projects: [{ ...project, forms: [form] }],
  });
  await setOnline(phone, false);
  const interviewId = await startInterview(phone, { form, answers, consent });
  await phone.controllers.interviewEditor.flushChanges();
  await seed?.(phone, interviewId);
  await renderApp(phone);
  await screen.findByLabelText('Interview options');
  return Object.assign(phone, {
    interviewId,
    getValues: () => phone.getState().interviewEditor.values,
  });
};

export const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const chooseOption = async (groupLabel, name, role = 'radio') =>
  fireEvent.press(
    within(await screen.findByLabelText(groupLabel)).getByRole(role, { name }),
  );

export const openMenuEntry = async name => {
  await press('Interview options');
  await press(name);
  await waitForAbsence('Interview options');
};

/** The height that FlashList's Jest set-up gives every row. */
export const ROW_HEIGHT = 100;

/** Sends the scroll event that a mocked ScrollView never sends by itself. */
export const scrollQuestions = y =>
  fireEvent.scroll(screen.UNSAFE_getByType(FlashList).findByType(ScrollView), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 400, height: 1000 * ROW_HEIGHT },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
