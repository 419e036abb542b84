export * from './execution.ts';
export * from './home-tiles.ts';
export * from './list-views.ts';
export * from './membership.ts';
export * from './status-tones.ts';
export * from './totals.ts';
