import { fireEvent, screen } from '@testing-library/react-native';

import demoProjects from '../../dev/demo/projects.json';
import {
  capturePlant,
  createSignedInPhone,
  setOnline,
} from '../support/fieldWork';
import { typeText } from '../support/interviewScreen';
import {
  openTab,
  press,
  renderApp,
  waitForAbsence,
} from '../support/renderApp';

const renderRecords = async (localNames = [], serverOptions) => {
  const phone = await createSignedInPhone(serverOptions);
  await setOnline(phone, false);
  for (const localName of localNames) {
    await capturePlant(phone, { localName });
  }
  await renderApp(phone);
  await openTab('Records');
  return phone;
};

test('the tab says so when there are no records', async () => {
  await renderRecords();

  expect(await screen.findByText('No plant records yet.')).toBeOnTheScreen();
});

test('searching without accents keeps only the matching record', async () => {
  await renderRecords(['Uña de gato', 'Ruda']);

  await typeText('Search by name or use', 'una');

  await waitForAbsence('Ruda');
  expect(screen.getByText('Uña de gato')).toBeOnTheScreen();
});

test('a search without a match names the search', async () => {
  await renderRecords(['Ruda']);

  await typeText('Search by name or use', 'copal');

  expect(
    await screen.findByText('No record matches “copal”.'),
  ).toBeOnTheScreen();
});

test('a new record belongs to the chosen project when there are several', async () => {
  const [, project] = demoProjects;
  const { store } = await renderRecords();

  await press('New record');
  await press(project.name);

  await screen.findByLabelText('Local name');
  expect(store.getState().plantEditor.plant.projectId).toBe(project.id);
});

test('a new record clears the search that would hide it', async () => {
  await renderRecords(['Ruda']);
  await typeText('Search by name or use', 'copal');

  await press('New record');
  await press(demoProjects[0].name);

  await screen.findByLabelText('Local name');
  expect(
    screen.queryByDisplayValue('copal', { includeHiddenElements: true }),
  ).toBeNull();
});

test('a new record is refused with an explanation when there is no project', async () => {
  await renderRecords([], { projects: [] });

  await press('New record');

  expect(await screen.findByText(/You have no project yet/)).toBeOnTheScreen();
});

test('the list shows an edited name after the sheet closes', async () => {
  await renderRecords(['Ruda']);
  await press(/Ruda/);

  await typeText('Local name', 'Ruda de monte');
  await press('Done');

  expect(await screen.findByText('Ruda de monte')).toBeOnTheScreen();
});

test('a long press deletes a record after confirmation', async () => {
  await renderRecords(['Ruda']);

  fireEvent(await screen.findByText('Ruda'), 'longPress');
  await press('Delete');

  expect(await screen.findByText('No plant records yet.')).toBeOnTheScreen();
});
