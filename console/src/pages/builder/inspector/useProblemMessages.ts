import type { TemplateProblem, TemplateProblemCode } from '@rondel/domain';
import { useTranslation } from 'react-i18next';
import { useBuilder } from '../BuilderContext';

export type ProblemTarget = Pick<TemplateProblem, 'sectionId' | 'fieldId' | 'ruleId'>;

/** Returns a function that words the first problem of `target` among `codes`, for an input's `error`. */
export function useProblemMessages(
  target: ProblemTarget,
): (...codes: TemplateProblemCode[]) => string | undefined {
  const { t } = useTranslation();
  const targetProblems = useBuilder().problems.filter(
    ({ sectionId, fieldId, ruleId }) =>
      sectionId === target.sectionId && fieldId === target.fieldId && ruleId === target.ruleId,
  );
  return (...codes) => {
    const problem = targetProblems.find(({ code }) => codes.includes(code));
    return problem && t(`builder.problems.${problem.code}`);
  };
}
