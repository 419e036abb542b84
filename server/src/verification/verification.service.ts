import { Injectable } from '@nestjs/common';
import { and, eq, inArray, min, or, type SQL } from 'drizzle-orm';
import { Database, READ_ONLY_SNAPSHOT } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { auditEvents, streams } from '../database/schema/streams.js';
import { submissions } from '../database/schema/submissions.js';
import { MediaService } from '../media/media.service.js';
import { readAvailableContent } from '../media/read-available-content.js';
import { findMissingForm, verifyChain } from './chain-verification.js';
import { verifyForms } from './form-verification.js';
import type { VerificationContext } from './verification-context.js';
import type { Verification } from './verification.schemas.js';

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
    const selectFormIds = async (condition: SQL | undefined): Promise<string[]> => {
      const rows = await this.database.db
        .select({ id: submissions.id })
        .from(submissions)
        .where(and(eq(submissions.projectId, projectId), condition));
      return rows.map(row => row.id);
    };
    // Also follows parent ids, so that altering a nested form's root id does not hide it.
    const childIds = await selectFormIds(eq(submissions.parentSubmissionId, rootId));
    const treeIds = await selectFormIds(
      or(
        eq(submissions.rootSubmissionId, rootId),
        inArray(submissions.parentSubmissionId, [rootId, ...childIds]),
      ),
    );
    return this.runVerification(
      orgId,
      projectId,
      firstSequence ?? 1,
      inArray(submissions.id, treeIds),
    );
  }

  verifyProject(orgId: string, projectId: string): Promise<Verification> {
    return this.runVerification(orgId, projectId, 1);
  }

  private runVerification(
    orgId: string,
    projectId: string,
    firstSequence: number,
    formCondition?: SQL,
  ): Promise<Verification> {
    return this.database.runTransaction(async db => {
      // Reading one batch's files can outlast the timeout, and this transaction locks no row.
      await db.execute('set local idle_in_transaction_session_timeout = 0');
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
      const context: VerificationContext = {
        db,
        head,
        counts,
        readFile: row => readAvailableContent(this.mediaService, row),
      };
      const mismatch =
        (await verifyChain(context, firstSequence)) ??
        (await findMissingForm(context, firstSequence)) ??
        (await verifyForms(context, formCondition));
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
