import { Box } from '@mantine/core';
import {
  Factory,
  FileText,
  History,
  LayoutDashboard,
  LayoutTemplate,
  ListChecks,
  Palette,
  Plug,
  Route,
  Users,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { BrandLink } from './BrandLink';
import classes from './Sidebar.module.css';

/** Each page's name is also its path. */
const LINK_GROUPS = [
  {
    name: 'supervise',
    pages: [
      { name: 'dashboard', icon: LayoutDashboard },
      { name: 'projects', icon: Factory },
      { name: 'forms', icon: FileText },
      { name: 'actions', icon: ListChecks },
    ],
  },
  {
    name: 'build',
    pages: [
      { name: 'templates', icon: LayoutTemplate },
      { name: 'plans', icon: Route },
      { name: 'studio', icon: Palette },
    ],
  },
  {
    name: 'manage',
    pages: [
      { name: 'users', icon: Users },
      { name: 'integrations', icon: Plug },
      { name: 'audit', icon: History },
    ],
  },
] as const;

export function Sidebar({ onNavigate }: { onNavigate: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Box visibleFrom="sm" pt={10}>
        <BrandLink />
      </Box>
      {LINK_GROUPS.map(group => (
        <div key={group.name}>
          <p className={classes.groupTitle}>{t(`common.navigation.${group.name}`)}</p>
          {group.pages.map(({ name, icon: Icon }) => (
            <NavLink
              key={name}
              to={`/${name}`}
              title={t(`common.navigation.${name}`)}
              className={classes.link}
              onClick={onNavigate}
            >
              <Icon size={17} />
              <span className={classes.label}>{t(`common.navigation.${name}`)}</span>
            </NavLink>
          ))}
        </div>
      ))}
    </>
  );
}
