import { Injectable, Logger } from '@nestjs/common';
import type { ChangeOutcome, ProjectChange } from '@rondel/domain';
import type { Caller } from '../auth/access.js';
import { ChangeService, type StreamChanges } from '../changes/change.service.js';
import { Database } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { formatErrorForLog } from '../http/error-logging.js';
import { getProjectAccess } from '../projects/project-members.js';
import type { Stream, TransactionScope } from '../streams/stream.js';
import { StreamWriter } from '../streams/stream-writer.js';
import {
  type MergedRecords,
  NO_RECORDS,
  pickPushRecords,
  readMergedRecords,
} from './merged-records.js';
import { buildOutcome, OutcomeLog } from './outcome-log.js';
import { type ProjectPush, PushQueue } from './push-queue.js';

export type ProjectPushResult = MergedRecords & { outcomes: ChangeOutcome[] };

type GroupResults = Map<ProjectPush, ProjectPushResult>;

function claimNewChanges(
  outcomeLog: OutcomeLog,
  stream: Stream,
  pushes: ProjectPush[],
): StreamChanges {
  const changes = pushes
    .filter(push => push.projectId === stream.id)
    .flatMap(push => push.changes.map(change => ({ actor: push.actor, change })))
    .filter(({ change }) => outcomeLog.claimChange(change));
  return { stream, changes };
}

/** Applies a phone's changes to a project. Concurrent pushes share a transaction and its queries. */
@Injectable()
export class ProjectPushService {
  private readonly logger = new Logger(ProjectPushService.name);
  private readonly queue = new PushQueue((orgId, pushes) => this.applyGroup(orgId, pushes));

  constructor(
    private readonly database: Database,
    private readonly streams: StreamWriter,
    private readonly changeService: ChangeService,
  ) {}

  async pushChanges(
    caller: Caller,
    projectId: string,
    changes: ProjectChange[],
  ): Promise<ProjectPushResult> {
    const access = await getProjectAccess(this.database.db, caller, projectId);
    if (access === 'denied' || access === 'not_found') {
      const code = access === 'denied' ? 'no_access' : 'record_not_found';
      return {
        ...NO_RECORDS,
        outcomes: changes.map(change => buildOutcome(change.clientId, code)),
      };
    }
    const actor = { ...caller, hasLostAccess: access === 'upload_only' };
    const push = { orgId: caller.orgId, projectId, actor, changes };
    return (await this.queue.enqueuePush(push)) ?? this.applySinglePush(push);
  }

  /**
   * Leaves out a push whose project another transaction holds, and every push after an error. Those
   * run alone afterwards, so that a held lock or a failing push blocks no other.
   */
  private async applyGroup(orgId: string, pushes: ProjectPush[]): Promise<GroupResults> {
    const projectIds = pushes.map(push => push.projectId);
    try {
      return await this.streams.writeProjectsSkippingLocked(orgId, projectIds, (scope, streams) => {
        const lockedIds = new Set(streams.map(stream => stream.id));
        const lockedPushes = pushes.filter(push => lockedIds.has(push.projectId));
        return this.applyPushes(scope, streams, lockedPushes);
      });
    } catch (error) {
      this.logger.warn(
        `Group commit failed: pushCount=${pushes.length}, ${formatErrorForLog(error)}`,
      );
      return new Map();
    }
  }

  private async applySinglePush(push: ProjectPush): Promise<ProjectPushResult> {
    const results = await this.streams.writeProject(push.orgId, push.projectId, stream =>
      this.applyPushes(stream, [stream], [push]),
    );
    return requireRow([...results.values()]);
  }

  private async applyPushes(
    scope: TransactionScope,
    streams: Stream[],
    pushes: ProjectPush[],
  ): Promise<GroupResults> {
    const changes = pushes.flatMap(push => push.changes);
    const outcomeLog = await OutcomeLog.load(scope.db, changes);
    const inputs = streams.map(stream => claimNewChanges(outcomeLog, stream, pushes));
    const batches = await this.changeService.applyBatches(scope, inputs);
    batches.forEach(({ stream, outcomes }) => outcomeLog.saveOutcomes(stream, outcomes));

    const writtenRecords = batches.map(batch => batch.records);
    const records = await readMergedRecords(scope.db, changes, writtenRecords);
    return new Map(
      pushes.map(push => [
        push,
        { ...pickPushRecords(records, push), outcomes: outcomeLog.listOutcomes(push.changes) },
      ]),
    );
  }
}
