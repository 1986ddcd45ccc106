import { screen } from '@testing-library/react-native';

import {
  captureInterview,
  capturePlant,
  countUnsentItems,
  listMediaFilePaths,
} from '../support/fieldWork';
import { openTab, press, renderSignedInApp } from '../support/renderApp';

const openThreeUnsentItems = async () => {
  const phone = await renderSignedInApp();
  await captureInterview(phone, { answers: { informant_code: 'INF-001' } });
  await captureInterview(phone, { answers: { informant_code: 'INF-002' } });
  await capturePlant(phone, { localName: 'Sauco', photoCount: 1 });
  await openTab('To send');
  await screen.findByText('Sauco');
  return phone;
};

describe('acceptance check 7: "Send all" with three unsent items', () => {
  test('shows the progress of each item in turn', async () => {
    const { server } = await openThreeUnsentItems();
    const releaseFirstInterview = server.holdRequest('POST /interviews');
    const releasePhoto = server.holdRequest(/parts\/1$/);

    await press(/^Send all/);
    await screen.findByLabelText(/^Sending INF-001/);
    expect(screen.getByText('Sending 1 of 3')).toBeOnTheScreen();

    const releaseSecondInterview = server.holdRequest('POST /interviews');
    releaseFirstInterview();
    await screen.findByLabelText(/^Sending INF-002/);

    releaseSecondInterview();
    await screen.findByRole('progressbar', { name: 'Photo 1' });
    expect(screen.getByText('Sending 3 of 3')).toBeOnTheScreen();
    releasePhoto();
  });

  test('moves the items from the phone to the server', async () => {
    const phone = await openThreeUnsentItems();

    await press(/^Send all/);

    await screen.findByText('Everything has been sent.');
    expect(phone.server.getInterviews()).toHaveLength(2);
    expect(phone.server.getPlants()).toHaveLength(1);
    expect(await countUnsentItems(phone)).toBe(0);
    expect(listMediaFilePaths(phone)).toEqual([]);
  });

  test('confirms with a toast', async () => {
    await openThreeUnsentItems();

    await press(/^Send all/);

    expect(await screen.findByText('3 items sent')).toBeOnTheScreen();
  });
});
