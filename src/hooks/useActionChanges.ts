import {
  type ActionItem,
  type ChangeInput,
  type ChangePayloads,
  isValidTransition,
} from '@rondel/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import { generateId } from '@/utils/generateId';
import { useLocalMutation } from './useLocalMutation';
import { useSession } from './useSession';

type TransitionPayload = ChangePayloads['action.transition'];
type Transition = Pick<TransitionPayload, 'status'> &
  Partial<Pick<TransitionPayload, 'comment' | 'photo'>>;

function buildTransitionInput(
  { id, projectId, doneChangeId }: ActionItem,
  transition: Transition,
): ChangeInput {
  return {
    type: 'action.transition',
    projectId,
    entityId: id,
    payload: { comment: null, photo: null, doneChangeId, ...transition },
  };
}

/** Marking an action done before it was started also starts it. */
export function useTransitionAction(
  action: ActionItem,
): UseMutationResult<void, Error, Transition> {
  const { changes } = useSession();
  return useLocalMutation(transition => {
    const needsStart =
      transition.status === 'done' && isValidTransition(action.status, 'in_progress');
    const transitions: Transition[] = needsStart
      ? [{ status: 'in_progress' }, transition]
      : [transition];
    return changes.submitChanges(transitions.map(step => buildTransitionInput(action, step)));
  });
}

export function useUpdateAction({
  id,
  projectId,
}: ActionItem): UseMutationResult<void, Error, ChangePayloads['action.update']> {
  const { changes } = useSession();
  return useLocalMutation(payload =>
    changes.submitChanges([{ type: 'action.update', projectId, entityId: id, payload }]),
  );
}

/** The mutation's data is the new action's id. */
export function useCreateAction(
  projectId: string,
): UseMutationResult<string, Error, ChangePayloads['action.create']> {
  const { changes } = useSession();
  return useLocalMutation(async payload => {
    const entityId = generateId();
    await changes.submitChanges([{ type: 'action.create', projectId, entityId, payload }]);
    return entityId;
  });
}
