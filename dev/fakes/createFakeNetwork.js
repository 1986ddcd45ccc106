import axios, { AxiosError, CanceledError } from 'axios';

import { createListeners } from './createListeners';

/** Sends requests through `httpAdapter`, a name or function as axios takes. */
export const createFakeNetwork = ({ httpAdapter }) => {
  const listeners = createListeners();
  const activeRequests = new Set();
  let isAirplaneMode = false;
  let isWifi = true;
  let hasRoute = true;

  const getStatus = () => ({
    isConnected: !isAirplaneMode,
    isWifi: isWifi && !isAirplaneMode,
  });
  const abortRequests = () =>
    activeRequests.forEach(request => request.abort());
  const createNetworkError = config =>
    new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

  const sendRequest = async config => {
    if (isAirplaneMode || !hasRoute) {
      throw createNetworkError(config);
    }
    const request = new AbortController();
    const abortRequest = () => request.abort();
    config.signal?.addEventListener('abort', abortRequest);
    activeRequests.add(request);
    try {
      const send = axios.getAdapter(httpAdapter);
      const response = await send({ ...config, signal: request.signal });
      return { ...response, config };
    } catch (error) {
      if (config.signal?.aborted) {
        throw new CanceledError(undefined, config);
      }
      throw request.signal.aborted
        ? createNetworkError(config)
        : Object.assign(error, { config });
    } finally {
      activeRequests.delete(request);
      config.signal?.removeEventListener('abort', abortRequest);
    }
  };

  return {
    getStatus: async () => getStatus(),
    addListener: listeners.add,
    httpAdapter: sendRequest,

    setAirplaneMode: value => {
      isAirplaneMode = value;
      if (isAirplaneMode) {
        abortRequests();
      }
      listeners.emit(getStatus());
    },
    setWifi: value => {
      isWifi = value;
      listeners.emit(getStatus());
    },
    /** Without a route, the phone reports a connection and requests fail. */
    setHasRoute: value => {
      hasRoute = value;
    },
    getActiveRequestCount: () => activeRequests.size,
    handleProcessExit: () => {
      listeners.clear();
      abortRequests();
    },
  };
};
