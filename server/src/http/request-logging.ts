import { Logger } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';

const logger = new Logger('Request');

/** Leaves out the headers, query string and body, since those carry tokens and users' text. */
export function describeRequest({ method, url }: FastifyRequest): object {
  return { method, path: url.split('?')[0] };
}

/** An `onRequest` hook, because `onResponse` does not run when the client disconnects first. */
export async function logRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const startMs = performance.now();
  reply.raw.once('close', () =>
    logger.log({
      request: describeRequest(request),
      statusCode: reply.raw.headersSent ? reply.statusCode : null,
      responseTime: Math.round(performance.now() - startMs),
      msg: reply.raw.writableEnded ? 'request completed' : 'request aborted',
    }),
  );
}
