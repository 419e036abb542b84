import type { AuthSession, SignInChallenge } from '@rondel/api-client';
import { addMilliseconds, type Instant, MINUTE_MS, type User } from '@rondel/domain';
import { v4 as generateId } from 'uuid';
import { ProblemError } from './ProblemError';
import type { ServerStore, StoredAuthSession } from './ServerStore';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

interface TokenClaims {
  authSessionId: string;
  generation: number;
  issuedAt: Instant;
}

function getClaims(tokens: Map<string, TokenClaims>, token: string): TokenClaims {
  const claims = tokens.get(token);
  if (!claims) {
    throw new ProblemError('unauthenticated');
  }
  return claims;
}

export class AuthSessions {
  private readonly codes = new Map<string, { code: string; user: User; issuedAt: Instant }>();
  private readonly accessTokens = new Map<string, TokenClaims>();
  private readonly refreshTokens = new Map<string, TokenClaims>();

  constructor(private readonly store: ServerStore) {}

  requestCode(email: string): SignInChallenge {
    const user = this.store.listRecords('users').find(candidate => candidate.email === email);
    if (user?.removedAt === null) {
      const code = String(Math.floor(Math.random() * 1_000_000)).padStart(6, '0');
      this.codes.set(email, { code, user, issuedAt: this.store.getNow() });
    }
    return { expiresInSeconds: CODE_LIFETIME_MS / 1000 };
  }

  /** Returns the code that the real server would have emailed. */
  getCode(email: string): string {
    const entry = this.codes.get(email);
    if (!entry) {
      throw new Error(`No sign-in code was sent: email=${email}`);
    }
    return entry.code;
  }

  verifyCode(email: string, code: string): AuthSession {
    const entry = this.codes.get(email);
    if (entry?.code !== code || this.isExpired(entry.issuedAt, CODE_LIFETIME_MS)) {
      throw new ProblemError('invalid_code');
    }
    this.codes.delete(email);
    if (this.store.isPlanLapsed()) {
      throw new ProblemError('plan_lapsed');
    }
    const authSession = { userId: entry.user.id, refreshGeneration: 0, pushToken: null };
    return this.issueTokens(generateId(), authSession);
  }

  /** A refresh token stays valid until its successor is used. */
  refreshAuthSession(refreshToken: string): AuthSession {
    const { authSessionId, generation } = getClaims(this.refreshTokens, refreshToken);
    const { authSession, user } = this.getAuthSession(authSessionId);
    if (
      generation < authSession.refreshGeneration ||
      this.store.isPastGracePeriod(authSession.refreshedAt)
    ) {
      throw new ProblemError(user.removedAt ? 'user_removed' : 'unauthenticated');
    }
    return this.issueTokens(authSessionId, { ...authSession, refreshGeneration: generation });
  }

  revokeAuthSession(refreshToken: string): void {
    const { authSessionId } = getClaims(this.refreshTokens, refreshToken);
    this.store.tables.authSessions.delete(authSessionId);
  }

  savePushToken(accessToken: string, pushToken: string | null): void {
    this.authenticateUser(accessToken);
    const { authSessionId } = getClaims(this.accessTokens, accessToken);
    const { authSession } = this.getAuthSession(authSessionId);
    this.store.tables.authSessions.set(authSessionId, { ...authSession, pushToken });
  }

  /** Also accepts a removed user within the grace period. */
  authenticateUploader(accessToken: string): User {
    const { authSessionId, issuedAt } = getClaims(this.accessTokens, accessToken);
    if (this.isExpired(issuedAt, ACCESS_TOKEN_LIFETIME_MS)) {
      throw new ProblemError('token_expired');
    }
    return this.getAuthSession(authSessionId).user;
  }

  authenticateUser(accessToken: string): User {
    const user = this.authenticateUploader(accessToken);
    if (user.removedAt) {
      throw new ProblemError('user_removed');
    }
    return user;
  }

  private isExpired(issuedAt: Instant, lifetimeMs: number): boolean {
    return addMilliseconds(issuedAt, lifetimeMs) < this.store.getNow();
  }

  private getAuthSession(authSessionId: string): { authSession: StoredAuthSession; user: User } {
    const authSession = this.store.tables.authSessions.get(authSessionId);
    if (!authSession) {
      throw new ProblemError('unauthenticated');
    }
    const user = this.store.getRecord('users', authSession.userId);
    if (user.removedAt && this.store.isPastGracePeriod(user.removedAt)) {
      throw new ProblemError('user_removed');
    }
    return { authSession, user };
  }

  private issueTokens(
    authSessionId: string,
    authSession: Omit<StoredAuthSession, 'refreshedAt'>,
  ): AuthSession {
    const issuedAt = this.store.getNow();
    const claims = { authSessionId, generation: authSession.refreshGeneration + 1, issuedAt };
    const tokens = { accessToken: generateId(), refreshToken: generateId() };
    this.store.tables.authSessions.set(authSessionId, { ...authSession, refreshedAt: issuedAt });
    this.accessTokens.set(tokens.accessToken, claims);
    this.refreshTokens.set(tokens.refreshToken, claims);
    return { ...tokens, user: this.store.getRecord('users', authSession.userId) };
  }
}
