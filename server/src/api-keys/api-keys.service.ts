import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { hash, randomBytes } from 'node:crypto';
import type { ApiKeyCaller, TenantActor } from '../auth/access.js';
import { NOW } from '../database/columns.js';
import { Database } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { assertReferences } from '../database/references.js';
import { apiKeys } from '../database/schema/api-keys.js';
import { organisations } from '../database/schema/organisations.js';
import { projects } from '../database/schema/projects.js';
import { ApiError } from '../http/api-error.js';
import { type RateLimit, RateLimiter } from '../rate-limits/rate-limiter.js';
import { listNameChanges } from '../streams/name-changes.js';
import { StreamWriter } from '../streams/stream-writer.js';
import type { ApiKey, ApiKeyInput, IssuedApiKey } from './api-keys.schemas.js';

export const API_KEY_RATE_LIMIT: RateLimit = {
  name: 'api_key',
  maxRequests: 600,
  windowSeconds: 60,
};

const SECRET_BYTES = 32;
const SECRET_SUFFIX_LENGTH = 4;
const LAST_USE_PRECISION_MS = 60_000;

/** A secret holds 256 random bits, so it needs neither a salt nor a slow hash. */
function hashSecret(secret: string): string {
  return hash('sha256', secret);
}

@Injectable()
export class ApiKeysService {
  constructor(
    private readonly database: Database,
    private readonly streams: StreamWriter,
    private readonly rateLimiter: RateLimiter,
  ) {}

  listApiKeys(orgId: string): Promise<ApiKey[]> {
    return this.database.db
      .select()
      .from(apiKeys)
      .where(eq(apiKeys.orgId, orgId))
      .orderBy(isNotNull(apiKeys.revokedAt), desc(apiKeys.createdAt));
  }

  issueApiKey(actor: TenantActor, input: ApiKeyInput): Promise<IssuedApiKey> {
    const secret = `rondel_${randomBytes(SECRET_BYTES).toString('base64url')}`;
    const projectIds = input.projectIds ?? [];
    return this.streams.writeOrganisation(actor.orgId, async stream => {
      await assertReferences(stream, projects, 'projectIds', projectIds);
      const apiKey = await stream.db
        .insert(apiKeys)
        .values({
          ...input,
          orgId: actor.orgId,
          secretHash: hashSecret(secret),
          secretSuffix: secret.slice(-SECRET_SUFFIX_LENGTH),
        })
        .returning()
        .then(requireRow);
      stream.appendAdministrativeEvent(actor, {
        entityType: 'api_key',
        entityId: apiKey.id,
        entityName: apiKey.name,
        kind: 'created',
        changes: [
          { field: 'permission', oldValue: null, newValue: apiKey.permission },
          ...(await listNameChanges(stream.db, 'projects', projects, [], projectIds)),
        ],
      });
      return { ...apiKey, secret };
    });
  }

  revokeApiKey(actor: TenantActor, id: string): Promise<void> {
    const isApiKey = and(eq(apiKeys.id, id), eq(apiKeys.orgId, actor.orgId));
    return this.streams.writeOrganisation(actor.orgId, async stream => {
      const apiKey = requireRow(await stream.db.select().from(apiKeys).where(isApiKey));
      if (apiKey.revokedAt !== null) {
        return;
      }
      await stream.db.update(apiKeys).set({ revokedAt: NOW }).where(isApiKey);
      stream.appendAdministrativeEvent(actor, {
        entityType: 'api_key',
        entityId: id,
        entityName: apiKey.name,
        kind: 'revoked',
      });
    });
  }

  /** Also counts the request against the key's rate limit and records the use. */
  async authenticateApiKey(secret: string): Promise<ApiKeyCaller> {
    const { db } = this.database;
    const [row] = await db
      .select({ apiKey: apiKeys, plan: organisations.plan })
      .from(apiKeys)
      .innerJoin(organisations, eq(organisations.id, apiKeys.orgId))
      .where(eq(apiKeys.secretHash, hashSecret(secret)));
    if (!row || row.apiKey.revokedAt !== null) {
      throw new ApiError('unauthenticated', { detail: 'The API key is unknown or revoked' });
    }
    if (row.plan === 'lapsed') {
      throw new ApiError('plan_lapsed');
    }
    const { id, orgId, name, permission, projectIds, lastUsedAt } = row.apiKey;
    await this.rateLimiter.consumeRequest(API_KEY_RATE_LIMIT, id);
    if (lastUsedAt === null || Date.now() - Date.parse(lastUsedAt) > LAST_USE_PRECISION_MS) {
      await db.update(apiKeys).set({ lastUsedAt: NOW }).where(eq(apiKeys.id, id));
    }
    return {
      orgId,
      apiKeyId: id,
      name,
      projectIds,
      canWrite: permission === 'read_write',
      role: 'lead',
      // The change handlers let only an actor with a `userId` sign, verify or reopen.
      userId: null,
      hasLostAccess: false,
    };
  }
}
