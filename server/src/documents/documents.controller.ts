import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Param,
  Patch,
  Post,
  Query,
  Req,
} from '@nestjs/common';
import { MAX_DOCUMENT_BYTES, type ProjectDocument } from '@rondel/domain';
import type { FastifyRequest } from 'fastify';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import type { Page } from '../http/pagination.js';
import {
  type ProjectParams,
  projectParamsSchema,
  type ProjectRecordParams,
  projectRecordParamsSchema,
} from '../http/primitives.js';
import { Returns, ReturnsNoContent } from '../http/responses.js';
import { AcceptsFile, readUploadedFile } from '../http/uploads.js';
import { projectDocumentSchema } from '../records/project.schemas.js';
import {
  type DocumentDetail,
  documentDetailSchema,
  type DocumentListItem,
  documentPageSchema,
  type DocumentQuery,
  documentQuerySchema,
  type DocumentTitle,
  documentTitleSchema,
} from './documents.schemas.js';
import { DocumentsService } from './documents.service.js';

@Controller('admin/projects/:projectId/documents')
@Access('admin')
export class DocumentsController {
  constructor(private readonly documents: DocumentsService) {}

  @Get()
  @Returns(documentPageSchema)
  listDocuments(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectParamsSchema }) { projectId }: ProjectParams,
    @Query({ schema: documentQuerySchema }) query: DocumentQuery,
  ): Promise<Page<DocumentListItem>> {
    return this.documents.listDocuments(caller.orgId, projectId, query);
  }

  @Get(':id')
  @Returns(documentDetailSchema)
  getDocument(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectRecordParamsSchema }) params: ProjectRecordParams,
  ): Promise<DocumentDetail> {
    return this.documents.getDocument(caller.orgId, params);
  }

  @Post()
  @AcceptsFile()
  @Returns(projectDocumentSchema, HttpStatus.CREATED)
  async createDocument(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectParamsSchema }) { projectId }: ProjectParams,
    @Query({ schema: documentTitleSchema }) { title }: DocumentTitle,
    @Req() request: FastifyRequest,
  ): Promise<ProjectDocument> {
    const upload = await readUploadedFile(request, MAX_DOCUMENT_BYTES);
    return this.documents.createDocument(caller, projectId, title, upload);
  }

  @Post(':id/revisions')
  @AcceptsFile()
  @Returns(projectDocumentSchema, HttpStatus.CREATED)
  async reviseDocument(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectRecordParamsSchema }) params: ProjectRecordParams,
    @Req() request: FastifyRequest,
  ): Promise<ProjectDocument> {
    const upload = await readUploadedFile(request, MAX_DOCUMENT_BYTES);
    return this.documents.reviseDocument(caller, params, upload);
  }

  @Patch(':id')
  @Returns(projectDocumentSchema)
  renameDocument(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectRecordParamsSchema }) params: ProjectRecordParams,
    @Body({ schema: documentTitleSchema }) { title }: DocumentTitle,
  ): Promise<ProjectDocument> {
    return this.documents.renameDocument(caller, params, title);
  }

  @Delete(':id')
  @ReturnsNoContent()
  deleteDocument(
    @CurrentCaller() caller: Caller,
    @Param({ schema: projectRecordParamsSchema }) params: ProjectRecordParams,
  ): Promise<void> {
    return this.documents.deleteDocument(caller, params);
  }
}
