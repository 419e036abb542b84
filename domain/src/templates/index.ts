export * from './fields.ts';
export * from './nesting.ts';
