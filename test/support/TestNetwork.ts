import axios, {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { NetworkMonitor } from '@/platform/network';
import { Emitter } from '@/utils/Emitter';
import { applyNetworkConditions, NORMAL_CONDITIONS } from '../../dev/fakes/networkConditions';

/** Handles one request. Calling `forward` delivers it to the server. */
export type Interceptor = (
  forward: () => Promise<AxiosResponse>,
  config: InternalAxiosRequestConfig,
) => Promise<AxiosResponse>;

export const deliverRequest: Interceptor = forward => forward();

export const dropRequest: Interceptor = async (_forward, config) => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
};

export const dropReply: Interceptor = (forward, config) =>
  forward().finally(() => dropRequest(forward, config));

export const duplicateRequest: Interceptor = async forward => {
  const replies = [forward(), forward()] as const;
  await Promise.allSettled(replies);
  return replies[1];
};

export const timeOutRequest: Interceptor = async (_forward, config) => {
  throw new AxiosError('Request timed out', AxiosError.ETIMEDOUT, config);
};

/** Answers in place of the server: with its problem details when given a `code`, otherwise with HTML. */
export function replyWithStatus(status: number, code?: string): Interceptor {
  return async (_forward, config) => {
    const data = code ? { type: `urn:rondel:problem:${code}`, status, code } : '<html></html>';
    const response = { status, statusText: '', headers: {}, config, data };
    if (config.validateStatus?.(status) ?? true) {
      return response;
    }
    throw new AxiosError(`Request failed: status=${status}`, undefined, config, null, response);
  };
}

/** One phone's link to a server. A route is a method and a path, for example `POST /sync/push`. */
export class TestNetwork implements NetworkMonitor {
  readonly httpAdapter: AxiosAdapter;
  conditions = NORMAL_CONDITIONS;
  private readonly connectivity = new Emitter<boolean>();
  private readonly interceptors = new Map<string, Interceptor[]>();
  private readonly requests: { route: string; config: InternalAxiosRequestConfig }[] = [];

  constructor(serverAdapter: AxiosAdapter) {
    const sendRequest: AxiosAdapter = config => {
      const route = `${config.method?.toUpperCase()} ${new URL(axios.getUri(config)).pathname}`;
      this.requests.push({ route, config });
      const interceptor = this.interceptors.get(route)?.shift() ?? deliverRequest;
      return interceptor(() => serverAdapter(config), config);
    };
    this.httpAdapter = applyNetworkConditions(sendRequest, () => this.conditions);
  }

  subscribeToConnectivity(listener: (isOnline: boolean) => void) {
    listener(!this.conditions.isOffline);
    return this.connectivity.subscribe(listener);
  }

  /** Reconnecting starts a sync, as it does on a phone. */
  setOffline(isOffline: boolean) {
    this.conditions = { ...this.conditions, isOffline };
    this.connectivity.emit(!isOffline);
  }

  /** Gives the next requests to `route` to `interceptors`, one each. */
  interceptRequests(route: string, ...interceptors: Interceptor[]) {
    this.interceptors.set(route, interceptors);
  }

  clearInterceptors() {
    this.interceptors.clear();
  }

  listRequests(route: string) {
    return this.requests.filter(request => request.route === route).map(({ config }) => config);
  }
}
