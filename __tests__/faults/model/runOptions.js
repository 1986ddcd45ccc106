const DEFAULT_SEED = 1;

export const TEST_TIMEOUT_MS = 2 * 60 * 60 * 1000;

/** SCENARIO_COUNT and SCENARIO_SEED turn the quick run into a long one. */
export const getRunOptions = defaultScenarioCount => ({
  numRuns: Number(process.env.SCENARIO_COUNT ?? defaultScenarioCount),
  seed: Number(process.env.SCENARIO_SEED ?? DEFAULT_SEED),
  includeErrorInReport: true,
});
