import { findNestingProblem, listNestedTemplateIds, type TemplateContent } from '@rondel/domain';
import { ApiError } from '../http/api-error.js';

/** Throws when `templateId` is on a cycle or on a path that is too deep. `contents` is keyed by template id. */
export function assertValidNesting(
  contents: ReadonlyMap<string, TemplateContent>,
  templateId: string,
): void {
  const graph = new Map([...contents].map(([id, content]) => [id, listNestedTemplateIds(content)]));
  const problem = findNestingProblem(graph, templateId);
  if (problem) {
    const names = problem.path.map(id => contents.get(id)?.name ?? id);
    throw new ApiError(problem.code, {
      errors: [
        {
          field: 'sections',
          code: problem.code,
          message: `Invalid nesting path: ${names.join(' > ')}`,
          values: names,
        },
      ],
    });
  }
}
