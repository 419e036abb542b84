import { applyDecorators, HttpCode, HttpStatus, SerializeOptions } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { z } from 'zod';

/** Documents the response, and strips the properties that `schema` does not declare. */
export function Returns(schema: z.ZodObject, status = HttpStatus.OK): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    ApiResponse({ status, standardSchema: schema }),
    SerializeOptions({ schema }),
  );
}

export function ReturnsNoContent(): MethodDecorator {
  return applyDecorators(
    HttpCode(HttpStatus.NO_CONTENT),
    ApiResponse({ status: HttpStatus.NO_CONTENT }),
  );
}

export function ReturnsFile(contentType = 'application/octet-stream'): MethodDecorator {
  return ApiResponse({
    status: HttpStatus.OK,
    content: { [contentType]: { schema: { type: 'string', format: 'binary' } } },
  });
}
