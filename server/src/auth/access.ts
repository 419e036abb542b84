import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  SetMetadata,
} from '@nestjs/common';
import { ApiBearerAuth, ApiResponse } from '@nestjs/swagger';
import type { Actor, Instant, Locale, Plan } from '@rondel/domain';
import type { FastifyRequest } from 'fastify';
import { problemSchema } from '../http/api-error.js';

export const ACCESS_LEVEL_KEY = 'accessLevel';

/**
 * - `public`: no token.
 * - `upload`: any auth session, including a recently removed user's and a lapsed plan's.
 * - `sync`: a current user, whatever the plan, so that a phone can learn that it has lapsed.
 * - `user`: a current user on an active plan.
 * - `admin`: a current administrator on an active plan.
 * - `api_key`: an API key on an active plan. Methods other than GET and HEAD need a read-write key.
 */
export type AccessLevel = 'public' | 'upload' | 'sync' | 'user' | 'admin' | 'api_key';

/** A user, an API key or a scheduled job, acting in one organisation. */
export interface TenantActor extends Actor {
  orgId: string;
}

/** The signed-in user of a request. */
export interface Caller extends TenantActor {
  userId: string;
  authSessionId: string;
  locale: Locale;
  plan: Plan;
  lastSyncAt: Instant | null;
}

/** The API key of a request. */
export interface ApiKeyCaller extends TenantActor {
  apiKeyId: string;
  canWrite: boolean;
  /** Null for a key that covers the whole organisation. */
  projectIds: string[] | null;
}

export type AuthenticatedRequest = FastifyRequest & { caller?: Caller; apiKey?: ApiKeyCaller };

export function buildSystemActor(orgId: string): TenantActor {
  return {
    orgId,
    userId: null,
    apiKeyId: null,
    name: 'Rondel',
    role: 'admin',
    hasLostAccess: false,
  };
}

/** Declares who may call a controller or route. A route without it is refused. */
export function Access(level: AccessLevel): ClassDecorator & MethodDecorator {
  return applyDecorators(
    SetMetadata(ACCESS_LEVEL_KEY, level),
    ApiResponse({ status: '4XX', description: 'Problem details', standardSchema: problemSchema }),
    ...(level === 'public' ? [] : [ApiBearerAuth()]),
  );
}

export const CurrentCaller = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().caller,
);

export const CurrentApiKey = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().apiKey,
);
