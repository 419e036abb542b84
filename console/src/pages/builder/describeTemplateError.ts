import { MAX_NESTING_DEPTH } from '@rondel/domain';
import { t } from 'i18next';
import { describeError, getProblem } from '@console/api/apiErrors';

/** Like `describeError`, and names the path of a refused nesting. */
export function describeTemplateError(error: unknown): string {
  const problem = getProblem(error);
  if (problem?.code === 'nesting_cycle' || problem?.code === 'nesting_too_deep') {
    const path = problem.errors?.[0]?.values?.join(' › ');
    return t(`builder.errors.${problem.code}`, { path, maxDepth: MAX_NESTING_DEPTH });
  }
  return describeError(error);
}
