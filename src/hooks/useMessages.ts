import { countMessages, type MessageCounts } from '@/database/queries/messages';
import { useLocalQuery } from './useLocalQuery';

const NO_MESSAGES: MessageCounts = { totalCount: 0, countsByFieldId: {} };

export function useMessageCounts(submissionId: string): MessageCounts {
  return (
    useLocalQuery({
      key: ['messageCounts', submissionId],
      read: db => countMessages(db, submissionId),
    }).data ?? NO_MESSAGES
  );
}
