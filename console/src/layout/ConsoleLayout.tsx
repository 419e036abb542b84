import { AppShell, Burger, Button, Group, ScrollArea } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { User } from '@rondel/domain';
import { useQuery } from '@tanstack/react-query';
import { lazy, type ReactNode, Suspense, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration } from 'react-router';
import { authSessionQuery } from '@console/auth/authSession';
import { QueryView } from '@console/components/QueryView';
import { AccountMenu } from './AccountMenu';
import { BrandLink } from './BrandLink';
import { Sidebar } from './Sidebar';
import classes from './Sidebar.module.css';

const SignInPage = lazy(async () => ({
  default: (await import('@console/auth/SignInPage')).SignInPage,
}));

function SignedInLayout({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, menu] = useDisclosure();
  const mainRef = useRef<HTMLElement>(null);
  return (
    <AppShell
      header={{ height: { base: 52, sm: 0 } }}
      navbar={{ width: { sm: 73, lg: 232 }, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 16, sm: 24 }}
    >
      <Button className={classes.skipLink} onClick={() => mainRef.current?.focus()}>
        {t('common.navigation.skipMenu')}
      </Button>
      <AppShell.Header hiddenFrom="sm">
        <Group justify="space-between" h="100%" pl={4} pr={12}>
          <BrandLink onNavigate={menu.close} />
          <Burger
            opened={isMenuOpen}
            onClick={menu.toggle}
            aria-label={t('common.navigation.menu')}
          />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar
        aria-label={t('common.navigation.menu')}
        p={12}
        visibleFrom={isMenuOpen ? undefined : 'sm'}
      >
        <AppShell.Section grow component={ScrollArea}>
          <Sidebar onNavigate={menu.close} />
        </AppShell.Section>
        <AccountMenu user={user} />
      </AppShell.Navbar>
      <AppShell.Main ref={mainRef} tabIndex={-1}>
        <Outlet />
        <ScrollRestoration getKey={location => location.pathname} />
      </AppShell.Main>
    </AppShell>
  );
}

/** Shows sign-in in place of any page, so that a deep link survives it. */
export function ConsoleLayout(): ReactNode {
  const query = useQuery(authSessionQuery);
  return (
    <QueryView query={query}>
      {authSession =>
        authSession ? (
          <SignedInLayout user={authSession.user} />
        ) : (
          <Suspense>
            <SignInPage />
          </Suspense>
        )
      }
    </QueryView>
  );
}
