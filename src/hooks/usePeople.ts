import type { Organisation, Principal, User } from '@rondel/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { findOrganisation, listProjectMembers, readUserNames } from '@/database/queries/people';
import { findRecord } from '@/database/queries/records';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

export function useCurrentUser(): User {
  const { user } = useSession();
  return (
    useLocalQuery({ key: ['currentUser'], read: db => findRecord(db, 'users', user.id) }).data ??
    user
  );
}

/** The current user, as the domain's permission checks take them. */
export function usePrincipal(): Principal {
  const { id, role } = useCurrentUser();
  return { userId: id, role };
}

/** Null until the first sync. */
export function useOrganisation(): Organisation | null {
  return useLocalQuery({ key: ['organisation'], read: findOrganisation }).data ?? null;
}

export function useProjectMembers(projectId: string): User[] {
  return (
    useLocalQuery({
      key: ['projectMembers', projectId],
      read: db => listProjectMembers(db, projectId),
    }).data ?? []
  );
}

/** Returns a function that names a user. A null id is an API key or a schedule. */
export function useUserNames(): (userId: string | null) => string {
  const { t } = useTranslation();
  const names = useLocalQuery({ key: ['userNames'], read: readUserNames }).data;
  return useCallback(
    userId => (userId === null ? t('common.automation') : (names?.[userId] ?? '')),
    [names, t],
  );
}
