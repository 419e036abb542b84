import { and, eq, isNull, sql, type Column, type SQL } from 'drizzle-orm';
import { projectMembers } from './schema/projects.js';
import { submissions } from './schema/submissions.js';
import { templates, templateVersions } from './schema/templates.js';

/** Joins `submissions` to the row of `templateVersions` that each form was created on. */
export const isFormTemplate = sql`(${templateVersions.templateId}, ${templateVersions.version}) = (${submissions.templateId}, ${submissions.templateVersion})`;

/** Joins `templates` to their latest row of `templateVersions`. */
export const isLatestVersion = and(
  eq(templateVersions.templateId, templates.id),
  eq(templateVersions.version, templates.latestVersion),
);

/** Selects the project's rows of `projectMembers`, without former members. */
export function isCurrentMember(projectId: string | Column): SQL | undefined {
  return and(eq(projectMembers.projectId, projectId), isNull(projectMembers.accessLostAt));
}
