import type { UseQueryResult } from '@tanstack/react-query';
import { useId, useMemo } from 'react';
import {
  buildFormDetails,
  type FormDetails,
  readFormDetails,
} from '@/database/queries/formDetails';
import { type PreviousChecks, readPreviousChecks } from '@/database/queries/previousChecks';
import { findFormEquipmentId } from '@/utils/findFormEquipmentId';
import { useLocalQuery } from './useLocalQuery';
import { useRemoteSubmission } from './useRemoteSubmission';

interface FormDetailsResult {
  /** Null while `query` is loading, has failed or has found nothing. */
  details: FormDetails | null;
  isRemote: boolean;
  query: UseQueryResult<unknown>;
}

export function getFormDetailsKey(submissionId: string): unknown[] {
  return ['formDetails', submissionId];
}

/** Reads the form from the phone, or else from the server. */
export function useFormDetails(submissionId: string): FormDetailsResult {
  const localQuery = useLocalQuery({
    // Each mount has its own cache entry, so a reopened form never shows outdated answers.
    key: [...getFormDetailsKey(submissionId), useId()],
    read: db => readFormDetails(db, submissionId),
    // The entry expires while another screen covers this one, which must not unmount the form.
    keepsPreviousData: true,
  });
  const isRemote = localQuery.data === null;
  const remoteQuery = useRemoteSubmission(submissionId, isRemote);
  const remoteDetails = useMemo(
    () => buildFormDetails(remoteQuery.data ?? {}, submissionId),
    [remoteQuery.data, submissionId],
  );
  return isRemote
    ? { details: remoteDetails, isRemote, query: remoteQuery }
    : { details: localQuery.data ?? null, isRemote, query: localQuery };
}

/** Null unless the form is editable and it, or a form that contains it, names equipment. */
export function usePreviousChecks({
  submission,
  ancestors,
  isEditable,
}: FormDetails): PreviousChecks | null {
  const equipmentId = findFormEquipmentId(submission, ancestors);
  const checkedEquipment =
    isEditable && equipmentId
      ? {
          equipmentId,
          templateId: submission.templateId,
          rootSubmissionId: submission.rootSubmissionId,
          parentFieldId: submission.equipmentId === null ? submission.parentFieldId : null,
        }
      : null;
  return (
    useLocalQuery({
      key: ['previousChecks', checkedEquipment],
      read: async db => checkedEquipment && readPreviousChecks(db, checkedEquipment),
    }).data ?? null
  );
}
