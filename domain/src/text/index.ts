export * from './answer-text.ts';
export * from './audit-text.ts';
export * from './duration-text.ts';
export * from './formatters.ts';
export * from './history-entries.ts';
export * from './locale.ts';
export * from './numbers.ts';
export * from './search.ts';
