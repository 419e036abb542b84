import { readdirSync, readFileSync } from 'node:fs';

const SERVER_DIRECTORY = new URL('../../', import.meta.url);

export interface OpenApiOperation {
  /** Prefixed with `v1.` in the public API, which repeats some of the other document's ids. */
  id: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  pathTemplate: string;
  queryNames: string[];
}

interface OperationObject {
  operationId: string;
  parameters?: { name: string; in: string }[];
}

function readOperations(fileName: string) {
  const paths: Record<string, Record<string, OperationObject>> = JSON.parse(
    readFileSync(new URL(fileName, SERVER_DIRECTORY), 'utf8'),
  ).paths;
  return Object.entries(paths).flatMap(([pathTemplate, pathItem]) =>
    Object.entries(pathItem).map(([method, { operationId, parameters = [] }]) => ({
      id: pathTemplate.startsWith('/v1/') ? `v1.${operationId}` : operationId,
      method: method as OpenApiOperation['method'],
      pathTemplate,
      queryNames: parameters.filter(parameter => parameter.in === 'query').map(({ name }) => name),
    })),
  );
}

/** The operations of every OpenAPI document. */
export const OPENAPI_OPERATIONS: OpenApiOperation[] = readdirSync(SERVER_DIRECTORY)
  .filter(fileName => /^openapi.*\.json$/.test(fileName))
  .flatMap(readOperations);
