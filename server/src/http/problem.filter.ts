import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ApiError, type ErrorCode } from './api-error.js';
import { formatErrorForLog } from './error-logging.js';
import { describeRequest } from './request-logging.js';

const CODES_BY_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  503: 'unavailable',
};

/** Returns the HTTP status of an error from Nest, Fastify or a Fastify plugin. */
function getFrameworkStatus(error: Error): number {
  if (error instanceof HttpException) {
    return error.getStatus();
  }
  return 'statusCode' in error && typeof error.statusCode === 'number' ? error.statusCode : 500;
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (!(error instanceof Error)) {
    return new ApiError('internal_error');
  }
  const status = getFrameworkStatus(error);
  const code = CODES_BY_STATUS[status];
  return status < 500
    ? new ApiError(code ?? 'invalid_request', { detail: error.message })
    : new ApiError(code ?? 'internal_error');
}

@Catch()
export class ProblemFilter implements ExceptionFilter {
  private readonly logger = new Logger(ProblemFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const apiError = convertToApiError(error);
    const problem = apiError.toProblem();
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    if (problem.status >= 500) {
      this.logger.error({ request: describeRequest(reply.request), msg: formatErrorForLog(error) });
    }
    if (apiError.details.retryAfterSeconds !== undefined) {
      reply.header('Retry-After', apiError.details.retryAfterSeconds);
    }
    reply.status(problem.status).type('application/problem+json').send(problem);
  }
}
