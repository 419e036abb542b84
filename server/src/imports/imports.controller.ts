import {
  Body,
  Controller,
  Get,
  HttpStatus,
  Post,
  Query,
  Req,
  StreamableFile,
} from '@nestjs/common';
import { MAX_IMPORT_MEGABYTES } from '@rondel/domain';
import type { FastifyRequest } from 'fastify';
import { Access, type Caller, CurrentCaller } from '../auth/access.js';
import { XLSX_CONTENT_TYPE } from '../exports/formats/xlsx.js';
import { Returns, ReturnsFile } from '../http/responses.js';
import { AcceptsFile, readUploadedFile } from '../http/uploads.js';
import {
  type ImportOptions,
  importOptionsSchema,
  type ImportResult,
  importResultSchema,
  type ReviewedImport,
  reviewedImportSchema,
  type SampleQuery,
  sampleQuerySchema,
  type SavedImport,
  savedImportSchema,
} from './imports.schemas.js';
import { ImportsService } from './imports.service.js';
import { buildSampleWorkbook } from './sample-workbook.js';

const MAX_UPLOAD_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

@Controller('admin/templates/import')
@Access('admin')
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  /** Saves nothing: the result goes to `saveImportedTemplates` after review. */
  @Post()
  @AcceptsFile()
  @Returns(importResultSchema)
  async importTemplates(
    @Query({ schema: importOptionsSchema }) options: ImportOptions,
    @Req() request: FastifyRequest,
  ): Promise<ImportResult> {
    return this.imports.parseFile({
      ...(await readUploadedFile(request, MAX_UPLOAD_BYTES)),
      options,
    });
  }

  @Post('drafts')
  @Returns(savedImportSchema, HttpStatus.CREATED)
  saveImportedTemplates(
    @CurrentCaller() caller: Caller,
    @Body({ schema: reviewedImportSchema }) body: ReviewedImport,
  ): Promise<SavedImport> {
    return this.imports.saveTemplates(caller, body);
  }

  @Get('sample')
  @ReturnsFile(XLSX_CONTENT_TYPE)
  async downloadSampleWorkbook(
    @Query({ schema: sampleQuerySchema }) { locale }: SampleQuery,
  ): Promise<StreamableFile> {
    return new StreamableFile(await buildSampleWorkbook(locale), { type: XLSX_CONTENT_TYPE });
  }
}
