import { StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError } from './api-error.js';

const MAX_REPORTED_ERRORS = 50;

export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: issues =>
    new ApiError('invalid_request', {
      errors: issues.slice(0, MAX_REPORTED_ERRORS).map(issue => ({
        field: (issue.path ?? [])
          .map(segment => String(typeof segment === 'object' ? segment.key : segment))
          .join('.'),
        code: 'code' in issue ? String(issue.code) : 'invalid',
        message: issue.message,
      })),
    }),
});
