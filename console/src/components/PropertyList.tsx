import type { ReactNode } from 'react';
import classes from './PropertyList.module.css';

/** Leaves out the properties that have no value. */
export function PropertyList({
  properties,
}: {
  properties: [label: string, value: ReactNode][];
}): ReactNode {
  return (
    <dl className={classes.properties}>
      {properties
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
