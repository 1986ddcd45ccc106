import fc from 'fast-check';

const MINUTE_MS = 60 * 1000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

const createCommand = (name, fields = {}) =>
  fc.record({ name: fc.constant(name), ...fields });

const createWeightedChoice = (arbitrary, defaultValue, defaultWeight = 2) =>
  fc.oneof(
    { arbitrary: fc.constant(defaultValue), weight: defaultWeight },
    arbitrary,
  );

/** Which existing item to reopen; null starts a new one. */
const itemIndex = createWeightedChoice(fc.nat(5), null, 1);

const isFinishing = createWeightedChoice(fc.constant(false), true, 3);

const mediaFields = {
  // A large photo needs two upload parts.
  photoSize: createWeightedChoice(
    createWeightedChoice(fc.constant('large'), 'small', 30),
    null,
    1,
  ),
  audioSeconds: createWeightedChoice(fc.integer({ min: 1, max: 7 }), 0),
};

const plantFields = { ...mediaFields, isFinishing };

const captureCommand = fc.oneof(
  createCommand('editInterview', {
    ...mediaFields,
    itemIndex,
    isFinishing,
    plant: createWeightedChoice(fc.record(plantFields), null),
  }),
  createCommand('editPlant', { ...plantFields, itemIndex }),
);

const sendCommand = fc.oneof(
  createCommand('sendAll'),
  createCommand('sendAllAndContinue'),
  createCommand('wait', {
    durationMs: fc.constantFrom(400, 6000, 2 * MINUTE_MS),
  }),
);

// A step is one call of a storage, keystore, device or network service.
const stepCount = fc.oneof(fc.nat(40), fc.nat(250));

/** The fault of each of the next requests; null lets one through. */
const requestFaultsCommand = createCommand('scheduleRequestFaults', {
  faults: fc.array(
    createWeightedChoice(
      fc.constantFrom('lostResponse', 'cut', 'portal', 'expiredToken'),
      null,
      3,
    ),
    { minLength: 4, maxLength: 16, size: 'max' },
  ),
});

const faultCommand = fc.oneof(
  { arbitrary: createCommand('scheduleKill', { stepCount }), weight: 4 },
  { arbitrary: requestFaultsCommand, weight: 3 },
  createCommand('scheduleFullDisk', { stepCount, durationSteps: fc.nat(80) }),
  createCommand('setOnline', { isOnline: fc.boolean() }),
  createCommand('jumpClock', {
    offsetMs: fc.constantFrom(-YEAR_MS, -20 * MINUTE_MS, 5 * YEAR_MS),
  }),
  createCommand('setQuestionDeleted', { isDeleted: fc.boolean() }),
);

const createSteps = (actionCommand, constraints) =>
  fc.array(
    fc.tuple(fc.array(faultCommand, { maxLength: 2 }), actionCommand),
    constraints,
  );

/** A capture phase, then a send phase. Up to two faults precede each action. */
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
