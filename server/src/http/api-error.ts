import { z } from 'zod';

/** The error catalogue. Codes are stable; clients choose their own wording from them. */
const ERROR_CATALOGUE = {
  invalid_request: { status: 400, title: 'The request is invalid' },
  unauthenticated: { status: 401, title: 'A valid bearer token is required' },
  token_expired: { status: 401, title: 'The access token has expired' },
  invalid_code: { status: 401, title: 'The sign-in code is wrong or has expired' },
  user_removed: { status: 401, title: 'The user has been removed' },
  forbidden: { status: 403, title: 'The caller may not perform this operation' },
  plan_lapsed: { status: 403, title: "The organisation's subscription has lapsed" },
  not_found: { status: 404, title: 'The resource does not exist' },
  conflict: { status: 409, title: "The request conflicts with the resource's state" },
  stale_revision: { status: 409, title: 'The resource was modified by someone else' },
  last_administrator: { status: 409, title: 'The organisation needs at least one administrator' },
  change_rejected: { status: 409, title: 'A business rule rejected the change' },
  payload_too_large: { status: 413, title: 'The request exceeds a size limit' },
  unsupported_media_type: { status: 415, title: 'The content type is not supported' },
  nesting_cycle: { status: 422, title: 'A template would contain itself' },
  nesting_too_deep: { status: 422, title: 'Templates would be nested too deeply' },
  invalid_template: { status: 422, title: 'The template cannot be published' },
  unreadable_file: { status: 422, title: 'The file cannot be read' },
  idempotency_key_reused: {
    status: 422,
    title: 'The Idempotency-Key was used for a different request',
  },
  too_many_attempts: { status: 429, title: 'The sign-in code has no attempts left' },
  rate_limited: { status: 429, title: 'The rate limit was exceeded' },
  internal_error: { status: 500, title: 'An unexpected error occurred' },
  unavailable: { status: 503, title: 'The service is temporarily unavailable' },
} as const;

export type ErrorCode = keyof typeof ERROR_CATALOGUE;

const fieldErrorSchema = z
  .object({
    field: z.string().describe('The dot-separated path of the request field.'),
    code: z.string(),
    message: z.string(),
    values: z.array(z.string()).optional().describe('The values that the message names.'),
  })
  .meta({ id: 'FieldError' });

export type FieldError = z.infer<typeof fieldErrorSchema>;

/** RFC 9457 problem details. */
export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(ERROR_CATALOGUE) as ErrorCode[]),
    detail: z.string().optional(),
    errors: z.array(fieldErrorSchema).optional(),
  })
  .meta({ id: 'Problem' });

export type Problem = z.infer<typeof problemSchema>;

interface ErrorDetails {
  detail?: string;
  errors?: FieldError[];
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    super(details.detail ?? details.errors?.[0]?.message ?? ERROR_CATALOGUE[code].title);
  }

  toProblem(): Problem {
    const { detail, errors } = this.details;
    return {
      type: `urn:rondel:problem:${this.code}`,
      ...ERROR_CATALOGUE[this.code],
      code: this.code,
      detail,
      errors,
    };
  }
}

export function buildFieldError(field: string, code: string, message: string): ApiError {
  return new ApiError('invalid_request', { errors: [{ field, code, message }] });
}
