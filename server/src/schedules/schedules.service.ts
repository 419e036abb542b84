import { Injectable } from '@nestjs/common';
import { addMilliseconds, getLaterInstant, type Instant, type Project } from '@rondel/domain';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { TenantActor } from '../auth/access.js';
import { Database } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { schedules } from '../database/schema/schedules.js';
import type { ProjectRecordParams } from '../http/primitives.js';
import { resolveAssignment } from '../projects/form-assignment.js';
import { readProject } from '../projects/project-queries.js';
import type { Stream } from '../streams/stream.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { OccurrenceGenerator } from './occurrence-generator.js';
import { findNextDueTime, isWithinProjectDates, resolveLocalTime } from './recurrence.js';
import { resetOccurrences } from './reset-occurrences.js';
import {
  appendScheduleEvent,
  listScheduleChanges,
  serializeRecurrence,
} from './schedule-events.js';
import { isProjectSchedule, readSchedules, type ScheduleRow } from './schedule-queries.js';
import type { Schedule, ScheduleInput } from './schedules.schemas.js';

async function readSchedule(stream: Stream, scheduleId: string): Promise<ScheduleRow> {
  return requireRow(await readSchedules(stream.db, isProjectSchedule(stream, scheduleId)));
}

function buildSchedule(row: ScheduleRow, project: Project, now: Instant): Schedule {
  if (row.state !== 'active') {
    return { ...row, nextDueAt: null };
  }
  const beforeStart = addMilliseconds(
    resolveLocalTime(project.startDate, '00:00', project.timeZone),
    -1,
  );
  const nextDueAt = findNextDueTime(
    row.recurrence,
    project.timeZone,
    getLaterInstant(now, beforeStart),
  );
  return isWithinProjectDates(nextDueAt, project)
    ? { ...row, nextDueAt }
    : { ...row, state: 'ended', nextDueAt: null };
}

@Injectable()
export class SchedulesService {
  constructor(
    private readonly database: Database,
    private readonly streams: StreamWriter,
    private readonly generator: OccurrenceGenerator,
  ) {}

  async listSchedules(orgId: string, projectId: string): Promise<Schedule[]> {
    const { db } = this.database;
    const project = await readProject(db, orgId, projectId);
    const now = new Date().toISOString();
    const rows = await readSchedules(db, eq(schedules.projectId, projectId));
    return rows.map(row => buildSchedule(row, project, now));
  }

  createSchedule(actor: TenantActor, projectId: string, input: ScheduleInput): Promise<Schedule> {
    const { orgId } = actor;
    const id = randomUUID();
    return this.streams.writeProject(orgId, projectId, async stream => {
      await resolveAssignment(stream, input);
      await stream.db
        .insert(schedules)
        .values({ ...input, id, orgId, projectId, generatedUntil: stream.receivedAt });
      const row = await readSchedule(stream, id);
      appendScheduleEvent(stream, actor, row, 'created', [
        { field: 'recurrence', oldValue: null, newValue: serializeRecurrence(input) },
      ]);
      return this.startSchedule(stream, row);
    });
  }

  updateSchedule(
    actor: TenantActor,
    { projectId, id }: ProjectRecordParams,
    input: ScheduleInput,
  ): Promise<Schedule> {
    return this.streams.writeProject(actor.orgId, projectId, async stream => {
      const previous = await readSchedule(stream, id);
      const changes = listScheduleChanges(previous, input);
      // Pausing must work even when the template or the assignee is no longer available.
      if (changes.some(change => change.field !== 'state')) {
        await resolveAssignment(stream, input);
      }
      if (changes.length > 0) {
        await this.closeOccurrences(stream, id);
        await stream.db.update(schedules).set(input).where(eq(schedules.id, id));
        appendScheduleEvent(stream, actor, previous, 'updated', changes);
      }
      return this.startSchedule(stream, await readSchedule(stream, id));
    });
  }

  deleteSchedule(actor: TenantActor, { projectId, id }: ProjectRecordParams): Promise<void> {
    return this.streams.writeProject(actor.orgId, projectId, async stream => {
      const row = await readSchedule(stream, id);
      await this.closeOccurrences(stream, id);
      await stream.db
        .update(schedules)
        .set({ deletedAt: stream.receivedAt })
        .where(eq(schedules.id, id));
      appendScheduleEvent(stream, actor, row, 'deleted');
    });
  }

  /** Creates the drafts that are already inside the lead time, without waiting for the job. */
  private async startSchedule(stream: Stream, row: ScheduleRow): Promise<Schedule> {
    await this.generator.generateOccurrences(stream, row.id, stream.receivedAt);
    return buildSchedule(
      row,
      await readProject(stream.db, stream.orgId, stream.id),
      stream.receivedAt,
    );
  }

  /** Creates the drafts that are pending under the current settings, then resets the future occurrences. */
  private async closeOccurrences(stream: Stream, scheduleId: string): Promise<void> {
    await this.generator.generateOccurrences(stream, scheduleId, stream.receivedAt);
    await resetOccurrences(stream, eq(schedules.id, scheduleId));
  }
}
