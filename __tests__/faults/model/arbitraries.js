import fc from 'fast-check';

const MINUTE_MS = 60 * 1000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

const command = (name, fields = {}) =>
  fc.record({ name: fc.constant(name), ...fields });

const sometimes = (arbitrary, otherwise, weight = 2) =>
  fc.oneof({ arbitrary: fc.constant(otherwise), weight }, arbitrary);

/** Which existing item to reopen; null starts a new one. */
const itemIndex = sometimes(fc.nat(5), null, 1);

const isFinishing = sometimes(fc.constant(false), true, 3);

const mediaFields = {
  // A large photo needs two upload parts.
  photoSize: sometimes(sometimes(fc.constant('large'), 'small', 30), null, 1),
  audioSeconds: sometimes(fc.integer({ min: 1, max: 7 }), 0),
};

const plantFields = { ...mediaFields, isFinishing };

const captureCommand = fc.oneof(
  command('editInterview', {
    ...mediaFields,
    itemIndex,
    isFinishing,
    plant: sometimes(fc.record(plantFields), null),
  }),
  command('editPlant', { ...plantFields, itemIndex }),
);

const sendCommand = fc.oneof(
  command('sendAll'),
  command('sendAllAndContinue'),
  command('wait', { durationMs: fc.constantFrom(400, 6000, 2 * MINUTE_MS) }),
);

// A step is one call of a storage, keystore, device or network service.
const stepCount = fc.oneof(fc.nat(40), fc.nat(250));

/** The fault of each of the next requests; null lets one through. */
const requestFaultsCommand = command('scheduleRequestFaults', {
  faults: fc.array(
    sometimes(
      fc.constantFrom('lostResponse', 'cut', 'portal', 'expiredToken'),
      null,
      3,
    ),
    { minLength: 4, maxLength: 16, size: 'max' },
  ),
});

const faultCommand = fc.oneof(
  { arbitrary: command('scheduleKill', { stepCount }), weight: 4 },
  { arbitrary: requestFaultsCommand, weight: 3 },
  command('scheduleFullDisk', { stepCount, durationSteps: fc.nat(80) }),
  command('setOnline', { isOnline: fc.boolean() }),
  command('jumpClock', {
    offsetMs: fc.constantFrom(-YEAR_MS, -20 * MINUTE_MS, 5 * YEAR_MS),
  }),
  command('setQuestionDeleted', { isDeleted: fc.boolean() }),
);

const createSteps = (actionCommand, constraints) =>
  fc.array(
    fc.tuple(fc.array(faultCommand, { maxLength: 2 }), actionCommand),
    constraints,
  );

/** A field day, then an evening of sending. Up to two faults precede each action. */
export const scenarioArbitrary = fc
  .tuple(
    createSteps(fc.oneof(captureCommand, captureCommand, sendCommand), {
      minLength: 1,
      maxLength: 6,
    }),
    requestFaultsCommand,
    createSteps(sendCommand, { minLength: 1, maxLength: 3 }),
  )
  .map(steps => steps.flat(3));
