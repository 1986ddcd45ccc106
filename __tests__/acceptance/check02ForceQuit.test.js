import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  renderInterview,
  scrollQuestions,
  typeText,
} from '../support/interviewScreen';
import { renderApp } from '../support/renderApp';

test('check 2: force-quitting keeps three answers given in airplane mode', async () => {
  const phone = await renderInterview();
  await typeText('Informant code', 'INF-014');
  await typeText('Age in years', '64');
  await chooseOption('Which community do you live in?', 'Ixtlán');
  await phone.device.clock.advance(500);

  await renderApp(phone);

  expect(await screen.findByRole('radio', { name: 'Ixtlán' })).toBeChecked();
  scrollQuestions(0);
  expect(await screen.findByLabelText('Informant code')).toHaveDisplayValue(
    'INF-014',
  );
  expect(screen.getByLabelText('Age in years')).toHaveDisplayValue('64');
});
