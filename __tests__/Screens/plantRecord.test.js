import { screen } from '@testing-library/react-native';

import { capturePlant, PROJECT } from '../support/fieldWork';
import { renderInterview, typeText } from '../support/interviewScreen';
import { press, waitForAbsence } from '../support/renderApp';

const renderNewPlant = async seed => {
  const phone = await renderInterview({ seed });
  await typeText('Informant code', 'INF-014');
  await press('Add plant');
  await screen.findByLabelText('Local name');
  return { ...phone, getPlant: () => phone.store.getState().plantEditor.plant };
};

test('Done keeps the sheet open when a collected specimen has no permit number', async () => {
  await renderNewPlant();
  await press('Specimen collected', 'switch');

  await press('Done');

  expect(
    await screen.findByText('A collected specimen needs a permit number.'),
  ).toBeOnTheScreen();
});

test('the last permit number and the next collection number are one tap each', async () => {
  const { getPlant } = await renderNewPlant(phone =>
    capturePlant(phone, {
      collected: true,
      permitNumber: 'SGPA-0417',
      collectionNumber: 'MR-212',
    }),
  );
  await press('Specimen collected', 'switch');

  await press('Use SGPA-0417');
  await press('Next: MR-213');

  expect(getPlant()).toMatchObject({
    permitNumber: 'SGPA-0417',
    collectionNumber: 'MR-213',
  });
});

test('"Add another" opens an empty record on the same question with its name focused', async () => {
  const { getPlant } = await renderNewPlant();
  await typeText('Local name', 'Sauco');

  await press('Add another');

  await screen.findByRole('button', { name: /^Sauco$/ });
  await screen.findByDisplayValue('INF-014');
  expect(screen.getByLabelText('Local name')).toHaveProp('autoFocus', true);
  expect(getPlant()).toMatchObject({
    localName: '',
    questionId: 'informant_code',
  });
});

test('tapping a suggested name fills the name field', async () => {
  const { getPlant } = await renderNewPlant(phone =>
    capturePlant(phone, { localName: 'Uña de gato' }),
  );
  await press('Add another');

  await press('Uña de gato');

  expect(getPlant().localName).toBe('Uña de gato');
});

test('the last of many use categories can be chosen after expanding the chips', async () => {
  const useCategories = Array.from({ length: 13 }, (_, index) => ({
    id: `use-${index}`,
    label: { en: `Use ${index}` },
  }));
  const { store } = await renderInterview({
    project: { ...PROJECT, useCategories },
  });
  await press('Add plant');

  await press('8 more');
  await press('Use 12', 'checkbox');

  expect(store.getState().plantEditor.plant.useCategoryIds).toEqual(['use-12']);
});

test('stopping a voice note leaves a player for it', async () => {
  const { device } = await renderNewPlant();
  await press('Record a voice note');
  await screen.findByRole('button', { name: 'Stop the voice note' });
  await device.clock.advance(3000);

  await press('Stop the voice note');

  expect(
    await screen.findByRole('button', { name: 'Play: Voice note 1' }),
  ).toBeOnTheScreen();
});

test('closing an untouched record removes it', async () => {
  const { controllers, device } = await renderNewPlant();

  await press('Close');
  await waitForAbsence('Local name');
  await device.clock.advance(0);

  expect(await controllers.plants.listPlants()).toEqual([]);
});

test('deleting the record closes its sheet', async () => {
  const { controllers } = await renderNewPlant();
  await typeText('Local name', 'Sauco');

  await press('Delete record');
  await press('Delete');

  await waitForAbsence('Local name');
  expect(await controllers.plants.listPlants()).toEqual([]);
});
