import { Body, Controller, HttpStatus, Param, Post, Put } from '@nestjs/common';
import type { TemplateContent } from '@rondel/domain';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import { type IdParams, idParamsSchema } from '../http/primitives.js';
import { Returns } from '../http/responses.js';
import { templateContentSchema } from '../records/template.schemas.js';
import {
  type DraftUpdate,
  draftUpdateSchema,
  type Publication,
  publicationSchema,
  type Template,
  templateSchema,
} from './templates.schemas.js';
import { TemplatesService } from './templates.service.js';

@Controller('admin/templates')
@Access('admin')
export class TemplatesController {
  constructor(private readonly templates: TemplatesService) {}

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
}
