import axios, {
  type AxiosAdapter,
  AxiosError,
  type GenericAbortSignal,
  type InternalAxiosRequestConfig,
} from 'axios';
import { ProblemError } from './ProblemError';

const ID_PATTERN = /[\da-f-]{36}/;

export interface Request {
  accessToken: string;
  pathId: string | undefined;
  query: URLSearchParams;
  json: string;
  file: Blob | null;
  signal: GenericAbortSignal | undefined;
}

export interface Reply {
  /** Defaults to 200. */
  status?: number;
  body?: object;
}

/** Keyed by method and path, for example `GET /media/:id`. */
export type Routes = Record<string, (request: Request) => Reply | Promise<Reply>>;

async function handleRequest(routes: Routes, config: InternalAxiosRequestConfig): Promise<Reply> {
  const { pathname, searchParams } = new URL(axios.getUri(config));
  const route = routes[`${config.method?.toUpperCase()} ${pathname.replace(ID_PATTERN, ':id')}`];
  if (!route) {
    throw new ProblemError('not_found');
  }
  const file = config.data instanceof FormData ? config.data.get('file') : null;
  return route({
    accessToken: String(config.headers.get('Authorization')).replace('Bearer ', ''),
    pathId: ID_PATTERN.exec(pathname)?.[0],
    query: searchParams,
    json: typeof config.data === 'string' ? config.data : '{}',
    file: file instanceof Blob ? file : null,
    signal: config.signal,
  });
}

function buildErrorReply(error: unknown): Reply {
  if (error instanceof ProblemError) {
    return { status: error.problem.status, body: error.problem };
  }
  throw error;
}

/** Bodies pass through JSON, so a client never shares an object with the server. */
async function encodeBody({ body }: Reply, config: InternalAxiosRequestConfig): Promise<unknown> {
  const content = body instanceof Blob ? body : (JSON.stringify(body) ?? '');
  return config.responseType === 'arraybuffer' ? new Blob([content]).arrayBuffer() : content;
}

export function createHttpAdapter(routes: Routes): AxiosAdapter {
  return async config => {
    const reply = await handleRequest(routes, config).catch(buildErrorReply);
    const status = reply.status ?? 200;
    const data = await encodeBody(reply, config);
    const response = { status, statusText: '', headers: {}, config, data };
    if (config.validateStatus && !config.validateStatus(status)) {
      throw new AxiosError(`Request failed: status=${status}`, undefined, config, null, response);
    }
    return response;
  };
}
