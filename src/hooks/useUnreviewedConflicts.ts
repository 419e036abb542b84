import { useStore } from 'zustand';
import type { FormDetails } from '@/database/queries/formDetails';
import { reviewedConflictsStore } from '@/stores/reviewedConflictsStore';
import { useSession } from './useSession';

interface UnreviewedConflicts {
  /** True when an editable form has a conflict over one of the user's answers that they have not opened. */
  hasUnreviewedConflict: boolean;
  markConflictsReviewed: () => void;
}

export function useUnreviewedConflicts({
  mergeEvents,
  isEditable,
}: FormDetails): UnreviewedConflicts {
  const userId = useSession().user.id;
  const keys = mergeEvents
    .filter(event =>
      event.changes.some(change => [change.oldAuthorId, change.newAuthorId].includes(userId)),
    )
    .map(event => `${userId}:${event.id}`);
  const isEveryReviewed = useStore(reviewedConflictsStore, reviewed =>
    keys.every(key => reviewed[key]),
  );
  return {
    hasUnreviewedConflict: isEditable && !isEveryReviewed,
    markConflictsReviewed: () =>
      reviewedConflictsStore.setState(Object.fromEntries(keys.map(key => [key, true]))),
  };
}
