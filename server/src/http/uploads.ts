import { applyDecorators } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { ApiError, buildFieldError } from './api-error.js';

export interface UploadedFile {
  fileName: string;
  content: Buffer;
}

/** Documents a multipart body with one part named `file`. Read it with `readUploadedFile`. */
export function AcceptsFile(): MethodDecorator {
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['file'],
        properties: { file: { type: 'string', format: 'binary' } },
      },
    }),
  );
}

function throwMalformedBody(error: Error): never {
  throw buildFieldError(
    'file',
    'malformed_body',
    `Expected a multipart/form-data body: ${error.message}`,
  );
}

export async function readUploadedFile(
  request: FastifyRequest,
  maxBytes: number,
): Promise<UploadedFile> {
  const limits = { fileSize: maxBytes, files: 1, fields: 10 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(throwMalformedBody);
  if (!part) {
    throw buildFieldError('file', 'required', 'The multipart body has no file part');
  }
  const content = await part.toBuffer().catch(throwMalformedBody);
  if (part.file.truncated) {
    throw new ApiError('payload_too_large', {
      errors: [{ field: 'file', code: 'too_big', message: `file exceeds ${maxBytes} bytes` }],
    });
  }
  return { fileName: part.filename, content };
}
