import {
  type AuthSession,
  pullRecords,
  type PushResult,
  startSignIn,
  type SyncPage,
  verifyCode,
} from '@rondel/api-client';
import type { Client } from '@rondel/api-client/client';
import type { Change, Collection, RecordSet, RecordTypes, User } from '@rondel/domain';
import { createApiClient } from '@/services/api/apiClient';
import { PNG_BASE64 } from './MemoryFileStore';
import type { ServerConnection } from './TestDevice';

/** Pulls every page after `since`. */
export async function pullAllPages(client: Client, since?: string) {
  const pages: SyncPage[] = [];
  do {
    const query = { since: pages.at(-1)?.cursor ?? since };
    pages.push((await pullRecords({ client, query })).data);
  } while (pages.at(-1)!.hasMore);
  const { cursor, projectIds } = pages.at(-1)!;
  const recordSets: RecordSet[] = pages.map(page => page.records);
  return {
    cursor: cursor!,
    projectIds,
    listRecords: <Name extends Collection>(collection: Name) =>
      recordSets.flatMap((records): RecordTypes[Name][] => records[collection] ?? []),
  };
}

export type ServerView = Awaited<ReturnType<typeof pullAllPages>>;

/** Calls the phone's routes directly. Except for `pullAllPages`, a refusal is returned and not thrown. */
export class SyncApi {
  private constructor(
    private readonly client: Client,
    readonly authSession: AuthSession,
  ) {}

  static async signIn(server: ServerConnection, { email }: User) {
    const client = createApiClient(server);
    await startSignIn({ client, body: { email } });
    const body = { email, code: await server.takeSignInCode(email) };
    const { data } = await verifyCode({ client, body });
    client.instance.defaults.headers.common.Authorization = `Bearer ${data.accessToken}`;
    return new SyncApi(client, data);
  }

  get userId() {
    return this.authSession.user.id;
  }

  sendGet(path: string, params: object = {}) {
    return this.client.instance.get(path, { params, validateStatus: null });
  }

  sendPost<Body = Record<string, unknown>>(path: string, body: object, params: object = {}) {
    return this.client.instance.post<Body>(path, body, { params, validateStatus: null });
  }

  pullAllPages(since?: string) {
    return pullAllPages(this.client, since);
  }

  pushChanges(changes: Change[], sentAt = new Date().toISOString()) {
    return this.sendPost<PushResult>('/sync/push', { sentAt, changes });
  }

  uploadImage(projectId: string, id: string) {
    const body = new FormData();
    body.append('file', new Blob([Buffer.from(PNG_BASE64, 'base64')]), 'upload');
    const config = { params: { id, projectId }, validateStatus: null };
    return this.client.instance.postForm('/media', body, config);
  }

  downloadMedia(id: string) {
    const config = { responseType: 'arraybuffer' as const, validateStatus: null };
    return this.client.instance.get<ArrayBuffer>(`/media/${id}`, config);
  }
}
