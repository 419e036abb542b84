import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiKeysService } from '../api-keys/api-keys.service.js';
import { ApiError } from '../http/api-error.js';
import {
  ACCESS_LEVEL_KEY,
  type AccessLevel,
  type AuthenticatedRequest,
  type Caller,
} from './access.js';
import { AuthSessionService } from './auth-session.service.js';

const READ_METHODS = ['GET', 'HEAD'];

function getBearerToken(request: AuthenticatedRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) {
    throw new ApiError('unauthenticated');
  }
  return token;
}

function assertAccess(caller: Caller, level: AccessLevel): void {
  if (caller.hasLostAccess && level !== 'upload') {
    throw new ApiError('user_removed');
  }
  if (level === 'admin' && caller.role !== 'admin') {
    throw new ApiError('forbidden');
  }
  if (caller.plan === 'lapsed' && (level === 'user' || level === 'admin')) {
    throw new ApiError('plan_lapsed');
  }
}

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly authSessions: AuthSessionService,
    private readonly apiKeys: ApiKeysService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const level = this.reflector.getAllAndOverride<AccessLevel | undefined>(ACCESS_LEVEL_KEY, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (level === undefined) {
      throw new ApiError('forbidden');
    }
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    if (level === 'api_key') {
      request.apiKey = await this.apiKeys.authenticateApiKey(getBearerToken(request));
      if (!request.apiKey.canWrite && !READ_METHODS.includes(request.method)) {
        throw new ApiError('forbidden', { detail: 'The API key is read-only' });
      }
    } else if (level !== 'public') {
      request.caller = await this.authSessions.authenticateCaller(getBearerToken(request));
      assertAccess(request.caller, level);
    }
    return true;
  }
}
