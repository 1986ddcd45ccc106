import { screen } from '@testing-library/react-native';

import {
  captureInterview,
  capturePlant,
  createSignedInPhone,
  REQUIRED_ANSWERS,
  startPlant,
} from '../../support/fieldWork';
import {
  openMenuEntry,
  renderInterview,
  typeText,
} from '../../support/interviewScreen';
import { openTab, press, renderApp } from '../../support/renderApp';

test('Finish completes a valid interview and returns to the list', async () => {
  const { controllers } = await renderInterview({ answers: REQUIRED_ANSWERS });

  await press('Finish');

  expect(
    await screen.findByRole('button', { name: 'New interview' }),
  ).toBeOnTheScreen();
  expect(await controllers.interviews.listInterviews()).toMatchObject([
    { state: 'complete' },
  ]);
});

test('Finish opens a linked plant that lacks its permit number', async () => {
  await renderInterview({
    answers: REQUIRED_ANSWERS,
    seed: async (phone, interviewId) => {
      await startPlant(phone, {
        interviewId,
        localName: 'Ruda',
        collected: true,
      });
      await phone.controllers.plantEditor.closePlant();
    },
  });

  await press('Finish');

  expect(
    await screen.findByText('A collected specimen needs a permit number.'),
  ).toBeOnTheScreen();
});

test('Retry saves an answer that failed on a full disk', async () => {
  const { device } = await renderInterview();
  device.disk.setFull(true);
  await typeText('Informant code', 'INF-014');
  await device.clock.advance(500);
  await screen.findByText('Not saved');
  device.disk.setFull(false);

  await press('Retry');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('deleting the interview can keep its plants, and returns to the list', async () => {
  const { controllers } = await renderInterview({
    seed: (phone, interviewId) => capturePlant(phone, { interviewId }),
  });

  await openMenuEntry('Delete interview');
  await press(/^Delete.*keep/i);

  expect(
    await screen.findByText('No interviews on this phone yet.'),
  ).toBeOnTheScreen();
  expect(await controllers.plants.listPlants()).toMatchObject([
    { interviewId: null },
  ]);
});

test('only the refused answer of an acknowledged interview can be changed', async () => {
  const phone = await createSignedInPhone();
  phone.server.refuseAnswer('age');
  await captureInterview(phone, { answers: { age: '64' } });
  await phone.controllers.sync.sendAll();
  await phone.device.clock.advance(0);
  await renderApp(phone);
  await openTab('To send');

  await press(/^Correct/);

  expect(await screen.findByLabelText('Age in years')).toHaveProp(
    'readOnly',
    false,
  );
  expect(screen.getByRole('radio', { name: 'Ixtlán' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Add plant' })).toBeNull();
});
