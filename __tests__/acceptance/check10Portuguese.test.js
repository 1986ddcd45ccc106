import { screen } from '@testing-library/react-native';

import { press, renderApp, renderSignedInApp } from '../support/renderApp';

const switchToPortuguese = async () => {
  const phone = await renderSignedInApp();
  await press('Settings');
  await press('Português', 'radio');
  await press('Voltar');
  return phone;
};

describe('acceptance check 10: switching to Portuguese', () => {
  test('translates the interface', async () => {
    await switchToPortuguese();

    expect(
      await screen.findByText('Ainda não há entrevistas neste celular.'),
    ).toBeOnTheScreen();
  });

  test('translates form titles, questions and options', async () => {
    await switchToPortuguese();

    await press('Nova entrevista');
    await press(/Sierra Norte/, 'radio');
    await press('Continuar');
    await press(/Uso de plantas medicinais/, 'radio');
    await press('Começar entrevista');

    expect(await screen.findByText(/Quem ensinou você\?/)).toBeOnTheScreen();
    expect(
      await screen.findByRole('checkbox', { name: 'Folhas' }),
    ).toBeOnTheScreen();
  });

  test('lasts after a force quit', async () => {
    const phone = await switchToPortuguese();

    await renderApp(phone);

    expect(await screen.findByText('Nova entrevista')).toBeOnTheScreen();
  });
});
