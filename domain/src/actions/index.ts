export * from './assignment.ts';
export * from './rules.ts';
export * from './status.ts';
export * from './corrections.ts';
