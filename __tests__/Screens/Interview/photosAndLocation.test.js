import { screen } from '@testing-library/react-native';

import { renderInterview } from '../../support/interviewScreen';
import { press } from '../../support/renderApp';

test('a photo opens full screen and is deleted after confirmation', async () => {
  const { controllers, interviewId } = await renderInterview();
  await press('Photos: 0');
  await press('Camera');
  await press('Photo 1');
  await screen.findByText('Photo 1 of 1');

  await press('Delete photo');
  await press('Delete');

  await screen.findByText('The plant, the preparation or the place');
  expect(
    await controllers.media.listMedia({ type: 'interview', id: interviewId }),
  ).toEqual([]);
});

test('the library still adds a photo when the camera is denied', async () => {
  const { device } = await renderInterview();
  device.permissions.setStatus('camera', 'blocked');
  await press('Photos: 0');
  await press('Camera');
  await screen.findByText(/no access to the camera/);

  await press('Library');

  expect(
    await screen.findByRole('button', { name: 'Photo 1' }),
  ).toBeOnTheScreen();
});

test('tapping "No location" retries, and shows the accuracy of the fix', async () => {
  const { device } = await renderInterview({
    seed: phone => phone.device.location.setHasFix(false),
  });
  await screen.findByText('Locating');
  await device.clock.advance(30000);
  device.location.setHasFix(true);
  device.location.setPosition({ lat: 17.3, lon: -96.5, accuracyM: 6.2 });

  await press(/^No location/);

  expect(await screen.findByText('±6 m')).toBeOnTheScreen();
});

test('low storage is announced when the interview opens', async () => {
  await renderInterview({
    seed: phone => phone.device.disk.setFreeBytes(100e6),
  });

  expect(await screen.findByText(/Storage is running low/)).toBeOnTheScreen();
});
