import { type AuthSession, endAuthSession, refreshAuthSession } from '@rondel/api-client';
import type { Client } from '@rondel/api-client/client';
import { type AxiosAdapter, isAxiosError } from 'axios';
import type { Adapters } from '@/platform/adapters';
import { logError } from '@/utils/logError';
import { createApiClient } from '../api/apiClient';
import { AuthSessionEndedError, getProblem } from '../api/apiErrors';

type Tokens = Pick<AuthSession, 'accessToken' | 'refreshToken'>;

/** Keeps one user's tokens in the keychain and refreshes them when a request gets 401. */
export class TokenManager {
  private readonly anonymousClient: Client;
  private readonly storageKey: string;
  private tokens: Tokens | null = null;
  private runningRefresh: Promise<void> | null = null;

  constructor(
    private readonly adapters: Adapters,
    userId: string,
  ) {
    this.anonymousClient = createApiClient(adapters);
    this.storageKey = `tokens:${userId}`;
  }

  async saveTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
    const tokens = { accessToken, refreshToken };
    // Stored before use: using a refresh token invalidates the one that the keychain still holds.
    await this.adapters.secureStore.setItem(this.storageKey, JSON.stringify(tokens));
    this.tokens = tokens;
  }

  /** Deletes the tokens, and revokes them on the server without waiting for the network. */
  async deleteTokens(): Promise<void> {
    const refreshToken = this.tokens?.refreshToken;
    this.tokens = null;
    await this.adapters.secureStore.removeItem(this.storageKey);
    if (refreshToken) {
      endAuthSession({ client: this.anonymousClient, body: { refreshToken } }).catch(logError);
    }
  }

  createAuthenticatedClient(): Client {
    const httpAdapter: AxiosAdapter = config =>
      this.sendAuthenticated(authorization =>
        this.adapters.httpAdapter({
          ...config,
          headers: config.headers.concat({ Authorization: authorization }),
        }),
      );
    return createApiClient({ apiUrl: this.adapters.apiUrl, httpAdapter });
  }

  /** Calls `send` with an Authorization header, and once more after a refresh if it throws a 401. */
  async sendAuthenticated<Result>(
    send: (authorization: string) => Promise<Result>,
  ): Promise<Result> {
    const tokens = await this.loadTokens();
    try {
      return await send(`Bearer ${tokens.accessToken}`);
    } catch (error) {
      if (!isAxiosError(error) || error.status !== 401) {
        throw error;
      }
    }
    // Concurrent requests share one refresh, and a request that lost the race needs none.
    if (this.tokens === tokens) {
      this.runningRefresh ??= this.refreshTokens(tokens).finally(() => {
        this.runningRefresh = null;
      });
      await this.runningRefresh;
    }
    return send(`Bearer ${(await this.loadTokens()).accessToken}`);
  }

  /** A keychain error propagates as a retryable failure; only a missing entry ends the auth session. */
  private async loadTokens(): Promise<Tokens> {
    if (this.tokens) {
      return this.tokens;
    }
    const storedJson = await this.adapters.secureStore.getItem(this.storageKey);
    if (storedJson === null) {
      throw new AuthSessionEndedError('tokens_missing');
    }
    const storedTokens: Tokens = JSON.parse(storedJson);
    this.tokens ??= storedTokens;
    return this.tokens;
  }

  private async refreshTokens(tokens: Tokens): Promise<void> {
    try {
      const { data } = await refreshAuthSession({
        client: this.anonymousClient,
        body: { refreshToken: tokens.refreshToken },
      });
      // A reply that arrives after sign-out must not put tokens back in the keychain.
      if (this.tokens === tokens) {
        await this.saveTokens(data);
      }
    } catch (error) {
      const problem = getProblem(error);
      throw problem?.status === 401 && problem.code !== 'user_removed'
        ? new AuthSessionEndedError(problem.code)
        : error;
    }
  }
}
