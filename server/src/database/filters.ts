import type { BinaryOperator, Column, SQL } from 'drizzle-orm';

/** Returns no condition for an absent filter `value`. */
export function compareIfSet(
  operator: BinaryOperator,
  column: Column,
  value?: string,
): SQL | undefined {
  return value === undefined ? undefined : operator(column, value);
}
