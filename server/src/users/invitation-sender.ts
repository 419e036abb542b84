import { Injectable, type OnModuleInit } from '@nestjs/common';
import { z } from 'zod';
import { InjectConfig, type ServerConfig } from '../config/server-config.js';
import { Database } from '../database/database.js';
import { type JobDefinition, JobQueue } from '../jobs/job-queue.js';
import { Mailer } from '../mail/mailer.js';
import { readRecord } from '../records/record-reader.js';
import { buildInvitationMail } from './invitation-mail.js';

export const SEND_INVITATION_JOB: JobDefinition<{ userId: string }> = {
  name: 'send_invitation',
  payloadSchema: z.object({ userId: z.uuid() }),
  maxAttempts: 15,
};

@Injectable()
export class InvitationSender implements OnModuleInit {
  constructor(
    @InjectConfig() private readonly config: ServerConfig,
    private readonly database: Database,
    private readonly jobQueue: JobQueue,
    private readonly mailer: Mailer,
  ) {}

  onModuleInit(): void {
    this.jobQueue.registerJob(SEND_INVITATION_JOB, ({ userId }) => this.sendInvitation(userId));
  }

  private async sendInvitation(userId: string): Promise<void> {
    const user = await readRecord(this.database.db, 'users', userId);
    // After an SMTP outage, the job can run long after the invitation.
    if (user.removedAt) {
      return;
    }
    const organisation = await readRecord(this.database.db, 'organisations', user.orgId);
    const consoleUrl = new URL('/console/', this.config.PUBLIC_URL).href;
    await this.mailer.sendMail(
      user.email,
      buildInvitationMail(user, organisation.name, consoleUrl),
    );
  }
}
