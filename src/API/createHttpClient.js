import axios from 'axios';

import { createStallWatchdog } from './createStallWatchdog';
import { TransientError } from './errors';
import { parseResponse } from './responses';

const DEFAULT_STALL_TIMEOUT_MS = 60 * 1000;

// axios's own timeout limits the total duration on Android, where a slow link
// must not hit it, and the idle time on iOS. The stall timeout fires first.
const PLATFORM_TIMEOUT_MS = 6 * 60 * 60 * 1000;

/**
 * Returns `request(options)`, which resolves to a body that matches
 * `options.schema` or throws one of the errors in ./errors. A request is aborted
 * after `options.stallTimeoutMs` without progress, or by `options.signal`. Other
 * options are axios's.
 */
export const createHttpClient = ({ clock, network }) => {
  const instance = axios.create({
    adapter: network.httpAdapter,
    timeout: PLATFORM_TIMEOUT_MS,
    validateStatus: null,
  });

  const request = async ({
    schema,
    signal,
    stallTimeoutMs = DEFAULT_STALL_TIMEOUT_MS,
    onUploadProgress,
    ...config
  }) => {
    const watchdog = createStallWatchdog(clock, stallTimeoutMs, signal);
    const response = await instance
      .request({
        ...config,
        signal: watchdog.signal,
        onDownloadProgress: watchdog.restart,
        onUploadProgress: event => {
          // axios throttles progress events, so one can follow the response.
          if (watchdog.isRunning()) {
            watchdog.restart();
            onUploadProgress?.(event);
          }
        },
      })
      .catch(() => {
        throw new TransientError(
          watchdog.hasTimedOut() ? 'timeout' : 'unreachable',
        );
      })
      .finally(watchdog.stop);
    return parseResponse(response, schema);
  };

  return { request };
};
