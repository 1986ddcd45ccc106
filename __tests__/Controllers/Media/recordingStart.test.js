import {
  acknowledgeInterviews,
  createMediaApp,
  INTERVIEW,
  PLANT,
  recordAudio,
  withdrawConsent,
} from '../../support/media/launchMediaApp';

let app;
let device;

const getNotification = () => device.recordingNotification.getNotification();

beforeEach(async () => {
  app = await createMediaApp();
  ({ device } = app);
});

test.each([
  ['denied', () => device.permissions.setStatus('microphone', 'blocked')],
  ['noConsent', () => withdrawConsent(app, 'audio')],
  ['readOnly', () => acknowledgeInterviews(app)],
  ['diskFull', () => device.disk.setFreeBytes(10e6)],
  ['failed', () => device.microphone.setInCall(true)],
])('starting retains no resource when it gives %s', async (status, setUp) => {
  await setUp();

  expect(await app.recording.startRecording(INTERVIEW)).toBe(status);
  expect(app.getState().recording.interview.status).toBe('idle');
  expect(await app.media.listMedia(INTERVIEW)).toEqual([]);
  expect(getNotification()).toBeNull();
});

test('a voice note is refused when its interview has no audio consent', async () => {
  await withdrawConsent(app, 'audio');

  expect(await app.recording.startRecording(PLANT)).toBe('noConsent');
});

test('starting requests permissions, then the notification, then the microphone', async () => {
  const calls = [];
  device.addCallListener(({ service, method }) =>
    calls.push(`${service}.${method}`),
  );

  await app.recording.startRecording(INTERVIEW);

  expect(calls.filter(call => /request|show|start/.test(call))).toEqual([
    'permissions.request',
    'permissions.request',
    'recordingNotification.show',
    'microphone.start',
  ]);
});

test('starting succeeds when notifications are denied', async () => {
  device.permissions.setStatus('notifications', 'denied');

  expect(await app.recording.startRecording(INTERVIEW)).toBe('recording');
});

test('starting waits for the foreground when the screen is locked', async () => {
  device.lifecycle.setForeground(false);
  const start = app.recording.startRecording(INTERVIEW);
  await device.clock.advance(1000);
  expect(getNotification()).toBeNull();

  device.lifecycle.setForeground(true);

  expect(await start).toBe('recording');
});

test('pausing keeps the notification and changes its title', async () => {
  await app.recording.startRecording(INTERVIEW);

  await app.recording.pauseRecording(INTERVIEW);

  expect(getNotification().title).toBe('recordingNotification.pausedTitle');
});

test('a call on a locked phone updates the notification only after unlocking', async () => {
  await app.recording.startRecording(INTERVIEW);
  device.lifecycle.setForeground(false);
  device.microphone.setInCall(true);
  await device.clock.advance(0);
  expect(getNotification().title).toBe('recordingNotification.title');

  device.lifecycle.setForeground(true);
  await device.clock.advance(0);

  expect(getNotification().title).toBe('recordingNotification.pausedTitle');
});

test('stopping releases the notification, the microphone and the watchdog', async () => {
  await recordAudio(app, INTERVIEW, 1);

  expect(getNotification()).toBeNull();
  expect(device.microphone.isRecording()).toBe(false);
  expect(device.clock.getTimerCount()).toBe(0);
});
