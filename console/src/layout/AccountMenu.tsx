import { Avatar, Box, Group, Menu, Text, UnstyledButton } from '@mantine/core';
import { LOCALES, type User } from '@rondel/domain';
import { useMutation } from '@tanstack/react-query';
import { Check, ChevronsUpDown, LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '@console/auth/authSession';
import { changeLocale } from '@console/i18n/i18n';
import classes from './Sidebar.module.css';

export function AccountMenu({ user }: { user: User }): ReactNode {
  const { t, i18n } = useTranslation();
  const signOutMutation = useMutation({ mutationFn: signOut, meta: { keepsQueries: true } });
  return (
    <Menu position="top-start" width={208}>
      <Menu.Target>
        <UnstyledButton w="100%" p={8}>
          <Group gap={8} wrap="nowrap">
            <Avatar aria-hidden name={user.displayName} color="info" size={32} />
            <Box flex={1} miw={0} className={classes.label}>
              <Text size="sm" fw={600} truncate>
                {user.displayName}
              </Text>
              <Text size="xs" c="dimmed" truncate>
                {user.email}
              </Text>
            </Box>
            <ChevronsUpDown size={14} className={classes.label} />
          </Group>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{t('common.language')}</Menu.Label>
        {LOCALES.map(locale => (
          <Menu.Item
            key={locale}
            lang={locale}
            rightSection={i18n.language === locale && <Check size={16} />}
            onClick={() => changeLocale(locale)}
          >
            {t(`common.locales.${locale}`)}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item leftSection={<LogOut size={16} />} onClick={() => signOutMutation.mutate()}>
          {t('auth.signOut')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
