import { and, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';
import { isCurrentMember, isLatestVersion } from '../database/conditions.js';
import type { Executor } from '../database/database.js';
import { equipment } from '../database/schema/equipment.js';
import { projectMembers, projectTemplates } from '../database/schema/projects.js';
import { schedules } from '../database/schema/schedules.js';
import { templates, templateVersions } from '../database/schema/templates.js';
import type { Stream } from '../streams/stream.js';
import type { Schedule } from './schedules.schemas.js';

export type ScheduleRow = typeof schedules.$inferSelect & {
  /** Only an `active` schedule creates forms. */
  state: Exclude<Schedule['state'], 'ended'>;
  templateName: string;
  equipmentTag: string | null;
  /** `assigneeId` while that user is a member of the project, otherwise null. */
  memberAssigneeId: string | null;
};

const stateColumn = sql<ScheduleRow['state']>`case
  when ${schedules.isPaused} then 'paused'
  when ${projectTemplates.templateId} is null or ${templates.retiredAt} is not null or ${templateVersions.isNestedOnly}
    then 'template_unavailable'
  when ${equipment.isRetired} then 'equipment_retired'
  else 'active' end`;

/** Returns the schedules that match `condition`. The caller is responsible for the access check. */
export function readSchedules(db: Executor, condition: SQL | undefined): Promise<ScheduleRow[]> {
  return db
    .select({
      ...getTableColumns(schedules),
      state: stateColumn,
      templateName: templateVersions.name,
      equipmentTag: equipment.tag,
      memberAssigneeId: projectMembers.userId,
    })
    .from(schedules)
    .innerJoin(templates, eq(templates.id, schedules.templateId))
    .innerJoin(templateVersions, isLatestVersion)
    .leftJoin(
      projectTemplates,
      and(
        eq(projectTemplates.projectId, schedules.projectId),
        eq(projectTemplates.templateId, templates.id),
      ),
    )
    .leftJoin(equipment, eq(equipment.id, schedules.equipmentId))
    .leftJoin(
      projectMembers,
      and(isCurrentMember(schedules.projectId), eq(projectMembers.userId, schedules.assigneeId)),
    )
    .where(and(isNull(schedules.deletedAt), condition))
    .orderBy(templateVersions.name, equipment.tag, schedules.createdAt);
}

/** Selects the schedule only when the project of `stream` holds it. */
export function isProjectSchedule(stream: Stream, scheduleId: string): SQL | undefined {
  return and(eq(schedules.id, scheduleId), eq(schedules.projectId, stream.id));
}
