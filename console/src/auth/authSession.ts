import {
  type ConsoleAuthSession,
  endConsoleAuthSession,
  refreshConsoleAuthSession,
} from '@rondel/api-client';
import { client } from '@rondel/api-client/default-client';
import { queryOptions } from '@tanstack/react-query';
import axios, { type AxiosError } from 'axios';
import { getProblem } from '@console/api/apiErrors';
import { queryClient } from '@console/api/queryClient';

/** The access token lives only in this query's data, which is null when nobody is signed in. */
export const authSessionQuery = queryOptions({
  queryKey: ['authSession'],
  queryFn: fetchAuthSession,
  staleTime: 'static',
  gcTime: Infinity,
});

async function fetchAuthSession(): Promise<ConsoleAuthSession | null> {
  try {
    return (await refreshConsoleAuthSession()).data;
  } catch (error) {
    if (getProblem(error)?.status === 401) {
      return null;
    }
    throw error;
  }
}

export function setAuthSession(authSession: ConsoleAuthSession | null): void {
  queryClient.setQueryData(authSessionQuery.queryKey, authSession);
  if (!authSession) {
    queryClient.removeQueries({
      predicate: query => query.queryKey[0] !== authSessionQuery.queryKey[0],
    });
  }
}

export async function signOut(): Promise<void> {
  await endConsoleAuthSession();
  setAuthSession(null);
}

async function retryAfterRefresh(error: AxiosError): Promise<unknown> {
  const { config, response } = error;
  if (response?.data instanceof Blob && response.data.type.includes('json')) {
    response.data = JSON.parse(await response.data.text());
  }
  if (response?.status !== 401 || !config?.headers.has('Authorization')) {
    throw error;
  }
  const authSession = getProblem(error)?.code === 'token_expired' ? await fetchAuthSession() : null;
  setAuthSession(authSession);
  if (!authSession) {
    throw error;
  }
  return axios({
    ...config,
    headers: config.headers.concat({ Authorization: `Bearer ${authSession.accessToken}` }),
  });
}

client.setConfig({ auth: () => queryClient.getQueryData(authSessionQuery.queryKey)?.accessToken });
client.instance.interceptors.response.use(undefined, retryAfterRefresh);
