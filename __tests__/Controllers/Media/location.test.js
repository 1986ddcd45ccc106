import { DEFAULT_POSITION } from '../../../dev/fakes/createFakeLocation';
import { findOwner } from '../../../src/Core/Database/ownerRepository';
import {
  acknowledgeInterviews,
  createMediaApp,
  INTERVIEW,
  launchMediaApp,
  PLANT,
  withdrawConsent,
} from '../../support/media/launchMediaApp';

const OTHER_POSITION = { lat: 17.33012, lon: -96.48741, accuracyM: 6 };
const NO_POSITION = { lat: null, lon: null, accuracyM: null };
const TEN_MINUTES_MS = 10 * 60 * 1000;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

let app;
let device;

const getStatus = () => app.getState().location[INTERVIEW.id];

const findInterview = () => findOwner(app.database, INTERVIEW);

const captureUntilTimeout = async () => {
  const result = app.location.captureLocation(INTERVIEW);
  await device.clock.advance(30000);
  return result;
};

const createCachedFix = () => ({
  ...OTHER_POSITION,
  timestamp: device.clock.getNow() - TEN_MINUTES_MS,
});

beforeEach(async () => {
  app = await createMediaApp();
  ({ device } = app);
});

test.each([INTERVIEW, PLANT])('opening a new $type locates it', async owner => {
  expect(await app.location.captureInitialLocation(owner)).toBe('located');
  expect(await findOwner(app.database, owner)).toMatchObject(DEFAULT_POSITION);
});

test('reopening elsewhere keeps the coordinates', async () => {
  await app.location.captureInitialLocation(INTERVIEW);
  device.location.setPosition(OTHER_POSITION);
  app = await launchMediaApp(device);

  await app.location.captureInitialLocation(INTERVIEW);

  expect(await findInterview()).toMatchObject(DEFAULT_POSITION);
});

test('opening an older item leaves its coordinates empty', async () => {
  await device.clock.advance(TEN_MINUTES_MS);

  await app.location.captureInitialLocation(INTERVIEW);

  expect(await findInterview()).toMatchObject(NO_POSITION);
});

test("the user's retry replaces the coordinates", async () => {
  await app.location.captureLocation(INTERVIEW);
  device.location.setPosition(OTHER_POSITION);

  await app.location.captureLocation(INTERVIEW);

  expect(await findInterview()).toMatchObject(OTHER_POSITION);
});

test('a retry without a fix keeps the coordinates', async () => {
  await app.location.captureLocation(INTERVIEW);
  device.location.setHasFix(false);

  expect(await captureUntilTimeout()).toBe('unavailable');
  expect(await findInterview()).toMatchObject(DEFAULT_POSITION);
});

test('the status turns unavailable at 30 s when the provider never answers', async () => {
  jest
    .spyOn(device.location, 'getPosition')
    .mockReturnValue(new Promise(() => {}));
  app.location.captureLocation(INTERVIEW);

  await device.clock.advance(29999);
  expect(getStatus()).toBe('locating');
  await device.clock.advance(1);
  expect(getStatus()).toBe('unavailable');
});

test.each([
  ['(0, 0)', () => ({ lat: 0, lon: 0, accuracyM: 5 })],
  ['10 minutes old', createCachedFix],
])('the coordinates stay empty when every fix is %s', async (_, createFix) => {
  device.location.setPosition(createFix());

  expect(await captureUntilTimeout()).toBe('unavailable');
  expect(await findInterview()).toMatchObject(NO_POSITION);
});

test('a point on the equator is kept', async () => {
  const position = { lat: 0, lon: -78.45, accuracyM: 5 };
  device.location.setPosition(position);

  await app.location.captureLocation(INTERVIEW);

  expect(await findInterview()).toMatchObject(position);
});

test.each([
  ['is 10 minutes old', async () => createCachedFix()],
  ['fails early', () => Promise.reject(new Error('Location unknown'))],
])('a new fix is stored when the first %s', async (_, getFirstPosition) => {
  jest
    .spyOn(device.location, 'getPosition')
    .mockImplementationOnce(getFirstPosition);

  await captureUntilTimeout();

  expect(await findInterview()).toMatchObject(DEFAULT_POSITION);
});

test.each([-3, 3])(
  "a fix is stored when the phone's clock is %d years wrong",
  async yearCount => {
    jest.spyOn(device.location, 'getPosition').mockImplementation(async () => ({
      ...DEFAULT_POSITION,
      timestamp: device.clock.getNow() - yearCount * YEAR_MS,
    }));

    expect(await captureUntilTimeout()).toBe('located');
  },
);

test.each([
  ['consent is withdrawn', () => withdrawConsent(app, 'location')],
  ['the server acknowledges the item', () => acknowledgeInterviews(app)],
])('a fix is dropped when %s during the request', async (_, changeOwner) => {
  device.location.setFixDelay(5000);
  app.location.captureLocation(INTERVIEW);
  await device.clock.advance(1000);

  await changeOwner();
  await device.clock.advance(5000);

  expect(await findInterview()).toMatchObject(NO_POSITION);
  expect(getStatus()).toBe('unavailable');
});

test('the provider is never asked without location consent', async () => {
  await withdrawConsent(app, 'location');

  expect(await app.location.captureInitialLocation(PLANT)).toBe('noConsent');
  expect(device.location.getRequestCount()).toBe(0);
});

test('a double tap makes one request', async () => {
  await Promise.all([
    app.location.captureLocation(INTERVIEW),
    app.location.captureLocation(INTERVIEW),
  ]);

  expect(device.location.getRequestCount()).toBe(1);
});

test('opening another new item does not ask again after a denial', async () => {
  device.permissions.setStatus('location', 'denied');
  await app.location.captureInitialLocation(INTERVIEW);

  expect(await app.location.captureInitialLocation(PLANT)).toBe('denied');
  expect(device.permissions.getRequestedNames()).toEqual(['location']);
});
