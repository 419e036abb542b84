import { Injectable } from '@nestjs/common';
import { JwtService, TokenExpiredError } from '@nestjs/jwt';
import { ApiError } from '../http/api-error.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

interface AccessClaims {
  authSessionId: string;
}

export interface RefreshClaims extends AccessClaims {
  generation: number;
}

@Injectable()
export class TokenService {
  constructor(private readonly jwt: JwtService) {}

  signTokens({ authSessionId, generation }: RefreshClaims): {
    accessToken: string;
    refreshToken: string;
  } {
    return {
      accessToken: this.jwt.sign(
        { authSessionId },
        { audience: 'access', expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS },
      ),
      refreshToken: this.jwt.sign({ authSessionId, generation }, { audience: 'refresh' }),
    };
  }

  verifyAccessToken(token: string): AccessClaims {
    return this.verifyToken(token, 'access');
  }

  verifyRefreshToken(token: string): RefreshClaims {
    return this.verifyToken(token, 'refresh');
  }

  private verifyToken<Claims extends AccessClaims>(token: string, audience: string): Claims {
    try {
      return this.jwt.verify<Claims>(token, { audience, algorithms: ['HS256'] });
    } catch (error) {
      throw new ApiError(error instanceof TokenExpiredError ? 'token_expired' : 'unauthenticated');
    }
  }
}
