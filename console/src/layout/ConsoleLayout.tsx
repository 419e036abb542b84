import { AppShell, Burger, ScrollArea } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { User } from '@rondel/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { authSessionQuery } from '@console/auth/authSession';
import { SignInPage } from '@console/auth/SignInPage';
import { QueryView } from '@console/components/QueryView';
import { AccountMenu } from './AccountMenu';
import { Sidebar } from './Sidebar';

function SignedInLayout({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, menu] = useDisclosure();
  return (
    <AppShell
      header={{ height: { base: 52, sm: 0 } }}
      navbar={{ width: 232, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 16, sm: 24 }}
    >
      <AppShell.Header hiddenFrom="sm" p={8}>
        <Burger
          opened={isMenuOpen}
          onClick={menu.toggle}
          aria-label={t('common.navigation.menu')}
        />
      </AppShell.Header>
      <AppShell.Navbar aria-label={t('common.navigation.menu')} p={12}>
        <AppShell.Section grow component={ScrollArea}>
          <Sidebar onNavigate={menu.close} />
        </AppShell.Section>
        <AccountMenu user={user} />
      </AppShell.Navbar>
      <AppShell.Main>
        <Outlet />
      </AppShell.Main>
    </AppShell>
  );
}

/** Shows sign-in in place of any page, so that a deep link survives it. */
export function ConsoleLayout(): ReactNode {
  const query = useQuery(authSessionQuery);
  return (
    <QueryView query={query}>
      {authSession => (authSession ? <SignedInLayout user={authSession.user} /> : <SignInPage />)}
    </QueryView>
  );
}
