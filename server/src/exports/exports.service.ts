import { Injectable, StreamableFile } from '@nestjs/common';
import contentDisposition from 'content-disposition';
import { and, type SQL } from 'drizzle-orm';
import { Readable } from 'node:stream';
import { Database } from '../database/database.js';
import { buildActionCondition, buildFormCondition } from '../supervision/filter-conditions.js';
import { createActionSheet } from './action-sheet.js';
import type { ActionExportQuery, ExportFormat, FormExportQuery } from './exports.schemas.js';
import { includeNestedForms } from './form-queries.js';
import { createCombinedSheet, createTemplateSheets } from './form-sheets.js';
import { writeCsv, writeCsvArchive } from './formats/csv.js';
import { writeXlsx, XLSX_CONTENT_TYPE } from './formats/xlsx.js';
import { EXPORT_LABELS } from './strings.js';

const CONTENT_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: XLSX_CONTENT_TYPE,
  zip: 'application/zip',
};

function createDownload(
  title: string,
  format: ExportFormat,
  chunks: AsyncIterable<string | Uint8Array>,
): StreamableFile {
  const date = new Date().toISOString().slice(0, 10);
  return new StreamableFile(Readable.from(chunks, { objectMode: false }), {
    type: CONTENT_TYPES[format],
    disposition: contentDisposition(`${title.toLowerCase()}-${date}.${format}`),
  });
}

/** Streams spreadsheets. `accessCondition` restricts the rows beyond the query's filters. */
@Injectable()
export class ExportsService {
  constructor(private readonly database: Database) {}

  async exportForms(
    orgId: string,
    { format, locale, ...filter }: FormExportQuery,
    accessCondition?: SQL,
  ): Promise<StreamableFile> {
    const { db } = this.database;
    const title = EXPORT_LABELS[locale].forms;
    const condition = and(buildFormCondition(orgId, filter), accessCondition);
    if (format === 'csv') {
      const sheet = await createCombinedSheet({ db, condition, locale }, !filter.templateId);
      return createDownload(title, format, writeCsv(sheet, locale));
    }
    const sheets = await createTemplateSheets({
      db,
      condition: includeNestedForms(orgId, condition),
      locale,
    });
    return createDownload(
      title,
      format,
      format === 'xlsx' ? writeXlsx(sheets) : writeCsvArchive(sheets, locale),
    );
  }

  async exportActions(
    orgId: string,
    { format, locale, ...filter }: ActionExportQuery,
    accessCondition?: SQL,
  ): Promise<StreamableFile> {
    const condition = and(buildActionCondition(orgId, filter), accessCondition);
    const sheet = await createActionSheet(this.database.db, condition, locale);
    return createDownload(
      sheet.name,
      format,
      format === 'xlsx' ? writeXlsx([sheet]) : writeCsv(sheet, locale),
    );
  }
}
