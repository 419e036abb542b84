import { Body, Controller, Ip, Post } from '@nestjs/common';
import { Returns, ReturnsNoContent } from '../http/responses.js';
import { Access } from './access.js';
import { AuthSessionService } from './auth-session.service.js';
import {
  type AuthSession,
  authSessionSchema,
  type RefreshTokenRequest,
  refreshTokenSchema,
  type SignInChallenge,
  signInChallengeSchema,
  type StartSignInRequest,
  startSignInSchema,
  type VerifyCodeRequest,
  verifyCodeSchema,
} from './auth.schemas.js';
import { SignInCodeService } from './sign-in-code.service.js';

@Controller('auth')
@Access('public')
export class AuthController {
  constructor(
    private readonly signInCodes: SignInCodeService,
    private readonly authSessions: AuthSessionService,
  ) {}

  @Post('start')
  @Returns(signInChallengeSchema)
  startSignIn(
    @Body({ schema: startSignInSchema }) body: StartSignInRequest,
    @Ip() ipAddress: string,
  ): Promise<SignInChallenge> {
    return this.signInCodes.requestCode(body.email, ipAddress);
  }

  @Post('verify')
  @Returns(authSessionSchema)
  verifyCode(
    @Body({ schema: verifyCodeSchema }) body: VerifyCodeRequest,
    @Ip() ipAddress: string,
  ): Promise<AuthSession> {
    return this.authSessions.createAuthSession(body, 'phone', ipAddress);
  }

  @Post('refresh')
  @Returns(authSessionSchema)
  refreshAuthSession(
    @Body({ schema: refreshTokenSchema }) body: RefreshTokenRequest,
  ): Promise<AuthSession> {
    return this.authSessions.refreshAuthSession(body.refreshToken);
  }

  @Post('logout')
  @ReturnsNoContent()
  endAuthSession(@Body({ schema: refreshTokenSchema }) body: RefreshTokenRequest): Promise<void> {
    return this.authSessions.revokeAuthSession(body.refreshToken);
  }
}
