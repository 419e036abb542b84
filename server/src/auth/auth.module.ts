import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { createSecretKey } from 'node:crypto';
import { ApiKeysModule } from '../api-keys/api-keys.module.js';
import { serverConfig, type ServerConfig } from '../config/server-config.js';
import { AccessGuard } from './access.guard.js';
import { AuthController } from './auth.controller.js';
import { AuthSessionService } from './auth-session.service.js';
import { ConsoleAuthController } from './console-auth.controller.js';
import { SignInCodeService } from './sign-in-code.service.js';
import { TokenService } from './token.service.js';

@Module({
  imports: [
    ApiKeysModule,
    JwtModule.registerAsync({
      inject: [serverConfig.KEY],
      // With a string secret, jsonwebtoken first tries to parse it as a public key on every call.
      useFactory: (config: ServerConfig) => ({
        secret: createSecretKey(config.AUTH_SECRET, 'utf8'),
      }),
    }),
  ],
  controllers: [AuthController, ConsoleAuthController],
  providers: [
    AuthSessionService,
    SignInCodeService,
    TokenService,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
})
export class AuthModule {}
