import {
  createTemplate,
  publishTemplate,
  pushChanges,
  type PushResult,
  startSignIn,
  uploadMedia,
  verifyCode,
} from '@rondel/api-client';
import { type Client, createClient } from '@rondel/api-client/client';
import {
  buildChange,
  type ChangeInput,
  type Instant,
  type TemplateContent,
  type User,
} from '@rondel/domain';
import { randomUUID } from 'node:crypto';
import { takeSignInCode } from './mailInbox';

export interface ServiceUrls {
  apiUrl: string;
  inboxUrl: string;
}

/** A user who calls the real API directly. Pass `client` to the generated functions. */
export class ApiUser {
  private constructor(
    readonly user: User,
    readonly client: Client,
  ) {}

  static async signIn({ apiUrl, inboxUrl }: ServiceUrls, email: string): Promise<ApiUser> {
    const client = createClient({ baseURL: apiUrl, throwOnError: true });
    await startSignIn({ client, body: { email } });
    const { data } = await verifyCode({
      client,
      body: { email, code: await takeSignInCode(inboxUrl, email) },
    });
    client.setConfig({ auth: data.accessToken });
    return new ApiUser(data.user, client);
  }

  /** Pushes as a phone would, and throws when a change is rejected. `updatedAt` defaults to now. */
  async pushChanges(
    inputs: (ChangeInput & { clientId?: string; updatedAt?: Instant })[],
  ): Promise<PushResult> {
    const sentAt = new Date().toISOString();
    const changes = inputs.map(input =>
      buildChange(input, input.clientId ?? randomUUID(), input.updatedAt ?? sentAt),
    );
    const { data } = await pushChanges({ client: this.client, body: { sentAt, changes } });
    const rejectedIndex = data.results.findIndex(result => result.status === 'rejected');
    if (rejectedIndex !== -1) {
      throw new Error(
        `Change rejected: type=${inputs[rejectedIndex]?.type}, code=${data.results[rejectedIndex]?.code}`,
      );
    }
    return data;
  }

  /** Returns the media id. */
  async uploadMedia(
    projectId: string,
    content: Uint8Array,
    id: string = randomUUID(),
  ): Promise<string> {
    await uploadMedia({
      client: this.client,
      query: { id, projectId },
      body: { file: new Blob([new Uint8Array(content)]) },
    });
    return id;
  }

  /** Needs an administrator. Returns the template id. */
  async publishTemplate(content: TemplateContent): Promise<string> {
    const { id, revision } = (await createTemplate({ client: this.client, body: content })).data;
    await publishTemplate({ client: this.client, path: { id }, body: { revision } });
    return id;
  }
}
