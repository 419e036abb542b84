import type { Problem } from '@rondel/api-client';

const PROBLEM_STATUSES = {
  invalid_request: 400,
  unauthenticated: 401,
  token_expired: 401,
  invalid_code: 401,
  user_removed: 401,
  forbidden: 403,
  plan_lapsed: 403,
  not_found: 404,
} satisfies Partial<Record<Problem['code'], number>>;

/** A refusal that the HTTP adapter turns into the real server's problem details. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(code: keyof typeof PROBLEM_STATUSES) {
    super(`Request refused: code=${code}`);
    const status = PROBLEM_STATUSES[code];
    this.problem = { type: `urn:rondel:problem:${code}`, title: this.message, status, code };
  }
}
