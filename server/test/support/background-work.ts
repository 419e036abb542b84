import { vi } from 'vitest';
import type { TestServer } from './test-server.js';

const BACKGROUND_WORK_QUERY = `
  select 1 from graphile_worker.jobs where run_at <= now()
  union all select 1 from webhook_deliveries where status = 'pending'`;

/** Resolves once no job is due and no webhook delivery is pending. */
export async function waitForBackgroundWork({ db }: TestServer) {
  await vi.waitUntil(async () => (await db.execute(BACKGROUND_WORK_QUERY)).rowCount === 0, {
    timeout: 20_000,
  });
}
