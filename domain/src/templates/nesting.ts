import { MAX_NESTING_DEPTH } from '../limits.ts';
import type { TemplateContent, TemplateVersion } from '../records/template.ts';
import { listFields } from './fields.ts';

/** Maps each template id to the ids of the templates that it nests directly. */
type NestingGraph = ReadonlyMap<string, string[]>;

interface NestingProblem {
  code: 'nesting_cycle' | 'nesting_too_deep';
  /** Template ids, outermost first. */
  path: string[];
}

export function listNestedTemplateIds(template: Pick<TemplateContent, 'sections'>): string[] {
  const templateIds = listFields(template).flatMap(field =>
    field.type === 'nested' && field.nestedTemplateId ? [field.nestedTemplateId] : [],
  );
  return [...new Set(templateIds)];
}

/** Breadth-first search for the shortest path from `templateId` back to itself. */
function findCyclePath(graph: NestingGraph, templateId: string): string[] | undefined {
  const pathsById = new Map([[templateId, [templateId]]]);
  for (const [currentId, path] of pathsById) {
    for (const childId of graph.get(currentId) ?? []) {
      if (childId === templateId) {
        return [...path, childId];
      }
      if (!pathsById.has(childId)) {
        pathsById.set(childId, [...path, childId]);
      }
    }
  }
  return undefined;
}

function listPaths(graph: NestingGraph, templateId: string, length: number): string[][] {
  if (length === 1) {
    return [[templateId]];
  }
  return (graph.get(templateId) ?? [])
    .flatMap(childId => listPaths(graph, childId, length - 1))
    .map(path => [templateId, ...path]);
}

/** Checks `templateId` and every template that contains it. */
export function findNestingProblem(graph: NestingGraph, templateId: string): NestingProblem | null {
  const cyclePath = findCyclePath(graph, templateId);
  if (cyclePath) {
    return { code: 'nesting_cycle', path: cyclePath };
  }
  const tooDeepPath = [...graph.keys()]
    .flatMap(rootId => listPaths(graph, rootId, MAX_NESTING_DEPTH + 1))
    .find(path => path.includes(templateId));
  return tooDeepPath ? { code: 'nesting_too_deep', path: tooDeepPath } : null;
}

/** Returns the `nestedVersions` of a new form. `latestVersions` is keyed by template id. */
export function freezeNestedVersions(
  template: TemplateContent,
  latestVersions: ReadonlyMap<string, TemplateVersion>,
): Record<string, number> {
  const versions: Record<string, number> = {};
  const templateIds = new Set(listNestedTemplateIds(template));
  for (const templateId of templateIds) {
    const nestedTemplate = latestVersions.get(templateId);
    if (!nestedTemplate) {
      throw new Error(`Nested template has no published version: templateId=${templateId}`);
    }
    versions[templateId] = nestedTemplate.version;
    listNestedTemplateIds(nestedTemplate).forEach(nestedId => templateIds.add(nestedId));
  }
  return versions;
}

/** Returns the latest version of `templateId` and of every template nested in it, by template id. */
export async function loadTemplateTree(
  templateId: string,
  findLatestVersion: (templateId: string) => Promise<TemplateVersion | undefined>,
): Promise<Map<string, TemplateVersion>> {
  const latestVersions = new Map<string, TemplateVersion>();
  const templateIds = new Set([templateId]);
  for (const id of templateIds) {
    const template = await findLatestVersion(id);
    if (template) {
      latestVersions.set(id, template);
      listNestedTemplateIds(template).forEach(nestedId => templateIds.add(nestedId));
    }
  }
  return latestVersions;
}
