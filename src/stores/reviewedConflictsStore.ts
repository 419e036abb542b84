import { createStore } from 'zustand';

/** The conflicts opened since the app started, keyed by `userId:auditEventId`. */
export const reviewedConflictsStore = createStore<Record<string, boolean>>(() => ({}));
