import { StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError } from './api-error.js';

const MAX_REPORTED_ERRORS = 50;

/** Zod reports unknown properties in `keys`, with the path of the object that holds them. */
function listUnknownKeys(issue: object): string[] {
  return 'keys' in issue && Array.isArray(issue.keys) ? issue.keys : [];
}

export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: issues =>
    new ApiError('invalid_request', {
      errors: issues.slice(0, MAX_REPORTED_ERRORS).map(issue => ({
        field: [...(issue.path ?? []), ...listUnknownKeys(issue).slice(0, 1)]
          .map(segment => String(typeof segment === 'object' ? segment.key : segment))
          .join('.'),
        code: 'code' in issue ? String(issue.code) : 'invalid',
        message: issue.message,
      })),
    }),
});
