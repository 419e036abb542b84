import type { FormDetails } from '@/database/queries/formDetails';
import {
  countUnreviewedConflicts,
  insertReviewedConflicts,
} from '@/database/queries/reviewedConflicts';
import { useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

interface UnreviewedConflicts {
  /** True when an editable form has a conflict over one of the user's answers that they have not opened. */
  hasUnreviewedConflict: boolean;
  isLoading: boolean;
  markConflictsReviewed: () => void;
}

export function useUnreviewedConflicts({
  mergeEvents,
  isEditable,
}: FormDetails): UnreviewedConflicts {
  const { user, database } = useSession();
  const eventIds = mergeEvents
    .filter(event =>
      event.changes.some(change => [change.oldAuthorId, change.newAuthorId].includes(user.id)),
    )
    .map(event => event.id);
  const { data: unreviewedCount = 0, isLoading } = useLocalQuery({
    key: ['unreviewedConflictCount', eventIds],
    read: db => countUnreviewedConflicts(db, eventIds),
    isEnabled: eventIds.length > 0,
  });
  const markReviewed = useLocalMutation(() =>
    database.runWrite(db => insertReviewedConflicts(db, eventIds)),
  );
  return {
    hasUnreviewedConflict: isEditable && unreviewedCount > 0,
    isLoading,
    markConflictsReviewed: () => markReviewed.mutate(),
  };
}
