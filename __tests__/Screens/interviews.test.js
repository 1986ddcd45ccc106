import { FlashList } from '@shopify/flash-list';
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import {
  captureInterview,
  createSignedInPhone,
  PROJECT,
  startInterview,
} from '../support/fieldWork';
import { press, renderApp, renderSignedInApp } from '../support/renderApp';

const openFormPicker = async () => {
  await press('New interview');
  await press(/Sierra Norte/, 'radio');
  await press('Continue');
};

const openDeleteSheet = async () =>
  fireEvent(
    await screen.findByRole('button', { name: /^INF-014/ }),
    'longPress',
  );

describe('the Interviews tab', () => {
  test('groups interviews by state', async () => {
    const phone = await renderSignedInApp();
    await captureInterview(phone);
    await startInterview(phone);

    await screen.findByRole('header', { name: 'Drafts' });

    expect(screen.getByRole('header', { name: 'Complete' })).toBeOnTheScreen();
  });

  test('describes an interview to a screen reader in one label', async () => {
    const phone = await renderSignedInApp();
    await captureInterview(phone, { audioSeconds: 3, photoCount: 2 });

    const name =
      /^INF-014 · Medicinal plant use, Sierra Norte · Today, .+, 2 of 12 answered, Audio 0:03, 2 photos, No location$/;

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('resumes an interview when its row is pressed', async () => {
    await captureInterview(await renderSignedInApp());

    await press(/^INF-014/);

    expect(await screen.findByDisplayValue('Hierba santa')).toBeOnTheScreen();
  });

  test.each([
    ['Delete it, keep the record', 1],
    ['Delete it and the record', 0],
  ])('"%s" leaves %d plant records', async (action, plantCount) => {
    const phone = await renderSignedInApp();
    await captureInterview(phone, { plants: [{}] });
    await screen.findByRole('button', { name: /1 plant record/ });

    await openDeleteSheet();
    await press(action);

    await screen.findByText('No interviews on this phone yet.');
    expect(await phone.controllers.plants.listPlants()).toHaveLength(
      plantCount,
    );
  });
});

describe('the pickers', () => {
  test('offer Retry when the list cannot be read', async () => {
    const phone = await renderSignedInApp();
    await screen.findByText('No interviews on this phone yet.');
    const listProjects = jest
      .spyOn(phone.controllers.forms, 'listProjects')
      .mockRejectedValue(new Error('disk I/O error'));
    await press('New interview');
    await screen.findByText('This could not be loaded.');
    await phone.device.clock.advance(0);

    listProjects.mockRestore();
    await press('Retry');

    expect(await screen.findByText('Sierra Norte')).toBeOnTheScreen();
  });

  test('preselect a sole project', async () => {
    await renderSignedInApp({ projects: [PROJECT] });

    await press('New interview');

    expect(
      await screen.findByRole('radio', { name: /Sierra Norte/ }),
    ).toBeChecked();
  });

  test('preselect the project and form of the previous interview after a relaunch', async () => {
    const phone = await renderSignedInApp();
    await openFormPicker();
    await press(/Medicinal plant use/, 'radio');
    await press('Start interview');
    await screen.findByRole('button', { name: 'Finish' });
    await renderApp(phone);
    await screen.findByRole('button', { name: 'Finish' });
    await press('Back');

    await press('New interview');
    await screen.findByRole('radio', { name: /Sierra Norte/, checked: true });
    await press('Continue');

    expect(
      await screen.findByRole('radio', { name: /Medicinal plant use/ }),
    ).toBeChecked();
  });

  test('show a project after Refresh once access is granted', async () => {
    const phone = await renderSignedInApp({ projects: [PROJECT] });
    phone.server.revokeAccess(PROJECT.id);
    await press('New interview');
    await screen.findByText('You are not in any project yet.');

    phone.server.grantAccess(PROJECT.id);
    await press('Refresh forms');

    expect(await screen.findByText('Sierra Norte')).toBeOnTheScreen();
  });

  test('explain a project without forms', async () => {
    await renderSignedInApp({ projects: [{ ...PROJECT, forms: [] }] });

    await openFormPicker();

    expect(
      await screen.findByText('This project has no forms yet.'),
    ).toBeOnTheScreen();
  });

  test('create one interview on a double tap', async () => {
    const { controllers } = await renderSignedInApp();
    await openFormPicker();
    await press(/Medicinal plant use/, 'radio');
    const button = await screen.findByRole('button', {
      name: 'Start interview',
      disabled: false,
    });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByRole('button', { name: 'Finish' });
    expect(await controllers.interviews.listInterviews()).toHaveLength(1);
  });

  test('show a message when the interview cannot be created', async () => {
    const { device } = await renderSignedInApp();
    await openFormPicker();
    await press(/Medicinal plant use/, 'radio');
    device.disk.setFull(true);

    await press('Start interview');

    expect(await screen.findByText(/That could not be done/)).toBeOnTheScreen();
  });
});

describe('a long list of interviews', () => {
  const renderDrafts = async draftCount => {
    const phone = await createSignedInPhone();
    for (let index = 0; index < draftCount; index++) {
      await startInterview(phone, {
        answers: { informant_code: `INF-${index}` },
      });
      await phone.controllers.interviewEditor.closeInterview();
    }
    await renderApp(phone);
    await screen.findByRole('header', { name: 'Drafts' });
  };

  const getList = () => screen.UNSAFE_getByType(FlashList);
  const countLoadedInterviews = () =>
    getList().props.data.filter(row => row.item).length;

  test('loads one page and shows the total', async () => {
    await renderDrafts(70);

    expect(countLoadedInterviews()).toBe(50);
    expect(within(getList()).getByText('70')).toBeOnTheScreen();
  });

  test('loads the next page at the end of the list', async () => {
    await renderDrafts(70);

    fireEvent(getList(), 'endReached');

    await waitFor(() => expect(countLoadedInterviews()).toBe(70));
  });
});
