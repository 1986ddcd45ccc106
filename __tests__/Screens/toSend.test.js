import { screen } from '@testing-library/react-native';

import { OTHER_RESEARCHER } from '../support/accounts';
import {
  captureInterview,
  capturePlant,
  PROJECT,
  setOnline,
  startInterview,
} from '../support/fieldWork';
import {
  openTab,
  press,
  renderSignedInApp,
  waitForAbsence,
} from '../support/renderApp';
import { completeSignInInBrowser } from '../support/signIn';

const EMPTY_TITLE = 'Everything has been sent.';

const openWithInterview = async interview => {
  const phone = await renderSignedInApp();
  await captureInterview(phone, interview);
  await openTab('To send');
  await screen.findByRole('header', { name: 'Waiting' });
  return phone;
};

const sendAll = () => press(/^Send all/);

const openBrowserAfterExpiry = async () => {
  const phone = await openWithInterview();
  phone.server.revokeSessions();
  await sendAll();
  await screen.findByText('Sign in again to send');
  await press('Sign in');
  await screen.findByText(/Finish signing in/);
  return phone;
};

describe('waiting items', () => {
  test('are counted on the tab', async () => {
    const phone = await renderSignedInApp();

    await captureInterview(phone, { plants: [{}] });

    expect(
      await screen.findByLabelText('To send, 2 unsent items'),
    ).toBeOnTheScreen();
  });

  test('list each media file', async () => {
    await openWithInterview({ audioSeconds: 3, photoCount: 2 });

    expect(screen.getByText('Recording, 0:03')).toBeOnTheScreen();
    expect(screen.getByText('Photo 2')).toBeOnTheScreen();
  });

  test('cannot be sent offline', async () => {
    await setOnline(await openWithInterview(), false);

    await screen.findByText('Offline: items will wait here.');

    expect(screen.getByRole('button', { name: /^Send all/ })).toBeDisabled();
  });

  test('show the cause and the next try after a failure', async () => {
    const { server } = await openWithInterview();
    server.failRequest('POST /interviews', 503, 'Unavailable');

    await sendAll();

    expect(
      await screen.findByText(
        /^The server had a problem\. Next try at \d+:\d\d\.$/,
      ),
    ).toBeOnTheScreen();
  });

  test('say when their media waits for Wi-Fi', async () => {
    const { controllers, device } = await openWithInterview({ photoCount: 1 });
    await controllers.settings.updateSettings({ isMediaWifiOnly: true });

    device.network.setWifi(false);

    expect(
      await screen.findByText(/^Audio and photos wait for Wi-Fi/),
    ).toBeOnTheScreen();
  });

  test('say how to send a draft', async () => {
    await startInterview(await renderSignedInApp());

    await openTab('To send');

    expect(
      await screen.findByText('Open it and tap “Finish” to send it.'),
    ).toBeOnTheScreen();
  });

  test('exclude drafts, which leave "Send all" disabled', async () => {
    await startInterview(await renderSignedInApp());

    await openTab('To send');

    await screen.findByRole('header', { name: 'Not finished' });
    expect(screen.getByRole('button', { name: 'Send all' })).toBeDisabled();
  });
});

describe('a refused answer', () => {
  const refuseAnswer = async (questionId, value, refusal) => {
    const { server } = await openWithInterview({
      answers: { [questionId]: value },
    });
    server.refuseAnswer(questionId, refusal);
    await sendAll();
    await screen.findByRole('button', { name: 'Discard answer' });
    return server;
  };

  test.each([
    ['parts_used', ['leaves', 'flowers'], '“Leaves, Flowers”'],
    ['grown_at_home', false, '“No”'],
    ['last_used_on', '2027-01-04', '“4 January 2027”'],
  ])('to %s shows %j in words', async (questionId, value, expected) => {
    await refuseAnswer(questionId, value);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test("shows the server's reason for an unknown code", async () => {
    await refuseAnswer('age', '58', {
      code: 'under_review',
      reason: 'This question is under review',
    });

    expect(screen.getByText('This question is under review')).toBeOnTheScreen();
  });

  test('explains why its interview stays on the phone', async () => {
    await refuseAnswer('age', '58');

    expect(await screen.findByText(/^Stays here until/)).toBeOnTheScreen();
  });

  test('opens in its interview on Correct', async () => {
    await refuseAnswer('age', '58');

    await press('Correct');

    expect(await screen.findByDisplayValue('58')).toBeOnTheScreen();
  });
});

describe('a refused item', () => {
  test('is sent by Retry once access is restored', async () => {
    const { server } = await openWithInterview();
    server.revokeAccess(PROJECT.id);
    await sendAll();
    await screen.findByText(/You no longer have access/);

    server.grantAccess(PROJECT.id);
    await press('Retry');

    await screen.findByText(EMPTY_TITLE);
    expect(server.getInterviews()).toHaveLength(1);
  });

  test.each([
    ['an interview', captureInterview, 'Delete interview'],
    ['a plant record', capturePlant, 'Yes, discard'],
  ])(
    'that is %s is discarded on confirmation',
    async (_, captureItem, confirmLabel) => {
      const phone = await renderSignedInApp();
      await captureItem(phone);
      phone.server.revokeAccess(PROJECT.id);
      await openTab('To send');
      await sendAll();

      await press('Discard');
      await press(confirmLabel);

      expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
    },
  );

  test('that is a damaged file is sent again by Retry', async () => {
    const { server } = await openWithInterview({ photoCount: 1 });
    server.failRequest(/complete$/, 422, {
      code: 'file_damaged',
      reason: 'file damaged',
    });
    await sendAll();
    await screen.findByText(/The file arrived damaged/);

    await press('Retry');

    await screen.findByText(EMPTY_TITLE);
    expect(server.getMedia()).toHaveLength(1);
  });
});

describe('after the session has expired', () => {
  test('signing in again sends the items', async () => {
    const { device, server } = await openBrowserAfterExpiry();

    await completeSignInInBrowser(device);

    await waitForAbsence('Sign in again to send');
    await screen.findByText(EMPTY_TITLE);
    expect(server.getInterviews()).toHaveLength(1);
  });

  test('signing in as someone else is refused with an explanation', async () => {
    const { device } = await openBrowserAfterExpiry();

    await completeSignInInBrowser(device, OTHER_RESEARCHER);

    expect(
      await screen.findByText(/another account’s unsent items/),
    ).toBeOnTheScreen();
  });
});
