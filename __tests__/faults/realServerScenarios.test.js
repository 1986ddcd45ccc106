import fc from 'fast-check';

import { startRealServer } from '../support/startRealServer';
import { scenarioArbitrary } from './model/arbitraries';
import { createRealBackend } from './model/backends';
import { getRunOptions, TEST_TIMEOUT_MS } from './model/runOptions';
import { runScenario } from './model/runScenario';

let server;

beforeAll(async () => {
  server = await startRealServer();
});

afterAll(() => server.close());

test(
  'loses, duplicates and exposes nothing under random faults on the real server',
  async () => {
    const result = await fc.check(
      fc.asyncProperty(scenarioArbitrary, commands =>
        runScenario(commands, createRealBackend(server)),
      ),
      getRunOptions(10),
    );
    expect(fc.defaultReportMessage(result)).toBeUndefined();
  },
  TEST_TIMEOUT_MS,
);
