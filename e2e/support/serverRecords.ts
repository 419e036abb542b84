import { queryServerDatabase } from './environment';

/** The project's forms in PostgreSQL, oldest first. */
export function listServerForms(projectId: string) {
  return queryServerDatabase(
    'select status, answers from submissions where project_id = $1 order by created_at',
    [projectId],
  );
}

/** The actions that the project's forms raised, each with its deadline counted from the signature. */
export function listServerActions(projectId: string) {
  return queryServerDatabase(
    `select title, users.display_name as "assigneeName",
       (extract(epoch from actions.due_at - submissions.signed_at) / 3600)::float as "hoursAfterSigning"
     from actions
     join submissions on submissions.id = actions.source_submission_id
     left join users on users.id = actions.assignee_id
     where actions.project_id = $1 order by actions.created_at`,
    [projectId],
  );
}
