import {
  applyDecorators,
  type CallHandler,
  Controller,
  type ExecutionContext,
  Get,
  HttpStatus,
  type NestInterceptor,
  Patch,
  Post,
  UseInterceptors,
} from '@nestjs/common';
import { ApiHeader, ApiOperation, ApiResponse, ApiTags } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { map } from 'rxjs';
import type { z } from 'zod';
import { Access } from '../../auth/access.js';
import { Returns } from '../../http/responses.js';
import { buildCursorPageSchema } from './common.schemas.js';
import { IDEMPOTENCY_KEY_RETENTION_DAYS, type WriteResponse } from './idempotency.js';

// Each decorator declares a route together with its entry in the API reference.

const writeResponseInterceptor: NestInterceptor<WriteResponse, object> = {
  intercept: (context: ExecutionContext, next: CallHandler<WriteResponse>) =>
    next.handle().pipe(
      map(({ status, body, isReplayed }) => {
        const reply = context.switchToHttp().getResponse<FastifyReply>().status(status);
        if (isReplayed) {
          reply.header('Idempotent-Replayed', 'true');
        }
        return body;
      }),
    ),
};

export function IntegrationController(path: string, tag: string): ClassDecorator {
  return applyDecorators(Controller(path), ApiTags(tag), Access('api_key'));
}

export function ListOperation(summary: string, itemSchema: z.ZodObject): MethodDecorator {
  return applyDecorators(
    Get(),
    ApiOperation({ summary }),
    Returns(buildCursorPageSchema(itemSchema)),
  );
}

export function GetOperation(summary: string, schema: z.ZodObject): MethodDecorator {
  return applyDecorators(Get(':id'), ApiOperation({ summary }), Returns(schema));
}

/** For a handler that returns a `WriteResponse`. */
export function WriteOperation(
  summary: string,
  schema: z.ZodObject,
  description: string,
): MethodDecorator {
  return applyDecorators(
    ApiOperation({ summary, description }),
    ApiHeader({
      name: 'Idempotency-Key',
      required: false,
      description: `For ${IDEMPOTENCY_KEY_RETENTION_DAYS} days, a retry with the same value gets the first response and changes nothing.`,
    }),
    Returns(schema),
    UseInterceptors(writeResponseInterceptor),
  );
}

export function UpsertOperation(summary: string, schema: z.ZodObject): MethodDecorator {
  return applyDecorators(
    Post(),
    ApiResponse({ status: HttpStatus.CREATED, standardSchema: schema }),
    WriteOperation(
      summary,
      schema,
      'Creates the record (201), or updates the one that already has this `externalId` (200).',
    ),
  );
}

export function UpdateOperation(summary: string, schema: z.ZodObject): MethodDecorator {
  return applyDecorators(
    Patch(':id'),
    WriteOperation(summary, schema, 'Omitted properties keep their values.'),
  );
}
