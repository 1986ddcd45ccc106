import { screen } from '@testing-library/react-native';

import { renderInterview, typeText } from '../support/interviewScreen';
import { openTab, press, waitForAbsence } from '../support/renderApp';

test('check 4: a plant added with a photo in an offline interview is linked and listed under Records', async () => {
  const { controllers, interviewId } = await renderInterview();
  await typeText('Informant code', 'INF-014');
  await press('Add plant');
  await typeText('Local name', 'Sauco');
  await press('Camera');
  await screen.findByRole('button', { name: 'Photo 1' });
  await press('Done');
  await waitForAbsence('Local name');

  expect(await screen.findByText('Sauco')).toBeOnTheScreen();
  expect(await controllers.plants.listPlants({ interviewId })).toMatchObject([
    {
      localName: 'Sauco',
      questionId: 'informant_code',
      photoCount: 1,
      state: 'complete',
    },
  ]);

  await press('Back');
  await openTab('Records');

  expect(
    await screen.findByRole('button', { name: /Sauco/ }),
  ).toHaveTextContent(/INF-014/);
});
