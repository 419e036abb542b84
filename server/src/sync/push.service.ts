import { Injectable } from '@nestjs/common';
import {
  applyProfileChange,
  type ChangeOutcome,
  correctClockSkew,
  type ProfileChange,
} from '@rondel/domain';
import { eq } from 'drizzle-orm';
import type { Caller } from '../auth/access.js';
import { users } from '../database/schema/organisations.js';
import { readRecord } from '../records/record-reader.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { buildOutcome, OutcomeLog } from './outcome-log.js';
import { type ProjectPushResult, ProjectPushService } from './project-push.service.js';
import type { PushRequest, PushResult } from './sync.schemas.js';

@Injectable()
export class PushService {
  constructor(
    private readonly streams: StreamWriter,
    private readonly projectPushes: ProjectPushService,
  ) {}

  async pushChanges(caller: Caller, request: PushRequest): Promise<PushResult> {
    const receivedAt = new Date().toISOString();
    const changes = request.changes
      .filter(change => 'type' in change)
      .map(change => correctClockSkew(change, request.sentAt, receivedAt));
    const projectChanges = changes.filter(change => change.type !== 'user.update');
    const profileChanges = changes.filter(change => change.type === 'user.update');

    const results: ProjectPushResult[] = [];
    for (const projectId of new Set(projectChanges.map(change => change.projectId))) {
      results.push(
        await this.projectPushes.pushChanges(
          caller,
          projectId,
          projectChanges.filter(change => change.projectId === projectId),
        ),
      );
    }
    const outcomes = results.flatMap(result => result.outcomes);
    if (profileChanges.length > 0) {
      outcomes.push(...(await this.pushProfileChanges(caller, profileChanges)));
    }

    const outcomesByClientId = new Map(outcomes.map(outcome => [outcome.clientId, outcome]));
    return {
      results: request.changes.map(
        ({ clientId }) =>
          outcomesByClientId.get(clientId) ?? buildOutcome(clientId, 'invalid_change'),
      ),
      records: {
        submissions: results.flatMap(result => result.submissions),
        actions: results.flatMap(result => result.actions),
      },
      serverTime: new Date().toISOString(),
    };
  }

  private pushProfileChanges(
    { orgId, userId }: Caller,
    changes: ProfileChange[],
  ): Promise<ChangeOutcome[]> {
    return this.streams.writeOrganisation(orgId, async stream => {
      const outcomeLog = await OutcomeLog.load(stream.db, changes);
      const newChanges = changes.filter(change => outcomeLog.claimChange(change));
      if (newChanges.length > 0) {
        const user = await readRecord(stream.db, 'users', userId);
        const { locale, pushEnabled } = newChanges.reduce(applyProfileChange, user);
        await stream.db.update(users).set({ locale, pushEnabled }).where(eq(users.id, userId));
        stream.publishRecord('users', { id: userId });
        const outcomes = newChanges.map(change => buildOutcome(change.clientId, null));
        outcomeLog.saveOutcomes(stream, outcomes);
      }
      return outcomeLog.listOutcomes(changes);
    });
  }
}
