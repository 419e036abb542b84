import type { CookieSerializeOptions } from '@fastify/cookie';
import { Body, Controller, Post, Req, Res } from '@nestjs/common';
import { DAY_MS, OFFLINE_GRACE_DAYS } from '@rondel/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { InjectConfig, type ServerConfig } from '../config/server-config.js';
import { Returns, ReturnsNoContent } from '../http/responses.js';
import { Access } from './access.js';
import { AuthSessionService } from './auth-session.service.js';
import {
  type AuthSession,
  type ConsoleAuthSession,
  consoleAuthSessionSchema,
  type VerifyCodeRequest,
  verifyCodeSchema,
} from './auth.schemas.js';

const REFRESH_COOKIE_NAME = 'rondel_refresh_token';

/** The console's variant of the auth routes: its refresh token is a cookie that scripts cannot read. */
@Controller('auth/console')
@Access('public')
export class ConsoleAuthController {
  private readonly cookieOptions: CookieSerializeOptions;

  constructor(
    @InjectConfig() config: ServerConfig,
    private readonly authSessions: AuthSessionService,
  ) {
    this.cookieOptions = {
      path: '/auth/console',
      httpOnly: true,
      sameSite: 'strict',
      secure: config.PUBLIC_URL.startsWith('https:'),
    };
  }

  @Post('verify')
  @Returns(consoleAuthSessionSchema)
  async verifyConsoleCode(
    @Body({ schema: verifyCodeSchema }) body: VerifyCodeRequest,
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<ConsoleAuthSession> {
    return this.moveRefreshTokenToCookie(
      reply,
      await this.authSessions.createAuthSession(body, 'console', request.ip),
    );
  }

  @Post('refresh')
  @Returns(consoleAuthSessionSchema)
  async refreshConsoleAuthSession(
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<ConsoleAuthSession> {
    const refreshToken = request.cookies[REFRESH_COOKIE_NAME] ?? '';
    return this.moveRefreshTokenToCookie(
      reply,
      await this.authSessions.refreshAuthSession(refreshToken),
    );
  }

  @Post('logout')
  @ReturnsNoContent()
  endConsoleAuthSession(
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<void> {
    reply.clearCookie(REFRESH_COOKIE_NAME, this.cookieOptions);
    return this.authSessions.revokeAuthSession(request.cookies[REFRESH_COOKIE_NAME] ?? '');
  }

  private moveRefreshTokenToCookie(
    reply: FastifyReply,
    { refreshToken, ...authSession }: AuthSession,
  ): ConsoleAuthSession {
    reply.setCookie(REFRESH_COOKIE_NAME, refreshToken, {
      ...this.cookieOptions,
      maxAge: (OFFLINE_GRACE_DAYS * DAY_MS) / 1000,
    });
    return authSession;
  }
}
