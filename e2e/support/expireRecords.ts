import { queryServerDatabase } from './environment';

/** Moves the project's records out of the window that phones keep. */
export async function expireRecords(projectId: string) {
  await queryServerDatabase(
    "update submissions set updated_at = now() - interval '1 year' where project_id = $1",
    [projectId],
  );
  await queryServerDatabase(
    "update sync_entries set written_at = now() - interval '1 year' where stream_id = $1",
    [projectId],
  );
}
