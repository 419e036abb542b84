import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { getProblem } from '@/services/api/apiErrors';
import { type AuthService, getAuthService } from '@/services/auth/AuthService';
import type { AuthState } from '@/stores/authStore';
import { useAdapters } from './useAdapters';
import { useForegroundListener } from './useForegroundListener';
import { useLocalMutation } from './useLocalMutation';

const SIGN_IN_PROBLEM_CODES = [
  'invalid_request',
  'invalid_code',
  'too_many_attempts',
  'rate_limited',
  'plan_lapsed',
  'user_removed',
] as const;

export type SignInFailure =
  (typeof SIGN_IN_PROBLEM_CODES)[number] | 'unreachable' | 'storage_failed';

export function getSignInFailure(error: Error): SignInFailure {
  const problemCode = SIGN_IN_PROBLEM_CODES.find(code => code === getProblem(error)?.code);
  return problemCode ?? (isAxiosError(error) ? 'unreachable' : 'storage_failed');
}

function useAuthService(): AuthService {
  return getAuthService(useAdapters());
}

/** For the root component: it also restores the cached auth session and checks its age. */
export function useAuthState(): { authState: AuthState; retryStart: () => void } {
  const authService = useAuthService();
  useForegroundListener(
    useCallback(isForeground => isForeground && authService.restoreSession(), [authService]),
  );
  return { authState: useStore(authService.store), retryStart: () => authService.restoreSession() };
}

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const authService = useAuthService();
  return useMutation({ mutationFn: email => authService.requestCode(email) });
}

export function useSignIn(): UseMutationResult<void, Error, { email: string; code: string }> {
  const authService = useAuthService();
  return useMutation({ mutationFn: ({ email, code }) => authService.signIn(email, code) });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const authService = useAuthService();
  return useLocalMutation(() => authService.signOut());
}
