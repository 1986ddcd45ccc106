import { fireEvent, screen } from '@testing-library/react-native';

import { recordAudio } from '../../support/fieldWork';
import { renderInterview } from '../../support/interviewScreen';
import { press, renderApp } from '../../support/renderApp';
import { waitUntil } from '../../support/waitUntil';

const renderRecording = async seconds => {
  const phone = await renderInterview();
  await press('Record audio');
  await screen.findByRole('button', { name: 'Pause recording' });
  await phone.device.clock.advance(seconds * 1000 + 250);
  return phone;
};

const renderStoredRecording = async () => {
  const phone = await renderInterview({
    seed: (seedPhone, id) =>
      recordAudio(seedPhone, { type: 'interview', id }, 20),
  });
  await press(/1 recording/);
  return phone;
};

const startAnotherInterview = async action => {
  await press('Back');
  await press('New interview');
  await press('Continue');
  await press(action);
};

describe('after a force quit during a recording', () => {
  const RELAUNCH_MESSAGE =
    /^Vereda was closed and is not recording. Audio saved: 0:\d\d/;

  test('a banner says that recording has stopped', async () => {
    await renderApp(await renderRecording(20));

    expect(await screen.findByText(RELAUNCH_MESSAGE)).toBeOnTheScreen();
  });

  test('recording again removes the banner', async () => {
    await renderApp(await renderRecording(20));
    await screen.findByText(RELAUNCH_MESSAGE);

    await press('Record audio');

    await screen.findByRole('button', { name: 'Pause recording' });
    expect(screen.queryByText(RELAUNCH_MESSAGE)).toBeNull();
  });
});

test('pausing shows the elapsed time and offers to resume', async () => {
  await renderRecording(5);

  await press('Pause recording');

  expect(
    await screen.findByRole('button', { name: 'Resume recording' }),
  ).toHaveTextContent(/Paused 0:05/);
});

test('a call pauses the recording and says what is saved', async () => {
  const { device } = await renderRecording(5);

  device.microphone.setInCall(true);

  expect(
    await screen.findByText(
      'A call paused the recording. Everything up to 0:05 is saved.',
    ),
  ).toBeOnTheScreen();
});

test('a silent microphone shows a warning', async () => {
  const { device } = await renderRecording(1);

  device.microphone.setSilent(true);
  await device.clock.advance(4000);

  expect(
    await screen.findByText(/The microphone hears nothing/),
  ).toBeOnTheScreen();
});

test('a denied microphone is explained with a link to the settings', async () => {
  const { device } = await renderInterview();
  device.permissions.setStatus('microphone', 'blocked');

  await press('Record audio');
  await press('Open settings');

  expect(screen.getByText(/no access to the microphone/)).toBeOnTheScreen();
  expect(device.permissions.getSettingsOpenCount()).toBe(1);
});

test('the recording bar leads back to the interview after leaving it', async () => {
  await renderRecording(2);
  await press('Back');

  await press('Recording · Medicinal plant use');

  expect(
    await screen.findByRole('button', { name: 'Pause recording' }),
  ).toBeOnTheScreen();
});

test('"Record audio first" records before any question is shown', async () => {
  const { device } = await renderInterview();

  await startAnotherInterview('Record audio first');

  await waitUntil(device.microphone.isRecording);
  expect(screen.getByRole('button', { name: 'Questions' })).toBeOnTheScreen();
});

test('recording in a second interview ends the first recording only after confirmation', async () => {
  const { store, interviewId } = await renderRecording(2);
  const getRecordingOwnerId = () =>
    store.getState().recording.interview.ownerId;
  await startAnotherInterview('Record audio first');
  await screen.findByText('Another interview is recording');
  expect(getRecordingOwnerId()).toBe(interviewId);

  await press('End it and record here');

  await waitUntil(() => ![null, interviewId].includes(getRecordingOwnerId()));
  expect(getRecordingOwnerId()).toBe(
    store.getState().interviewEditor.interview.id,
  );
});

test('releasing the waveform at its middle seeks to the middle of the recording', async () => {
  await renderStoredRecording();
  const seekBar = await screen.findByLabelText('Position: Recording 1');
  fireEvent(seekBar, 'layout', { nativeEvent: { layout: { width: 200 } } });

  fireEvent(seekBar, 'responderRelease', { nativeEvent: { locationX: 100 } });

  expect(await screen.findByText('0:10')).toBeOnTheScreen();
});

test('closing the recordings sheet stops the playback', async () => {
  const { device } = await renderStoredRecording();
  await press('Play: Recording 1');
  await waitUntil(device.player.isPlaying);

  await press('Close');

  await waitUntil(() => !device.player.isPlaying());
  expect(screen.queryByText('Recordings')).toBeNull();
});

test('a recording is deleted after confirmation', async () => {
  await renderStoredRecording();

  await press('Delete: Recording 1');
  await press('Delete');

  expect(
    await screen.findByText('This interview has no recordings yet.'),
  ).toBeOnTheScreen();
});
