import { Injectable } from '@nestjs/common';
import type { ProjectChangeInput } from '@rondel/domain';
import type { TenantActor } from '../auth/access.js';
import { ChangeService } from '../changes/change.service.js';
import { Database } from '../database/database.js';
import type { Page } from '../http/pagination.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { readOpenWork, readOpenWorkPage } from './open-work-queries.js';
import type {
  OpenWorkItem,
  OpenWorkQuery,
  Reassignment,
  ReassignmentResult,
} from './open-work.schemas.js';

function buildAssigneeChange(
  projectId: string,
  { id: entityId, type, dueAt }: OpenWorkItem,
  assigneeId: string,
): ProjectChangeInput {
  return type === 'submission'
    ? { type: 'submission.assign', projectId, entityId, payload: { assigneeId, dueAt } }
    : { type: 'action.update', projectId, entityId, payload: { assigneeId } };
}

@Injectable()
export class OpenWorkService {
  constructor(
    private readonly database: Database,
    private readonly streams: StreamWriter,
    private readonly changeService: ChangeService,
  ) {}

  listOpenWork(
    orgId: string,
    projectId: string,
    query: OpenWorkQuery,
  ): Promise<Page<OpenWorkItem>> {
    return readOpenWorkPage(this.database.db, orgId, projectId, query);
  }

  reassignWork(
    actor: TenantActor,
    projectId: string,
    { ids, assigneeId }: Reassignment,
  ): Promise<ReassignmentResult> {
    return this.streams.writeProject(actor.orgId, projectId, async stream => {
      const items = await readOpenWork(stream.db, actor.orgId, projectId, ids);
      await this.changeService.applyAtomically(
        stream,
        actor,
        items.map(item => buildAssigneeChange(projectId, item, assigneeId)),
      );
      return { reassignedCount: items.length };
    });
  }
}
