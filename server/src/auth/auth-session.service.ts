import { Injectable } from '@nestjs/common';
import { addDays, buildUserActor, type Instant, OFFLINE_GRACE_DAYS } from '@rondel/domain';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { NOW } from '../database/columns.js';
import { Database } from '../database/database.js';
import { definePreparedQuery, requireRow } from '../database/queries.js';
import { authSessions } from '../database/schema/auth.js';
import { organisations, users } from '../database/schema/organisations.js';
import { ApiError } from '../http/api-error.js';
import { readRecord } from '../records/record-reader.js';
import type { Caller } from './access.js';
import type { AuthSession, VerifyCodeRequest } from './auth.schemas.js';
import { SignInCodeService } from './sign-in-code.service.js';
import { type RefreshClaims, TokenService } from './token.service.js';

type AuthSessionRow = typeof authSessions.$inferSelect;

const getAuthSessionQuery = definePreparedQuery(db =>
  db
    .select({
      refreshGeneration: authSessions.refreshGeneration,
      refreshedAt: authSessions.refreshedAt,
      lastSyncAt: authSessions.lastSyncAt,
      plan: organisations.plan,
      user: {
        id: users.id,
        orgId: users.orgId,
        displayName: users.displayName,
        role: users.role,
        locale: users.locale,
        removedAt: users.removedAt,
      },
    })
    .from(authSessions)
    .innerJoin(users, eq(users.id, authSessions.userId))
    .innerJoin(organisations, eq(organisations.id, users.orgId))
    .where(
      and(eq(authSessions.id, sql.placeholder('authSessionId')), isNull(authSessions.revokedAt)),
    )
    .prepare('read_auth_session'),
);

type AuthSessionState = Awaited<
  ReturnType<ReturnType<typeof getAuthSessionQuery>['execute']>
>[number];

function isPastGracePeriod(start: Instant): boolean {
  return addDays(start, OFFLINE_GRACE_DAYS) < new Date().toISOString();
}

@Injectable()
export class AuthSessionService {
  constructor(
    private readonly database: Database,
    private readonly signInCodes: SignInCodeService,
    private readonly tokens: TokenService,
  ) {}

  async createAuthSession(
    request: VerifyCodeRequest,
    client: AuthSessionRow['client'],
    ipAddress: string,
  ): Promise<AuthSession> {
    const { db } = this.database;
    const { email, code, deviceId, deviceName } = request;
    await this.signInCodes.consumeCode(email, code, ipAddress);
    const [account] = await db
      .select({ userId: users.id, orgId: users.orgId, role: users.role, plan: organisations.plan })
      .from(users)
      .innerJoin(organisations, eq(organisations.id, users.orgId))
      .where(and(eq(users.email, email), isNull(users.removedAt)));
    if (!account) {
      throw new ApiError('user_removed');
    }
    if (account.plan === 'lapsed') {
      throw new ApiError('plan_lapsed');
    }
    if (client === 'console' && account.role !== 'admin') {
      throw new ApiError('forbidden');
    }
    const { id } = await db
      .insert(authSessions)
      .values({ orgId: account.orgId, userId: account.userId, client, deviceId, deviceName })
      .returning({ id: authSessions.id })
      .then(requireRow);
    return this.buildAuthSession(account.userId, { authSessionId: id, generation: 0 });
  }

  /** A refresh token stays valid until its successor is used, so a lost reply signs nobody out. */
  async refreshAuthSession(refreshToken: string): Promise<AuthSession> {
    const { authSessionId, generation } = this.tokens.verifyRefreshToken(refreshToken);
    const { user, refreshGeneration, refreshedAt } = await this.readAuthSession(authSessionId);
    if (generation < refreshGeneration || isPastGracePeriod(refreshedAt)) {
      throw new ApiError(user.removedAt ? 'user_removed' : 'unauthenticated');
    }
    await this.database.db
      .update(authSessions)
      .set({
        refreshGeneration: sql`greatest(${authSessions.refreshGeneration}, ${generation})`,
        refreshedAt: NOW,
      })
      .where(eq(authSessions.id, authSessionId));
    return this.buildAuthSession(user.id, { authSessionId, generation: generation + 1 });
  }

  async revokeAuthSession(refreshToken: string): Promise<void> {
    const { authSessionId } = this.tokens.verifyRefreshToken(refreshToken);
    await this.database.db
      .update(authSessions)
      .set({ revokedAt: NOW, pushToken: null })
      .where(eq(authSessions.id, authSessionId));
  }

  /** Reads the auth session on every request, so revocation and role changes apply at once. */
  async authenticateCaller(accessToken: string): Promise<Caller> {
    const { authSessionId } = this.tokens.verifyAccessToken(accessToken);
    const { user, plan, lastSyncAt } = await this.readAuthSession(authSessionId);
    return {
      ...buildUserActor(user),
      userId: user.id,
      orgId: user.orgId,
      locale: user.locale,
      hasLostAccess: user.removedAt !== null,
      authSessionId,
      plan,
      lastSyncAt,
    };
  }

  private async readAuthSession(authSessionId: string): Promise<AuthSessionState> {
    const [state] = await getAuthSessionQuery(this.database.db).execute({ authSessionId });
    if (!state) {
      throw new ApiError('unauthenticated');
    }
    if (state.user.removedAt && isPastGracePeriod(state.user.removedAt)) {
      throw new ApiError('user_removed');
    }
    return state;
  }

  private async buildAuthSession(userId: string, claims: RefreshClaims): Promise<AuthSession> {
    return {
      ...this.tokens.signTokens(claims),
      user: await readRecord(this.database.db, 'users', userId),
    };
  }
}
