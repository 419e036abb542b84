export * from './builders.ts';
export * from './form-changes.ts';
