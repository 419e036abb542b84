import { Inject } from '@nestjs/common';
import { registerAs } from '@nestjs/config';
import { z } from 'zod';

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** The origin that users reach, for links in email and for the console's cookie. */
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(16),
  /** Signs tokens and keys the hash of sign-in codes. */
  AUTH_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  /** Used when `S3_BUCKET` is not set. */
  MEDIA_DIRECTORY: z.string().default('data/media'),
  /** Credentials come from the AWS SDK's default provider chain. */
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ENDPOINT: z.url().optional(),
  WEBHOOK_ALLOW_PRIVATE_ADDRESSES: z.stringbool().default(false),
});

export type ServerConfig = z.infer<typeof environmentSchema>;

export function loadServerConfig(): ServerConfig {
  const result = environmentSchema.safeParse(process.env);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export const serverConfig = registerAs('server', loadServerConfig);

export const InjectConfig = (): ParameterDecorator => Inject(serverConfig.KEY);
