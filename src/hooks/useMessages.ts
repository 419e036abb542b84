import type { MessageContent, MessageTarget } from '@rondel/domain';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
  countMessages,
  listRejectedMessages,
  type MessageCounts,
  readThreadRecords,
} from '@/database/queries/messages';
import { buildThread, type Thread } from '@/utils/buildThread';
import { useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { useRemoteSubmission } from './useRemoteSubmission';
import { useSession } from './useSession';

const NO_MESSAGES: MessageCounts = { totalCount: 0, countsByFieldId: {} };

export function useMessageCounts(submissionId: string): MessageCounts {
  return (
    useLocalQuery({
      key: ['messageCounts', submissionId],
      read: db => countMessages(db, submissionId),
    }).data ?? NO_MESSAGES
  );
}

/** The thread of a form that is not on the phone comes from the server, and is read-only. */
export function useThread(target: MessageTarget): {
  query: UseQueryResult<Thread | null>;
  isReadOnly: boolean;
} {
  const { user } = useSession();
  const localQuery = useLocalQuery({
    key: ['thread', target],
    read: async db => {
      const records = await readThreadRecords(db, target.targetId);
      return records && buildThread(records, target, await listRejectedMessages(db, user.id));
    },
  });
  const isRemote = target.targetType !== 'action' && localQuery.data === null;
  const remoteQuery = useRemoteSubmission(
    target.targetId,
    isRemote,
    records => records && buildThread(records, target, []),
  );
  return { query: isRemote ? remoteQuery : localQuery, isReadOnly: isRemote };
}

/** `onSaved` runs even when the user has left the screen, unlike a callback passed to `mutate`. */
export function useSendMessage(
  projectId: string,
  onSaved: () => void,
): UseMutationResult<void, Error, MessageContent> {
  const { changes } = useSession();
  return useLocalMutation(async payload => {
    await changes.submitChanges([
      { type: 'message.create', projectId, entityId: payload.targetId, payload },
    ]);
    onSaved();
  });
}
