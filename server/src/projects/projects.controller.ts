import { Body, Controller, Get, HttpStatus, Param, Post, Put, Query } from '@nestjs/common';
import type { Project, Submission } from '@rondel/domain';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import type { Page } from '../http/pagination.js';
import { type IdParams, idParamsSchema } from '../http/primitives.js';
import { Returns } from '../http/responses.js';
import { projectSchema } from '../records/project.schemas.js';
import { submissionSchema } from '../records/submission.schemas.js';
import {
  type FormAssignment,
  formAssignmentSchema,
  type ProjectDetail,
  projectDetailSchema,
  type ProjectInput,
  projectInputSchema,
  type ProjectListItem,
  projectPageSchema,
  type ProjectQuery,
  projectQuerySchema,
} from './projects.schemas.js';
import { ProjectsService } from './projects.service.js';

@Controller('admin/projects')
@Access('admin')
export class ProjectsController {
  constructor(private readonly projects: ProjectsService) {}

  @Get()
  @Returns(projectPageSchema)
  listProjects(
    @CurrentCaller() caller: Caller,
    @Query({ schema: projectQuerySchema }) query: ProjectQuery,
  ): Promise<Page<ProjectListItem>> {
    return this.projects.listProjects(caller.orgId, query);
  }

  @Get(':id')
  @Returns(projectDetailSchema)
  getProject(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<ProjectDetail> {
    return this.projects.getProject(caller.orgId, id);
  }

  @Post()
  @Returns(projectSchema, HttpStatus.CREATED)
  createProject(
    @CurrentCaller() caller: Caller,
    @Body({ schema: projectInputSchema }) body: ProjectInput,
  ): Promise<Project> {
    return this.projects.createProject(caller, body);
  }

  @Put(':id')
  @Returns(projectSchema)
  updateProject(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: projectInputSchema }) body: ProjectInput,
  ): Promise<Project> {
    return this.projects.updateProject(caller, id, body);
  }

  @Post(':id/forms')
  @Returns(submissionSchema, HttpStatus.CREATED)
  assignForm(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: formAssignmentSchema }) body: FormAssignment,
  ): Promise<Submission> {
    return this.projects.assignForm(caller, id, body);
  }
}
