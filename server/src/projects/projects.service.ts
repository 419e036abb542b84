import { Injectable } from '@nestjs/common';
import type { Project, Submission } from '@rondel/domain';
import { randomUUID } from 'node:crypto';
import type { TenantActor } from '../auth/access.js';
import { ChangeService } from '../changes/change.service.js';
import { Database } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import type { Page } from '../http/pagination.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { buildFormCreation } from './form-assignment.js';
import { countOrphanedWork } from './open-work-queries.js';
import { readMembers, readProject, readProjectPage } from './project-queries.js';
import { insertProject, updateProject } from './project-writes.js';
import type {
  FormAssignment,
  ProjectDetail,
  ProjectInput,
  ProjectListItem,
  ProjectQuery,
} from './projects.schemas.js';

@Injectable()
export class ProjectsService {
  constructor(
    private readonly database: Database,
    private readonly streams: StreamWriter,
    private readonly changeService: ChangeService,
  ) {}

  listProjects(orgId: string, query: ProjectQuery): Promise<Page<ProjectListItem>> {
    return readProjectPage(this.database.db, orgId, query);
  }

  async getProject(orgId: string, projectId: string): Promise<ProjectDetail> {
    const { db } = this.database;
    return {
      project: await readProject(db, orgId, projectId),
      members: await readMembers(db, projectId),
      orphanedWorkCount: await countOrphanedWork(db, orgId, projectId),
    };
  }

  createProject(actor: TenantActor, input: ProjectInput): Promise<Project> {
    return this.streams.writeOrganisation(actor.orgId, (stream, lockProject) =>
      insertProject(stream, lockProject, actor, input),
    );
  }

  updateProject(actor: TenantActor, projectId: string, input: ProjectInput): Promise<Project> {
    return this.streams.writeOrganisation(actor.orgId, async (_stream, lockProject) =>
      updateProject(await lockProject(projectId), actor, input),
    );
  }

  assignForm(
    actor: TenantActor,
    projectId: string,
    assignment: FormAssignment,
  ): Promise<Submission> {
    return this.streams.writeProject(actor.orgId, projectId, async stream => {
      const creation = await buildFormCreation(stream, randomUUID(), assignment);
      const records = await this.changeService.applyAtomically(stream, actor, [creation]);
      return requireRow(records.submissions);
    });
  }
}
