import { screen } from '@testing-library/react-native';

import { FULL_CONSENT, GARDEN_FORM, PROJECT } from '../support/fieldWork';
import {
  chooseOption,
  openMenuEntry,
  renderInterview,
} from '../support/interviewScreen';
import { press, renderSignedInApp } from '../support/renderApp';

const renderConsent = async (action = 'Start interview') => {
  const phone = await renderSignedInApp({
    projects: [{ ...PROJECT, forms: [GARDEN_FORM] }],
  });
  await press('New interview');
  await press('Continue');
  await press(action);
  await screen.findByText(GARDEN_FORM.consentText.en);
  return phone;
};

const agreeToPhotosOnly = async () => {
  await chooseOption('May we record audio?', 'No');
  await chooseOption('May we take photos?', 'Yes');
  await chooseOption('May we save the location?', 'No');
  await press('Agrees');
  await screen.findByRole('button', { name: 'Interview options' });
};

test('declining the interview stores nothing', async () => {
  const { controllers } = await renderConsent();

  await press('Declines');

  await screen.findByText('Interview declined. Nothing was saved.');
  expect(await controllers.interviews.listInterviews()).toEqual([]);
});

test('agreeing starts no interview while a choice is unanswered', async () => {
  const { controllers } = await renderConsent();
  await chooseOption('May we record audio?', 'Yes');

  await press('Agrees');

  expect(await screen.findAllByText('Choose Yes or No to begin.')).toHaveLength(
    2,
  );
  expect(await controllers.interviews.listInterviews()).toEqual([]);
});

test('agreeing stores each choice separately', async () => {
  const { store } = await renderConsent();

  await agreeToPhotosOnly();

  expect(store.getState().interviewEditor.interview.consent).toMatchObject({
    audio: false,
    photos: true,
    location: false,
  });
});

test('"Record audio first" asks for no permission when audio and location are declined', async () => {
  const { device } = await renderConsent('Record audio first');

  await agreeToPhotosOnly();
  await device.clock.advance(0);

  expect(screen.getByRole('button', { name: 'No audio' })).toBeOnTheScreen();
  expect(device.permissions.getRequestedNames()).toEqual([]);
});

test('a linked plant record offers nothing that was declined', async () => {
  await renderInterview({
    consent: { audio: false, photos: false, location: false },
  });

  await press('Add plant');

  await screen.findByText('The informant did not agree to photos.');
  expect(
    screen.queryByRole('button', {
      name: /Camera|Library|voice note|location again/,
    }),
  ).toBeNull();
});

test('withdrawing consent to photos erases them after confirmation', async () => {
  const { controllers, interviewId } = await renderInterview({
    consent: FULL_CONSENT,
    seed: (phone, id) =>
      phone.controllers.photos.takePhoto({ type: 'interview', id }),
  });
  await openMenuEntry('Consent');

  await press('Withdraw · Photos');
  await press('Withdraw and erase');

  await screen.findByText('Declined');
  expect(
    await controllers.media.listMedia({ type: 'interview', id: interviewId }),
  ).toEqual([]);
});
