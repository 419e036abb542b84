export * from './condition-support.ts';
export * from './edits.ts';
export * from './fields.ts';
export * from './limits.ts';
export * from './nesting.ts';
export * from './problems.ts';
export * from './rule-edits.ts';
