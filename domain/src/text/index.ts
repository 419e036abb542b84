export * from './duration-text.ts';
export * from './history-entries.ts';
export * from './numbers.ts';
export * from './search.ts';
export * from './answer-text.ts';
export * from './locale.ts';
export * from './audit-text.ts';
