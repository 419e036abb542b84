import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Logo } from '@console/components/Logo';
import classes from './Sidebar.module.css';

export function BrandLink({ onNavigate }: { onNavigate?: () => void }): ReactNode {
  return (
    <Link to="/dashboard" className={classes.brand} onClick={onNavigate}>
      <Logo size={30} />
      <span className={classes.wordmark}>Rondel</span>
    </Link>
  );
}
