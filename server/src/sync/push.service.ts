import { Injectable } from '@nestjs/common';
import {
  type ActionItem,
  applyProfileChange,
  type ChangeOutcome,
  correctClockSkew,
  type ProfileChange,
  type ProjectChange,
  type Submission,
} from '@rondel/domain';
import { eq } from 'drizzle-orm';
import type { Caller } from '../auth/access.js';
import { ChangeService } from '../changes/change.service.js';
import { Database } from '../database/database.js';
import { users } from '../database/schema/organisations.js';
import { getProjectAccess } from '../projects/project-members.js';
import { readRecord, readRecords } from '../records/record-reader.js';
import type { Stream } from '../streams/stream.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { applyChangesOnce, buildOutcome } from './idempotency.js';
import type { PushRequest, PushResult } from './sync.schemas.js';

interface MergedRecords {
  submissions: Submission[];
  actions: ActionItem[];
}

type PartialResult = MergedRecords & { outcomes: ChangeOutcome[] };

const NO_RECORDS: MergedRecords = { submissions: [], actions: [] };

/** Adds the stored records of the changes that wrote nothing: retries and rejections. */
async function addUnwrittenRecords(
  stream: Stream,
  changes: ProjectChange[],
  written: MergedRecords,
): Promise<MergedRecords> {
  const writtenIds = new Set([...written.submissions, ...written.actions].map(record => record.id));
  const ids = changes.map(change => change.entityId).filter(id => !writtenIds.has(id));
  if (ids.length === 0) {
    return written;
  }
  const isInProject = (record: Submission | ActionItem): boolean => record.projectId === stream.id;
  return {
    submissions: [
      ...written.submissions,
      ...(await readRecords(stream.db, 'submissions', ids)).filter(isInProject),
    ],
    actions: [
      ...written.actions,
      ...(await readRecords(stream.db, 'actions', ids)).filter(isInProject),
    ],
  };
}

@Injectable()
export class PushService {
  constructor(
    private readonly database: Database,
    private readonly streams: StreamWriter,
    private readonly changeService: ChangeService,
  ) {}

  async pushChanges(caller: Caller, request: PushRequest): Promise<PushResult> {
    const receivedAt = new Date().toISOString();
    const changes = request.changes
      .filter(change => 'type' in change)
      .map(change => correctClockSkew(change, request.sentAt, receivedAt));
    const projectChanges = changes.filter(change => change.type !== 'user.update');
    const profileChanges = changes.filter(change => change.type === 'user.update');

    const results: PartialResult[] = [];
    for (const projectId of new Set(projectChanges.map(change => change.projectId))) {
      results.push(
        await this.pushProjectChanges(
          caller,
          projectId,
          projectChanges.filter(change => change.projectId === projectId),
        ),
      );
    }
    if (profileChanges.length > 0) {
      results.push({
        ...NO_RECORDS,
        outcomes: await this.pushProfileChanges(caller, profileChanges),
      });
    }

    const outcomes = new Map(
      results.flatMap(result => result.outcomes).map(outcome => [outcome.clientId, outcome]),
    );
    return {
      results: request.changes.map(
        ({ clientId }) => outcomes.get(clientId) ?? buildOutcome(clientId, 'invalid_change'),
      ),
      records: {
        submissions: results.flatMap(result => result.submissions),
        actions: results.flatMap(result => result.actions),
      },
      serverTime: new Date().toISOString(),
    };
  }

  private async pushProjectChanges(
    caller: Caller,
    projectId: string,
    changes: ProjectChange[],
  ): Promise<PartialResult> {
    const access = await getProjectAccess(this.database.db, caller, projectId);
    if (access === 'denied' || access === 'not_found') {
      const code = access === 'denied' ? 'no_access' : 'record_not_found';
      return {
        ...NO_RECORDS,
        outcomes: changes.map(change => buildOutcome(change.clientId, code)),
      };
    }
    const actor = { ...caller, hasLostAccess: access === 'upload_only' };
    return this.streams.writeProject(caller.orgId, projectId, async stream => {
      let written = NO_RECORDS;
      const outcomes = await applyChangesOnce(stream, changes, async newChanges => {
        const batch = await this.changeService.applyBatch(stream, actor, newChanges);
        written = batch.records;
        return batch.outcomes;
      });
      const { submissions, actions } = actor.hasLostAccess
        ? NO_RECORDS
        : await addUnwrittenRecords(stream, changes, written);
      return { outcomes, submissions, actions };
    });
  }

  private pushProfileChanges(
    { orgId, userId }: Caller,
    changes: ProfileChange[],
  ): Promise<ChangeOutcome[]> {
    return this.streams.writeOrganisation(orgId, stream =>
      applyChangesOnce(stream, changes, async newChanges => {
        const user = await readRecord(stream.db, 'users', userId);
        const { locale, pushEnabled } = newChanges.reduce(applyProfileChange, user);
        await stream.db.update(users).set({ locale, pushEnabled }).where(eq(users.id, userId));
        stream.publishRecord('users', { id: userId });
        return newChanges.map(change => buildOutcome(change.clientId, null));
      }),
    );
  }
}
