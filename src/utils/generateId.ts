import { v7 } from 'uuid';

/** Returns a time-ordered UUID, so that records made together are adjacent in every index. */
export function generateId(): string {
  return v7();
}
