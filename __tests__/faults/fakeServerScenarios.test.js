import fc from 'fast-check';

import { scenarioArbitrary } from './model/arbitraries';
import { createFakeBackend } from './model/backends';
import { getRunOptions, TEST_TIMEOUT_MS } from './model/runOptions';
import { runScenario } from './model/runScenario';

test(
  'loses, duplicates and exposes nothing under random faults',
  async () => {
    const result = await fc.check(
      fc.asyncProperty(scenarioArbitrary, commands =>
        runScenario(commands, createFakeBackend()),
      ),
      getRunOptions(100),
    );
    expect(fc.defaultReportMessage(result)).toBeUndefined();
  },
  TEST_TIMEOUT_MS,
);
