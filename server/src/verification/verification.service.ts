import { Injectable } from '@nestjs/common';
import { and, eq, min } from 'drizzle-orm';
import { Database, READ_ONLY_SNAPSHOT } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { auditEvents, streams } from '../database/schema/streams.js';
import { submissions } from '../database/schema/submissions.js';
import { MediaService } from '../media/media.service.js';
import { readAvailableContent } from '../media/read-available-content.js';
import { findMissingForm, verifyChain } from './chain-verification.js';
import { verifyForms } from './form-verification.js';
import type { VerificationContext } from './verification-context.js';
import type { Mismatch, Verification } from './verification.schemas.js';

@Injectable()
export class VerificationService {
  constructor(
    private readonly database: Database,
    private readonly mediaService: MediaService,
  ) {}

  /** Verifies every form in the tree of `submissionId`, and the chain since the tree was created. */
  async verifyForm(orgId: string, submissionId: string): Promise<Verification> {
    const { projectId, rootId, firstSequence } = requireRow(
      await this.database.db
        .select({
          projectId: submissions.projectId,
          rootId: submissions.rootSubmissionId,
          firstSequence: min(auditEvents.sequence),
        })
        .from(submissions)
        .leftJoin(auditEvents, eq(auditEvents.entityId, submissions.rootSubmissionId))
        .where(and(eq(submissions.id, submissionId), eq(submissions.orgId, orgId)))
        .groupBy(submissions.id),
    );
    return this.runVerification(
      orgId,
      projectId,
      async context =>
        (await verifyChain(context, firstSequence ?? 1)) ??
        (await verifyForms(context, eq(submissions.rootSubmissionId, rootId))),
    );
  }

  verifyProject(orgId: string, projectId: string): Promise<Verification> {
    return this.runVerification(
      orgId,
      projectId,
      async context =>
        (await verifyChain(context, 1)) ??
        (await findMissingForm(context)) ??
        (await verifyForms(context, eq(submissions.projectId, projectId))),
    );
  }

  private runVerification(
    orgId: string,
    projectId: string,
    findMismatch: (context: VerificationContext) => Promise<Mismatch | null>,
  ): Promise<Verification> {
    return this.database.runTransaction(async db => {
      const verifiedAt = new Date().toISOString();
      const head = requireRow(
        await db
          .select()
          .from(streams)
          .where(and(eq(streams.id, projectId), eq(streams.orgId, orgId))),
      );
      const counts = {
        formCount: 0,
        signatureCount: 0,
        mediaCount: 0,
        pendingMediaCount: 0,
        eventCount: 0,
      };
      const mismatch = await findMismatch({
        db,
        head,
        counts,
        readFile: row => readAvailableContent(this.mediaService, row),
      });
      return {
        ...counts,
        mismatch,
        headSequence: head.auditSequence,
        headHash: head.auditHash,
        verifiedAt,
      };
    }, READ_ONLY_SNAPSHOT);
  }
}
