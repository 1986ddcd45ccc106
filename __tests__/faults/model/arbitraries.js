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

const faultCommand = fc.oneof(
  { arbitrary: command('scheduleKill', { stepCount }), weight: 4 },
  {
    arbitrary: command('scheduleRequestFault', {
      requestCount: fc.nat(6),
      fault: fc.constantFrom('lostResponse', 'cut', 'portal', 'expiredToken'),
    }),
    weight: 4,
  },
  command('scheduleFullDisk', { stepCount, durationSteps: fc.nat(80) }),
  command('setOnline', { isOnline: fc.boolean() }),
  command('jumpClock', {
    offsetMs: fc.constantFrom(-YEAR_MS, -20 * MINUTE_MS, 5 * YEAR_MS),
  }),
  command('setQuestionDeleted', { isDeleted: fc.boolean() }),
);

/** A field day: each capture or send follows up to two faults. */
export const scenarioArbitrary = fc
  .array(
    fc.tuple(
      fc.array(faultCommand, { maxLength: 2 }),
      fc.oneof(captureCommand, sendCommand),
    ),
    { minLength: 2, maxLength: 8 },
  )
  .map(steps => steps.flat(2));
