import { type ReactNode, useEffect, useRef } from 'react';
import { NavLink, useLocation } from 'react-router';
import classes from './PageTabs.module.css';

interface PageTabsProps {
  label: string;
  tabs: { to: string; label: string }[];
}

/** Links to a page's child routes, drawn as pill tabs. */
export function PageTabs({ label, tabs }: PageTabsProps): ReactNode {
  const { pathname } = useLocation();
  const listRef = useRef<HTMLElement>(null);

  useEffect(() => {
    listRef.current
      ?.querySelector('[aria-current]')
      ?.scrollIntoView({ block: 'nearest', inline: 'center' });
  }, [pathname]);

  return (
    <nav ref={listRef} aria-label={label} className={classes.list}>
      {tabs.map(tab => (
        <NavLink key={tab.to} to={tab.to} end className={classes.tab}>
          {tab.label}
        </NavLink>
      ))}
    </nav>
  );
}
