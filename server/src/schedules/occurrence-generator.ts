import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import {
  addMilliseconds,
  HOUR_MS,
  type Instant,
  type Project,
  type ProjectChangeInput,
} from '@rondel/domain';
import { eq } from 'drizzle-orm';
import { buildSystemActor } from '../auth/access.js';
import { ChangeService } from '../changes/change.service.js';
import { Database } from '../database/database.js';
import { defineBulkInsert } from '../database/queries.js';
import { scheduleOccurrences, schedules } from '../database/schema/schedules.js';
import { formatErrorForLog } from '../http/error-logging.js';
import { JobQueue } from '../jobs/job-queue.js';
import { buildFormCreation } from '../projects/form-assignment.js';
import { deriveId } from '../records/derive-id.js';
import { readRecord, readRecords } from '../records/record-reader.js';
import type { Stream } from '../streams/stream.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { isWithinProjectDates, listDueTimes } from './recurrence.js';
import { isProjectSchedule, readSchedules, type ScheduleRow } from './schedule-queries.js';

/** How long before its due time a draft is created, so that phones have it before going offline. */
const LEAD_TIME_MS = 24 * HOUR_MS;

const upsertOccurrences = defineBulkInsert(scheduleOccurrences, {
  target: [scheduleOccurrences.scheduleId, scheduleOccurrences.dueAt],
});

function shouldCreateDraft(schedule: ScheduleRow, project: Project, dueAt: Instant): boolean {
  return schedule.state === 'active' && isWithinProjectDates(dueAt, project);
}

/**
 * Returns the due times to handle at `now`. One that creates no draft is left until it has passed,
 * so that extending the project or restoring its template before then still creates it.
 */
function listPendingDueTimes(schedule: ScheduleRow, project: Project, now: Instant): Instant[] {
  const until = addMilliseconds(now, LEAD_TIME_MS);
  return listDueTimes(schedule.recurrence, project.timeZone, schedule.generatedUntil, until).filter(
    dueAt => dueAt <= now || shouldCreateDraft(schedule, project, dueAt),
  );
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
    const { db } = this.database;
    const rows = await readSchedules(db, eq(schedules.isPaused, false));
    const projects = await readRecords(
      db,
      'projects',
      rows.map(row => row.projectId),
    );
    const projectsById = new Map(projects.map(project => [project.id, project]));
    for (const schedule of rows) {
      const { id, orgId, projectId } = schedule;
      const project = projectsById.get(projectId);
      if (project && listPendingDueTimes(schedule, project, now).length > 0) {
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

  /** Handles the schedule's pending due times, and advances its `generatedUntil` to the last one. */
  async generateOccurrences(stream: Stream, scheduleId: string, now: Instant): Promise<void> {
    const { db } = stream;
    const isTarget = isProjectSchedule(stream, scheduleId);
    const [schedule] = await readSchedules(db, isTarget);
    if (!schedule) {
      return;
    }
    const project = await readRecord(db, 'projects', stream.id);
    const dueTimes = listPendingDueTimes(schedule, project, now);
    const draftDueTimes = dueTimes.filter(dueAt => shouldCreateDraft(schedule, project, dueAt));
    if (draftDueTimes.length > 0) {
      await this.createDrafts(stream, schedule, draftDueTimes);
    }
    const generatedUntil = dueTimes.at(-1) ?? schedule.generatedUntil;
    await db.update(schedules).set({ generatedUntil }).where(isTarget);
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
