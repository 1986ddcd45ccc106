import { screen } from '@testing-library/react-native';

import { RESEARCHER } from '../support/accounts';
import { press, renderNewApp } from '../support/renderApp';
import { completeSignInInBrowser } from '../support/signIn';

const signInOnFreshInstall = async () => {
  const { device } = await renderNewApp();
  await press('Sign in');
  await screen.findByText(/Finish signing in on the browser page/);
  await completeSignInInBrowser(device);
  await screen.findByText('No interviews on this phone yet.');
  return device;
};

describe('acceptance check 1: signing in on a fresh install', () => {
  test('shows the project list', async () => {
    await signInOnFreshInstall();

    await press('New interview');

    expect(await screen.findByText('Sierra Norte')).toBeOnTheScreen();
    expect(screen.getByText('Alto Rio Negro')).toBeOnTheScreen();
  });

  test('leaves the password in no byte of the sandbox or the keystore', async () => {
    const device = await signInOnFreshInstall();

    // The token proves that the search reads the keystore.
    expect(device.findFilesContaining('refreshToken')).not.toEqual([]);
    expect(device.findFilesContaining(RESEARCHER.password)).toEqual([]);
  });

  test('leaves the password in no row of the decrypted database', async () => {
    const { database } = await signInOnFreshInstall();

    const tables = await database.query(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    );
    const content = JSON.stringify(
      await Promise.all(
        tables.map(({ name }) => database.query(`SELECT * FROM "${name}"`)),
      ),
    );

    expect(content).toContain(RESEARCHER.displayName);
    expect(content).not.toContain(RESEARCHER.password);
  });
});
