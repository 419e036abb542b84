import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { OverlayProvider } from '@/components/overlay/OverlayProvider';
import { createQueryClient } from '@/hooks/queryClient';
import { useForegroundListener } from '@/hooks/useForegroundListener';
import { LOCAL_QUERY_KEY } from '@/hooks/useLocalQuery';
import { useCurrentUser, useOrganisation } from '@/hooks/usePeople';
import { UserSessionContext } from '@/hooks/useSession';
import { i18n } from '@/i18n/i18n';
import type { UserSession } from '@/services/UserSession';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { logError } from '@/utils/logError';

/** Applies the user's language and the organisation's colour. */
function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { locale } = useCurrentUser();
  const organisation = useOrganisation();
  useEffect(() => {
    i18n.changeLanguage(locale).catch(logError);
  }, [locale]);
  return <ThemeProvider primaryColor={organisation?.primaryColor}>{children}</ThemeProvider>;
}

/** Each session has its own query cache and overlays, so nothing of one user remains for the next. */
export function SessionProvider({
  session,
  children,
}: {
  session: UserSession;
  children: ReactNode;
}): ReactNode {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      session.database.commits.subscribe(() =>
        queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] }),
      ),
    [session, queryClient],
  );

  useForegroundListener(
    useCallback(
      isForeground => {
        focusManager.setFocused(isForeground);
        session.scheduler.setForeground(isForeground);
      },
      [session],
    ),
  );

  return (
    <UserSessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <PreferencesProvider>
          <OverlayProvider>{children}</OverlayProvider>
        </PreferencesProvider>
      </QueryClientProvider>
    </UserSessionContext>
  );
}
