import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { z } from 'zod';
import { InjectConfig, type ServerConfig } from '../config/server-config.js';
import { NOW } from '../database/columns.js';
import { Database } from '../database/database.js';
import { signInCodes } from '../database/schema/auth.js';
import { users } from '../database/schema/organisations.js';
import { ApiError } from '../http/api-error.js';
import { enqueueJob, type JobDefinition, JobQueue } from '../jobs/job-queue.js';
import { Mailer } from '../mail/mailer.js';
import { type RateLimit, RateLimiter } from '../rate-limits/rate-limiter.js';
import type { SignInChallenge } from './auth.schemas.js';
import { buildSignInMail } from './sign-in-mail.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

const EMAIL_LIMIT: RateLimit = { name: 'sign_in_email', maxRequests: 10, windowSeconds: 3600 };
/** High, because a whole plant signs in from one address at the start of a shift. */
const IP_LIMIT: RateLimit = { name: 'sign_in_ip', maxRequests: 5000, windowSeconds: 900 };

/** The job generates the code, so the queue never holds one in plain text. */
const SEND_CODE_JOB: JobDefinition<{ requestId: string }> = {
  name: 'send_sign_in_code',
  payloadSchema: z.object({ requestId: z.uuid() }),
  maxAttempts: 6,
};

@Injectable()
export class SignInCodeService implements OnModuleInit {
  constructor(
    @InjectConfig() private readonly config: ServerConfig,
    private readonly database: Database,
    private readonly jobQueue: JobQueue,
    private readonly mailer: Mailer,
    private readonly rateLimiter: RateLimiter,
  ) {}

  onModuleInit(): void {
    this.jobQueue.registerJob(SEND_CODE_JOB, ({ requestId }) => this.sendCode(requestId));
    this.jobQueue.registerCronJob('delete_expired_sign_in_codes', '11 * * * *', async () => {
      await this.database.db.delete(signInCodes).where(lt(signInCodes.expiresAt, NOW));
    });
  }

  /** Does the same work for invited and uninvited addresses, so timing reveals nothing either. */
  async requestCode(email: string, ipAddress: string): Promise<SignInChallenge> {
    await this.rateLimiter.consumeRequest(IP_LIMIT, ipAddress);
    await this.rateLimiter.consumeRequest(EMAIL_LIMIT, email);
    const request = {
      requestId: randomUUID(),
      codeHash: null,
      attemptCount: 0,
      expiresAt: sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`,
    };
    await this.database.runTransaction(async db => {
      await db
        .insert(signInCodes)
        .values({ email, ...request })
        .onConflictDoUpdate({ target: signInCodes.email, set: request });
      await enqueueJob(db, SEND_CODE_JOB, { requestId: request.requestId });
    });
    return { expiresInSeconds: CODE_LIFETIME_MINUTES * 60 };
  }

  /** Deletes the code when it is correct, and throws otherwise. */
  async consumeCode(email: string, code: string, ipAddress: string): Promise<void> {
    const { db } = this.database;
    await this.rateLimiter.consumeRequest(IP_LIMIT, ipAddress);
    const isCurrent = and(eq(signInCodes.email, email), gt(signInCodes.expiresAt, NOW));
    const [attempt] = await db
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(isCurrent)
      .returning();
    if (!attempt) {
      throw new ApiError('invalid_code');
    }
    if (attempt.attemptCount > MAX_ATTEMPT_COUNT) {
      throw new ApiError('too_many_attempts');
    }
    const { rowCount } = await db
      .delete(signInCodes)
      .where(
        and(
          eq(signInCodes.requestId, attempt.requestId),
          eq(signInCodes.codeHash, this.hashCode(attempt.requestId, code)),
        ),
      );
    if (rowCount === 0) {
      throw new ApiError('invalid_code');
    }
  }

  private async sendCode(requestId: string): Promise<void> {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const [recipient] = await this.database.db
      .update(signInCodes)
      .set({ codeHash: this.hashCode(requestId, code) })
      .from(users)
      .where(
        and(
          eq(signInCodes.requestId, requestId),
          gt(signInCodes.expiresAt, NOW),
          eq(users.email, signInCodes.email),
          isNull(users.removedAt),
        ),
      )
      .returning({ email: users.email, locale: users.locale });
    if (recipient) {
      await this.mailer.sendMail(
        recipient.email,
        buildSignInMail(recipient.locale, code, CODE_LIFETIME_MINUTES),
      );
    }
  }

  /** Keyed, because six digits are too few for a plain hash to hide. */
  private hashCode(requestId: string, code: string): string {
    return createHmac('sha256', this.config.AUTH_SECRET)
      .update(`${requestId}:${code}`)
      .digest('hex');
  }
}
