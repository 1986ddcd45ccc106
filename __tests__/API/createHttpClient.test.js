import * as yup from 'yup';

import { createHttpClient } from '../../src/API/createHttpClient';
import { createTestHardware } from '../support/createTestHardware';

const STALL_TIMEOUT_MS = 60000;

/** Starts a request whose progress and response the test supplies. */
const startRequest = async () => {
  const { clock } = createTestHardware();
  const transport = {};
  const httpAdapter = config =>
    new Promise((resolve, reject) => {
      transport.reportProgress = () => config.onUploadProgress({ loaded: 1 });
      transport.sendResponse = () =>
        resolve({ status: 200, data: {}, headers: {} });
      config.signal.addEventListener('abort', () => reject(new Error('Abort')));
    });
  const outcome = createHttpClient({ clock, network: { httpAdapter } })
    .request({
      url: '/',
      schema: yup.object(),
      stallTimeoutMs: STALL_TIMEOUT_MS,
    })
    .then(
      () => 'response',
      error => error.code,
    );
  await clock.advance(0);
  return { clock, transport, outcome };
};

describe('HTTP client', () => {
  it('times out a request that makes no progress', async () => {
    const { clock, outcome } = await startRequest();
    await clock.advance(STALL_TIMEOUT_MS);
    expect(await outcome).toBe('timeout');
  });

  it('lets a slow request run for as long as it makes progress', async () => {
    const { clock, transport, outcome } = await startRequest();
    for (let index = 0; index < 60; index += 1) {
      await clock.advance(STALL_TIMEOUT_MS - 1);
      transport.reportProgress();
    }
    transport.sendResponse();
    expect(await outcome).toBe('response');
  });

  it('leaves no timer when a progress event follows the response', async () => {
    const { clock, transport, outcome } = await startRequest();
    transport.sendResponse();
    await outcome;
    transport.reportProgress();
    expect(clock.getTimerCount()).toBe(0);
  });
});
