import type { ActionItem, Answers, Instant, Submission } from '@rondel/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { actions, submissions } from '../recordTables';
import { IS_OPEN_ACTION } from './conditions';
import { listRecords, listRecordsById } from './records';

/** What earlier forms of the same template found on the same equipment. */
export interface PreviousChecks {
  lastForm: { answers: Answers; signedAt: Instant } | null;
  openActions: ActionItem[];
}

export interface CheckedEquipment extends Pick<Submission, 'templateId' | 'rootSubmissionId'> {
  equipmentId: string;
  /**
   * Set when a nested form inherits its equipment. Two nested fields then describe different parts
   * of it, such as a pump's two valves, so only forms in the same field compare.
   */
  parentFieldId: string | null;
}

async function findLastForm(
  db: Executor,
  { equipmentId, templateId, rootSubmissionId, parentFieldId }: CheckedEquipment,
): Promise<PreviousChecks['lastForm']> {
  // `cross join` fixes the join order. SQLite would otherwise start from every signed form.
  const [form] = await listRecords(
    db,
    'submissions',
    sql`id = (
      with recursive equipment_forms (id, root_id) as (
        select id, root_submission_id from ${submissions} where equipment_id = ${equipmentId}
        union all
        select child.id, parent.root_id from equipment_forms parent
        join ${submissions} child on child.root_submission_id = parent.root_id
        where child.parent_submission_id = parent.id and child.equipment_id is null
      )
      select form.id from equipment_forms
      cross join ${submissions} form on form.id = equipment_forms.id
      join ${submissions} root on root.id = equipment_forms.root_id
      where form.template_id = ${templateId} and form.status in ('submitted', 'signed')
        and root.id != ${rootSubmissionId} and root.status != 'archived' and root.superseded_by_id is null
        and (${parentFieldId} is null or form.data ->> 'parentFieldId' = ${parentFieldId})
      order by form.signed_at desc limit 1)`,
  );
  return form?.signedAt ? { answers: form.answers, signedAt: form.signedAt } : null;
}

async function listOpenActions(
  db: Executor,
  { equipmentId, templateId, parentFieldId }: CheckedEquipment,
): Promise<ActionItem[]> {
  const openActions = await listRecords(
    db,
    'actions',
    and(
      IS_OPEN_ACTION,
      eq(actions.equipmentId, equipmentId),
      sql`data ->> '$.sourceAnswer.templateId' = ${templateId}`,
    ),
  );
  if (parentFieldId === null) {
    return openActions;
  }
  const sourceIds = openActions.flatMap(action => action.sourceSubmissionId ?? []);
  const sources = await listRecordsById(db, 'submissions', sourceIds);
  return openActions.filter(action =>
    sources.some(
      source => source.id === action.sourceSubmissionId && source.parentFieldId === parentFieldId,
    ),
  );
}

export async function readPreviousChecks(
  db: Executor,
  checkedEquipment: CheckedEquipment,
): Promise<PreviousChecks> {
  return {
    lastForm: await findLastForm(db, checkedEquipment),
    openActions: await listOpenActions(db, checkedEquipment),
  };
}
