import { MAX_NAME_LENGTH } from '@rondel/domain';
import { z } from 'zod';
import { buildTextSchema, emailSchema } from '../http/primitives.js';
import { userSchema } from '../records/people.schemas.js';

export const startSignInSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'StartSignInRequest' });
export type StartSignInRequest = z.infer<typeof startSignInSchema>;

export const signInChallengeSchema = z
  .object({ expiresInSeconds: z.int() })
  .meta({ id: 'SignInChallenge' });
export type SignInChallenge = z.infer<typeof signInChallengeSchema>;

export const verifyCodeSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .max(32)
      .overwrite(code => code.replace(/\s/g, ''))
      .regex(/^\d{6}$/, 'Expected six digits'),
    deviceId: buildTextSchema(MAX_NAME_LENGTH).optional(),
    deviceName: buildTextSchema(MAX_NAME_LENGTH).optional(),
  })
  .meta({ id: 'VerifyCodeRequest' });
export type VerifyCodeRequest = z.infer<typeof verifyCodeSchema>;

export const refreshTokenSchema = z
  .object({ refreshToken: z.string().max(1000) })
  .meta({ id: 'RefreshTokenRequest' });
export type RefreshTokenRequest = z.infer<typeof refreshTokenSchema>;

export const authSessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'AuthSession' });
export type AuthSession = z.infer<typeof authSessionSchema>;

export const consoleAuthSessionSchema = authSessionSchema
  .omit({ refreshToken: true })
  .meta({ id: 'ConsoleAuthSession' });
export type ConsoleAuthSession = z.infer<typeof consoleAuthSessionSchema>;
