import axios, { type AxiosAdapter, AxiosError, isAxiosError } from 'axios';

// React Native's fetch reports no upload progress.
const sendRequest = axios.getAdapter('xhr');

/** Android reports an expired `timeout` as a network error. Sync must tell them apart to shrink its batches. */
export const nativeHttpAdapter: AxiosAdapter = async config => {
  const deadlineMs = config.timeout ? performance.now() + config.timeout : Infinity;
  try {
    return await sendRequest(config);
  } catch (error) {
    const isNetworkError = isAxiosError(error) && error.code === AxiosError.ERR_NETWORK;
    if (isNetworkError && performance.now() >= deadlineMs) {
      throw new AxiosError(
        `Request timed out: timeoutMs=${config.timeout}`,
        AxiosError.ETIMEDOUT,
        config,
      );
    }
    throw error;
  }
};
