import { screen } from '@testing-library/react-native';

import {
  captureInterview,
  countUnsentItems,
  listMediaFilePaths,
} from '../support/fieldWork';
import { press, renderSignedInApp, waitForAbsence } from '../support/renderApp';

const WARNING_TITLE = '2 items have not been sent';

const pressSignOutWithUnsentItems = async () => {
  const phone = await renderSignedInApp();
  await captureInterview(phone, {
    audioSeconds: 5,
    plants: [{ photoCount: 1 }],
  });
  await press('Settings');
  await press('Sign out');
  await screen.findByText(WARNING_TITLE);
  return phone;
};

describe('acceptance check 11: signing out with unsent items', () => {
  test('first says what would be lost', async () => {
    await pressSignOutWithUnsentItems();

    expect(
      screen.getByText(
        /deletes 1 interview, 1 plant record, 1 photo and 1 minute of audio/,
      ),
    ).toBeOnTheScreen();
  });

  test('keeps the items and the session after "Stay signed in"', async () => {
    const phone = await pressSignOutWithUnsentItems();

    await press('Stay signed in');
    await waitForAbsence(WARNING_TITLE);

    expect(await countUnsentItems(phone)).toBe(2);
    expect(phone.server.getSessionCount()).toBe(1);
  });

  test('erases the items and returns to sign-in once confirmed', async () => {
    const phone = await pressSignOutWithUnsentItems();

    await press('Delete them and sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await countUnsentItems(phone)).toBe(0);
    expect(listMediaFilePaths(phone)).toEqual([]);
  });
});
