import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import {
  addMilliseconds,
  HOUR_MS,
  type Instant,
  type Project,
  type ProjectChangeInput,
} from '@rondel/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { buildSystemActor } from '../auth/access.js';
import { ChangeService } from '../changes/change.service.js';
import { Database } from '../database/database.js';
import { defineBulkInsert } from '../database/queries.js';
import { projects } from '../database/schema/projects.js';
import { scheduleOccurrences, schedules } from '../database/schema/schedules.js';
import { formatErrorForLog } from '../http/error-logging.js';
import { JobQueue } from '../jobs/job-queue.js';
import { buildFormCreation } from '../projects/form-assignment.js';
import { deriveId } from '../records/derive-id.js';
import { readRecord } from '../records/record-reader.js';
import type { Stream } from '../streams/stream.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { getLocalDate, listDueTimes } from './recurrence.js';
import { readSchedules, type ScheduleRow } from './schedule-queries.js';

/** How long before its due time a draft is created, so that phones have it before going offline. */
const LEAD_TIME_MS = 24 * HOUR_MS;

const upsertOccurrences = defineBulkInsert(scheduleOccurrences, {
  target: [scheduleOccurrences.scheduleId, scheduleOccurrences.dueAt],
});

export function isWithinProjectDates(
  dueAt: Instant,
  { startDate, endDate, timeZone }: Project,
): boolean {
  const date = getLocalDate(dueAt, timeZone);
  return date >= startDate && (endDate === null || date <= endDate);
}

/** Creates the drafts of recurring schedules. */
@Injectable()
export class OccurrenceGenerator implements OnModuleInit {
  private readonly logger = new Logger(OccurrenceGenerator.name);

  constructor(
    private readonly database: Database,
    private readonly streams: StreamWriter,
    private readonly changeService: ChangeService,
    private readonly jobQueue: JobQueue,
  ) {}

  onModuleInit(): void {
    this.jobQueue.registerCronJob('generate_occurrences', '* * * * *', () =>
      this.generateAllOccurrences(new Date().toISOString()),
    );
  }

  /** A schedule that fails is logged and retried by the next run, without delaying the others. */
  async generateAllOccurrences(now: Instant): Promise<void> {
    const horizon = addMilliseconds(now, LEAD_TIME_MS);
    const rows = await this.database.db
      .select({ schedule: schedules, timeZone: projects.timeZone })
      .from(schedules)
      .innerJoin(projects, eq(projects.id, schedules.projectId))
      .where(and(isNull(schedules.deletedAt), eq(schedules.isPaused, false)));
    for (const { schedule, timeZone } of rows) {
      const { id, orgId, projectId, recurrence, generatedUntil } = schedule;
      if (listDueTimes(recurrence, timeZone, generatedUntil, horizon).length > 0) {
        await this.streams
          .writeProject(orgId, projectId, stream => this.generateOccurrences(stream, id, now))
          .catch((error: unknown) =>
            this.logger.error(
              `Schedule failed: scheduleId=${id}, cause=${formatErrorForLog(error)}`,
            ),
          );
      }
    }
  }

  /** Handles every due time from the schedule's `generatedUntil` to `LEAD_TIME_MS` after `now`. */
  async generateOccurrences(stream: Stream, scheduleId: string, now: Instant): Promise<void> {
    const { db } = stream;
    const isTarget = eq(schedules.id, scheduleId);
    const horizon = addMilliseconds(now, LEAD_TIME_MS);
    const [schedule] = await readSchedules(db, stream.id, isTarget);
    if (!schedule || schedule.generatedUntil >= horizon) {
      return;
    }
    const project = await readRecord(db, 'projects', stream.id);
    const dueTimes = listDueTimes(
      schedule.recurrence,
      project.timeZone,
      schedule.generatedUntil,
      horizon,
    ).filter(dueAt => isWithinProjectDates(dueAt, project));
    if (schedule.state === 'active' && dueTimes.length > 0) {
      await this.createDrafts(stream, schedule, dueTimes);
    }
    await db.update(schedules).set({ generatedUntil: horizon }).where(isTarget);
  }

  private async createDrafts(
    stream: Stream,
    schedule: ScheduleRow,
    dueTimes: Instant[],
  ): Promise<void> {
    const {
      id: scheduleId,
      orgId,
      projectId,
      templateId,
      equipmentId,
      memberAssigneeId: assigneeId,
    } = schedule;
    // With a derived id, handling a due time again after an edit finds its draft and creates no other.
    const occurrences = dueTimes.map(dueAt => ({
      orgId,
      projectId,
      scheduleId,
      dueAt,
      submissionId: deriveId(`occurrence:${scheduleId}:${dueAt}`),
    }));
    const creations: ProjectChangeInput[] = [];
    for (const { submissionId, dueAt } of occurrences) {
      creations.push(
        await buildFormCreation(stream, submissionId, {
          templateId,
          assigneeId,
          equipmentId,
          dueAt,
        }),
      );
    }
    await this.changeService.applyAtomically(stream, buildSystemActor(orgId), creations);
    await upsertOccurrences(stream.db, occurrences);
  }
}
