import { Injectable, StreamableFile } from '@nestjs/common';
import { formatReference, listAnswerMediaIds, type Locale } from '@rondel/domain';
import contentDisposition from 'content-disposition';
import { and, eq, inArray } from 'drizzle-orm';
import type { DashboardQuery } from '../dashboard/dashboard.schemas.js';
import { Database, type Executor, READ_ONLY_SNAPSHOT } from '../database/database.js';
import { media } from '../database/schema/media.js';
import { MediaService } from '../media/media.service.js';
import { readAvailableContent } from '../media/read-available-content.js';
import type { ReportData, ReportImages } from './report-data.js';
import {
  readBranding,
  readDashboardReportData,
  readFormReportData,
  readProjectReportData,
} from './report-queries.js';
import { ReportRenderer } from './report-renderer.js';

/** Bounds the originals held in memory, and leaves one of libuv's four threads to other requests. */
const IMAGE_BATCH_SIZE = 3;

function listMediaIds(data: ReportData): string[] {
  if (data.kind !== 'form') {
    return [];
  }
  return [
    ...data.detail.submissions.flatMap(submission => listAnswerMediaIds(submission.answers)),
    ...data.detail.signatures.map(signature => signature.mediaId),
    ...data.detail.messages.flatMap(message => message.photo?.mediaId ?? []),
  ];
}

/** Each method returns a PDF download, and throws `not_found` outside the organisation. */
@Injectable()
export class ReportsService {
  constructor(
    private readonly database: Database,
    private readonly mediaService: MediaService,
    private readonly renderer: ReportRenderer,
  ) {}

  createFormReport(orgId: string, submissionId: string, locale: Locale): Promise<StreamableFile> {
    return this.createReport(orgId, locale, `form-${formatReference(submissionId)}.pdf`, db =>
      readFormReportData(db, orgId, submissionId),
    );
  }

  createProjectReport(orgId: string, projectId: string, locale: Locale): Promise<StreamableFile> {
    return this.createReport(orgId, locale, `project-${projectId}.pdf`, db =>
      readProjectReportData(db, orgId, projectId),
    );
  }

  createDashboardReport(
    orgId: string,
    query: DashboardQuery,
    locale: Locale,
  ): Promise<StreamableFile> {
    return this.createReport(orgId, locale, 'dashboard.pdf', db =>
      readDashboardReportData(db, orgId, query),
    );
  }

  private async createReport(
    orgId: string,
    locale: Locale,
    fileName: string,
    readData: (db: Executor) => Promise<ReportData>,
  ): Promise<StreamableFile> {
    const generatedAt = new Date().toISOString();
    const data = await this.database.runTransaction(readData, READ_ONLY_SNAPSHOT);
    const branding = await readBranding(this.database.db, orgId);
    const images = await this.loadImages(
      orgId,
      listMediaIds(data).concat(branding.logoMediaId ?? []),
    );
    const pdf = await this.renderer.renderPdf({ data, branding, images, locale, generatedAt });
    return new StreamableFile(pdf, {
      type: 'application/pdf',
      disposition: contentDisposition(fileName),
    });
  }

  private async loadImages(orgId: string, mediaIds: string[]): Promise<ReportImages> {
    const rows = await this.database.db
      .select()
      .from(media)
      .where(and(eq(media.orgId, orgId), inArray(media.id, [...new Set(mediaIds)])));
    const images: ReportImages = new Map();
    for (let offset = 0; offset < rows.length; offset += IMAGE_BATCH_SIZE) {
      const batch = rows.slice(offset, offset + IMAGE_BATCH_SIZE);
      const tasks = batch.map(async row => ({
        content: await readAvailableContent(this.mediaService, row),
        sha256: row.sha256,
      }));
      const batchImages = await this.renderer.prepareImages(await Promise.all(tasks));
      batch.forEach((row, index) => images.set(row.id, batchImages[index] ?? null));
    }
    return images;
  }
}
