import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import classes from './PageTabs.module.css';

interface PageTabsProps {
  label: string;
  tabs: { to: string; label: string }[];
}

/** Links to a page's child routes, drawn as pill tabs. */
export function PageTabs({ label, tabs }: PageTabsProps): ReactNode {
  return (
    <nav aria-label={label} className={classes.list}>
      {tabs.map(tab => (
        <NavLink key={tab.to} to={tab.to} end className={classes.tab}>
          {tab.label}
        </NavLink>
      ))}
    </nav>
  );
}
