import { eq, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { isFormTemplate } from '../database/conditions.js';
import type { Executor } from '../database/database.js';
import { inheritedStateColumns, roots } from '../database/root-forms.js';
import { actions } from '../database/schema/actions.js';
import { equipment } from '../database/schema/equipment.js';
import { users } from '../database/schema/organisations.js';
import { projects } from '../database/schema/projects.js';
import { signatures, submissions } from '../database/schema/submissions.js';
import { templateVersions } from '../database/schema/templates.js';
import { buildOrder, getPageOffset, type Page, type PageQuery } from '../http/pagination.js';
import {
  ACTION_VIEW_CONDITIONS,
  buildActionCondition,
  buildFormCondition,
  FORM_VIEW_CONDITIONS,
} from './filter-conditions.js';
import type { ActionListQuery, ActionRow, FormListQuery, FormRow } from './list.schemas.js';

const rowNameColumns = {
  projectName: projects.name,
  timeZone: projects.timeZone,
  assigneeName: users.displayName,
  equipment: { id: equipment.id, tag: equipment.tag, name: equipment.name },
};

const formRowColumns = {
  id: submissions.id,
  ...inheritedStateColumns,
  progress: submissions.progress,
  checkCount: submissions.checkCount,
  passedCheckCount: submissions.passedCheckCount,
  dueAt: submissions.dueAt,
  signedAt: submissions.signedAt,
  updatedAt: submissions.updatedAt,
  name: templateVersions.name,
  parentName: sql<string | null>`(
    select version.name from submissions parent
    join template_versions version
      on (version.template_id, version.version) = (parent.template_id, parent.template_version)
    where parent.id = submissions.parent_submission_id)`,
  isOverdue: sql<boolean>`${FORM_VIEW_CONDITIONS.overdue} is true`,
  signerName: signatures.userName,
  ...rowNameColumns,
};

const actionRowColumns = {
  id: actions.id,
  title: actions.title,
  status: actions.status,
  dueAt: actions.dueAt,
  createdAt: actions.createdAt,
  verifiedAt: actions.verifiedAt,
  isOverdue: sql<boolean>`${ACTION_VIEW_CONDITIONS.overdue} is true`,
  ...rowNameColumns,
};

function buildNullsLastOrder(expression: SQLWrapper, query: PageQuery): SQL {
  return sql`${buildOrder(expression, query)} nulls last`;
}

function buildFormOrder(query: FormListQuery): SQL[] {
  const score = sql`100 * ${submissions.passedCheckCount} / nullif(${submissions.checkCount}, 0)`;
  const orders = {
    updatedAt: buildOrder(submissions.updatedAt, query),
    name: buildOrder(templateVersions.searchName, query),
    status: buildOrder(submissions.status, query),
    dueAt: buildNullsLastOrder(submissions.dueAt, query),
    signedAt: buildNullsLastOrder(submissions.signedAt, query),
    score: buildNullsLastOrder(score, query),
  };
  return [orders[query.sort], buildOrder(submissions.id, query)];
}

export async function readFormPage(
  db: Executor,
  orgId: string,
  query: FormListQuery,
): Promise<Page<FormRow>> {
  const condition = buildFormCondition(orgId, query);
  const order = buildFormOrder(query);
  // Selecting the page's ids first limits the joins to its rows.
  const pageIds = db
    .select({ id: submissions.id })
    .from(submissions)
    .leftJoin(templateVersions, isFormTemplate)
    .where(condition)
    .orderBy(...order)
    .limit(query.pageSize)
    .offset(getPageOffset(query));
  const [items, totalCount] = await Promise.all([
    db
      .select(formRowColumns)
      .from(submissions)
      .innerJoin(roots, eq(roots.id, submissions.rootSubmissionId))
      .innerJoin(templateVersions, isFormTemplate)
      .innerJoin(projects, eq(projects.id, submissions.projectId))
      .leftJoin(users, eq(users.id, submissions.assigneeId))
      .leftJoin(equipment, eq(equipment.id, submissions.equipmentId))
      .leftJoin(signatures, eq(signatures.id, submissions.signatureId))
      .where(inArray(submissions.id, pageIds))
      .orderBy(...order),
    db.$count(submissions, condition),
  ]);
  return { items, totalCount };
}

export async function readActionPage(
  db: Executor,
  orgId: string,
  query: ActionListQuery,
): Promise<Page<ActionRow>> {
  const condition = buildActionCondition(orgId, query);
  const [items, totalCount] = await Promise.all([
    db
      .select(actionRowColumns)
      .from(actions)
      .innerJoin(projects, eq(projects.id, actions.projectId))
      .leftJoin(users, eq(users.id, actions.assigneeId))
      .leftJoin(equipment, eq(equipment.id, actions.equipmentId))
      .where(condition)
      .orderBy(buildOrder(actions[query.sort], query), buildOrder(actions.id, query))
      .limit(query.pageSize)
      .offset(getPageOffset(query)),
    db.$count(actions, condition),
  ]);
  return { items, totalCount };
}
