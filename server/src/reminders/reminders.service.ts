import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { buildReminders, type Instant } from '@rondel/domain';
import { saveNotifications } from '../changes/record-writer.js';
import { Database } from '../database/database.js';
import { defineBulkInsert } from '../database/queries.js';
import { sentReminders } from '../database/schema/reminders.js';
import { formatErrorForLog } from '../http/error-logging.js';
import { JobQueue } from '../jobs/job-queue.js';
import { deriveId } from '../records/derive-id.js';
import type { Stream } from '../streams/stream.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { listUnremindedDeadlines } from './deadline-queries.js';

const insertSentReminders = defineBulkInsert(sentReminders);

/** Reads the deadlines again under the project's lock, so concurrent runs create nothing twice. */
async function sendProjectReminders(stream: Stream, now: Instant): Promise<void> {
  const deadlines = await listUnremindedDeadlines(stream.db, now, stream.id);
  // Only the latest reminder is sent: after downtime, overdue work is not also announced as due soon.
  const reminders = deadlines.flatMap(deadline =>
    buildReminders(deadline, deriveId)
      .filter(notification => notification.createdAt <= now)
      .slice(-1)
      .map(notification => ({ deadline, notification: { ...notification, createdAt: now } })),
  );
  await insertSentReminders(
    stream.db,
    reminders.map(
      ({ deadline: { orgId, assigneeId, dueAt }, notification: { targetId, kind } }) => ({
        orgId,
        targetId,
        assigneeId,
        dueAt,
        kind,
      }),
    ),
  );
  await saveNotifications(
    stream,
    reminders.map(reminder => reminder.notification),
  );
}

/** Creates the due-soon and overdue notifications of assigned drafts and open actions. */
@Injectable()
export class RemindersService implements OnModuleInit {
  private readonly logger = new Logger(RemindersService.name);

  constructor(
    private readonly database: Database,
    private readonly streams: StreamWriter,
    private readonly jobQueue: JobQueue,
  ) {}

  onModuleInit(): void {
    this.jobQueue.registerCronJob('send_reminders', '* * * * *', () =>
      this.sendReminders(new Date().toISOString()),
    );
  }

  /** With nothing to send, this is two indexed queries and takes no lock. */
  async sendReminders(now: Instant): Promise<void> {
    const deadlines = await listUnremindedDeadlines(this.database.db, now, null);
    const orgIdsByProjectId = new Map(
      deadlines.map(({ target, orgId }) => [target.projectId, orgId]),
    );
    for (const [projectId, orgId] of orgIdsByProjectId) {
      try {
        await this.streams.writeProject(orgId, projectId, stream =>
          sendProjectReminders(stream, now),
        );
      } catch (error) {
        // One project's failure must not block the others. The next run retries it.
        this.logger.error(
          `Sending reminders failed: projectId=${projectId}, cause=${formatErrorForLog(error)}`,
        );
      }
    }
  }
}
