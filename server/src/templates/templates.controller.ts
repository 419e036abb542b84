import { Body, Controller, Get, HttpStatus, Param, Post, Put, Query } from '@nestjs/common';
import type { TemplateContent, TemplateVersion } from '@rondel/domain';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import { type IdParams, idParamsSchema } from '../http/primitives.js';
import { Returns } from '../http/responses.js';
import { templateContentSchema, templateVersionSchema } from '../records/template.schemas.js';
import { TemplatesRepository } from './templates.repository.js';
import {
  type DraftUpdate,
  draftUpdateSchema,
  type Duplication,
  duplicationSchema,
  type NestableTemplateList,
  nestableTemplateListSchema,
  type Publication,
  publicationSchema,
  type Template,
  type TemplatePage,
  templatePageSchema,
  type TemplateQuery,
  templateQuerySchema,
  templateSchema,
  type VersionList,
  versionListSchema,
  type VersionParams,
  versionParamsSchema,
} from './templates.schemas.js';
import { TemplatesService } from './templates.service.js';

@Controller('admin/templates')
@Access('admin')
export class TemplatesController {
  constructor(
    private readonly templates: TemplatesService,
    private readonly repository: TemplatesRepository,
  ) {}

  @Get()
  @Returns(templatePageSchema)
  listTemplates(
    @CurrentCaller() caller: Caller,
    @Query({ schema: templateQuerySchema }) query: TemplateQuery,
  ): Promise<TemplatePage> {
    return this.repository.listTemplates(caller.orgId, query);
  }

  @Get('nestable')
  @Returns(nestableTemplateListSchema)
  listNestableTemplates(@CurrentCaller() caller: Caller): Promise<NestableTemplateList> {
    return this.repository.listNestableTemplates(caller.orgId);
  }

  @Get(':id')
  @Returns(templateSchema)
  getTemplate(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<Template> {
    return this.repository.getTemplate(caller.orgId, id);
  }

  @Get(':id/versions')
  @Returns(versionListSchema)
  listTemplateVersions(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<VersionList> {
    return this.repository.listVersions(caller.orgId, id);
  }

  @Get(':id/versions/:version')
  @Returns(templateVersionSchema)
  getTemplateVersion(
    @CurrentCaller() caller: Caller,
    @Param({ schema: versionParamsSchema }) params: VersionParams,
  ): Promise<TemplateVersion> {
    return this.repository.getVersion(caller.orgId, params);
  }

  @Post()
  @Returns(templateSchema, HttpStatus.CREATED)
  createTemplate(
    @CurrentCaller() caller: Caller,
    @Body({ schema: templateContentSchema }) body: TemplateContent,
  ): Promise<Template> {
    return this.templates.createTemplate(caller, body);
  }

  @Put(':id')
  @Returns(templateSchema)
  saveTemplateDraft(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: draftUpdateSchema }) body: DraftUpdate,
  ): Promise<Template> {
    return this.templates.saveDraft(caller, id, body);
  }

  @Post(':id/publish')
  @Returns(templateSchema)
  publishTemplate(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: publicationSchema }) body: Publication,
  ): Promise<Template> {
    return this.templates.publishTemplate(caller, id, body);
  }

  @Post(':id/duplicate')
  @Returns(templateSchema, HttpStatus.CREATED)
  duplicateTemplate(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: duplicationSchema }) { name }: Duplication,
  ): Promise<Template> {
    return this.templates.duplicateTemplate(caller, id, name);
  }

  @Post(':id/retire')
  @Returns(templateSchema)
  retireTemplate(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<Template> {
    return this.templates.setRetired(caller, id, true);
  }

  @Post(':id/restore')
  @Returns(templateSchema)
  restoreTemplate(
    @CurrentCaller() caller: Caller,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<Template> {
    return this.templates.setRetired(caller, id, false);
  }
}
