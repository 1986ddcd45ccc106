import { screen } from '@testing-library/react-native';

import {
  captureInterview,
  MEDICINAL_FORM,
  REQUIRED_ANSWERS,
} from '../support/fieldWork';
import {
  openTab,
  press,
  renderSignedInApp,
  waitForAbsence,
} from '../support/renderApp';

const REASON = 'This question was deleted on the web.';

const sendAnswerToDeletedQuestion = async () => {
  const phone = await renderSignedInApp();
  const interviewId = await captureInterview(phone, {
    answers: { precautions: 'Never when pregnant' },
  });
  phone.server.deleteQuestion(MEDICINAL_FORM.id, 'precautions');
  await openTab('To send');
  await press(/^Send all/);
  await screen.findByText(REASON);
  return { server: phone.server, interviewId };
};

describe('acceptance check 9: an answer refused with "question deleted"', () => {
  test('appears under To send with its question and value', async () => {
    await sendAnswerToDeletedQuestion();

    expect(
      screen.getByText('What precautions should be taken?'),
    ).toBeOnTheScreen();
    expect(screen.getByText('“Never when pregnant”')).toBeOnTheScreen();
  });

  test('Discard followed by Retry sends the rest', async () => {
    const { server, interviewId } = await sendAnswerToDeletedQuestion();

    await press('Discard answer');
    await press('Yes, discard');
    await waitForAbsence(REASON);
    await waitForAbsence('Discard this answer?');
    await press('Retry');

    await screen.findByText('Everything has been sent.');
    expect(server.getAnswerValues(interviewId)).toEqual(REQUIRED_ANSWERS);
  });
});
