import { screen } from '@testing-library/react-native';

import { PROJECT } from '../support/fieldWork';
import { typeText } from '../support/interviewScreen';
import {
  openTab,
  press,
  renderSignedInApp,
  waitForAbsence,
} from '../support/renderApp';

test('check 5: a plant record saves without coordinates and shows "No location" when location is denied', async () => {
  const { device } = await renderSignedInApp({ projects: [PROJECT] });
  device.permissions.setStatus('location', 'blocked');
  await openTab('Records');
  await press('New record');
  await typeText('Local name', 'Ruda');

  expect(
    await screen.findByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();

  await press('Done');
  await waitForAbsence('Local name');

  expect(await screen.findByRole('button', { name: /Ruda/ })).toHaveTextContent(
    /No location/,
  );
  expect(
    await device.database.query('SELECT state, lat, lon FROM plants'),
  ).toEqual([{ state: 'complete', lat: null, lon: null }]);
});
