export * from './execution.ts';
export * from './membership.ts';
export * from './totals.ts';
export * from './list-views.ts';
