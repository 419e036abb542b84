import { ChangeRejection } from '@rondel/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/components/overlay/OverlayContext';
import { logError } from '@/utils/logError';

/** Returns a function that tells the user why a write failed. */
export function useWriteErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  return useCallback(
    error => {
      logError(error);
      const message =
        error instanceof ChangeRejection
          ? t(`common.rejections.${error.code}`)
          : t('common.saveFailed');
      showToast({ tone: 'danger', message });
    },
    [showToast, t],
  );
}

/** A mutation whose failure is always shown to the user. */
export function useLocalMutation<Result, Input = void>(
  write: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useMutation<Result, Error, Input>({
    mutationFn: input => write(input),
    onError: useWriteErrorToast(),
  });
}
