export * from './apply-changes.ts';
export * from './change.ts';
export * from './change-media.ts';
export * from './clock-skew.ts';
export {
  buildActionTarget,
  buildSubmissionTarget,
  listPropertyChanges,
} from './handler-context.ts';
export { applyProfileChange } from './handlers/user-state.ts';
export * from './rejection.ts';
export * from './snapshot.ts';
export type { WrittenRecords } from './unit-of-work.ts';
