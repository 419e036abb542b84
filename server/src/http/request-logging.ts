import { Logger } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';

const logger = new Logger('Request');

/** Leaves out the headers, query string and body, since those carry tokens and users' text. */
export function describeRequest({ method, url }: FastifyRequest): object {
  return { method, path: url.split('?')[0] };
}

export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  logger.log({
    request: describeRequest(request),
    statusCode: reply.statusCode,
    responseTime: Math.round(reply.elapsedTime),
    msg: 'request completed',
  });
}
