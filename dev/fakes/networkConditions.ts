import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

export interface NetworkConditions {
  isOffline: boolean;
  delayMs: number;
  /** When set, the status with which every request is refused. */
  refusalStatus: 403 | 503 | null;
}

export const NORMAL_CONDITIONS: NetworkConditions = {
  isOffline: false,
  delayMs: 0,
  refusalStatus: null,
};

function assertOnline({ isOffline }: NetworkConditions, config: InternalAxiosRequestConfig): void {
  if (isOffline) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
}

async function applyDelay(
  { delayMs }: NetworkConditions,
  config: InternalAxiosRequestConfig,
): Promise<void> {
  const timeoutMs = config.timeout || Infinity;
  if (delayMs > 0) {
    await new Promise(resolve => setTimeout(resolve, Math.min(delayMs, timeoutMs)));
  }
  if (delayMs >= timeoutMs) {
    throw new AxiosError(`Request timed out: timeoutMs=${timeoutMs}`, AxiosError.ETIMEDOUT, config);
  }
}

function assertNotRefused(
  { refusalStatus: status }: NetworkConditions,
  config: InternalAxiosRequestConfig,
): void {
  if (status !== null) {
    const code = status === 403 ? 'forbidden' : 'unavailable';
    const data = { type: `urn:rondel:problem:${code}`, title: 'Simulated refusal', status, code };
    throw new AxiosError(`Request refused: status=${status}`, undefined, config, null, {
      status,
      statusText: '',
      headers: {},
      config,
      data,
    });
  }
}

/** Puts switchable delay, offline and refusal in front of the real or the in-memory server. */
export function applyNetworkConditions(
  httpAdapter: AxiosAdapter,
  getConditions: () => NetworkConditions,
): AxiosAdapter {
  return async config => {
    assertOnline(getConditions(), config);
    await applyDelay(getConditions(), config);
    assertNotRefused(getConditions(), config);
    // Going offline during a request loses its reply.
    return httpAdapter(config).finally(() => assertOnline(getConditions(), config));
  };
}
