import type { ActionItem } from '@rondel/domain';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { listRecordsById } from '@/database/queries/records';
import {
  buildSignatureInput,
  hasSubjectChanged,
  readSigningSubject,
  type SigningRequest,
  type SigningSubject,
} from '@/services/signing/signingSubject';
import { getFormDetailsKey } from './useFormDetails';
import { LOCAL_QUERY_KEY, useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

/** Reads the forms once for each mount, so that a sync cannot change what the user is signing. */
export function useSigningSubject(request: SigningRequest): UseQueryResult<SigningSubject | null> {
  const session = useSession();
  return useLocalQuery({
    key: ['signingSubject', useId()],
    read: db => readSigningSubject(db, session, request),
    isImmutable: true,
  });
}

/** `subject` must not change while the caller is mounted. */
export function useHasSubjectChanged(subject: SigningSubject): boolean {
  return (
    useLocalQuery({
      key: ['hasSubjectChanged', useId()],
      read: db => hasSubjectChanged(db, subject),
    }).data ?? false
  );
}

/** Returns a function that signs all the forms of a subject, or none. */
export function useSignatureWriter(): (subject: SigningSubject, mediaId: string) => Promise<void> {
  const { changes, deviceId } = useSession();
  const queryClient = useQueryClient();
  return async ({ mode, forms }, mediaId) => {
    await changes.submitChanges(
      forms.map(form => buildSignatureInput(mode, form, { mediaId, deviceId })),
    );
    // The covered form screen is refreshed now, so that it never reappears with its signed answers editable.
    const { id, parentSubmissionId } = forms[0]?.submission ?? {};
    const coveredFormId = mode === 'sign_items' ? parentSubmissionId : id;
    if (coveredFormId) {
      await queryClient.refetchQueries({
        queryKey: [LOCAL_QUERY_KEY, ...getFormDetailsKey(coveredFormId)],
      });
    }
  };
}

/** The stored actions of a signed `subject`, whose assignees the server may since have replaced. */
export function useCreatedActions({ plannedActions }: SigningSubject): ActionItem[] {
  const actionIds = plannedActions.map(({ id }) => id);
  return (
    useLocalQuery({
      key: ['createdActions', actionIds],
      read: db => listRecordsById(db, 'actions', actionIds),
    }).data ?? plannedActions
  );
}
