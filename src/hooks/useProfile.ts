import type { ProfileChange } from '@rondel/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import { useLocalMutation } from './useLocalMutation';
import { useSession } from './useSession';

export function useUpdateProfile(): UseMutationResult<void, Error, ProfileChange['payload']> {
  const { changes, user } = useSession();
  return useLocalMutation(payload =>
    changes.submitChanges([{ type: 'user.update', projectId: null, entityId: user.id, payload }]),
  );
}
