import type { PipeTransform } from '@nestjs/common';
import { ApiError } from './api-error.js';

const MAX_BODY_DEPTH = 32;
const MAX_COLLECTION_SIZE = 10_000;
const MAX_VALUE_COUNT = 250_000;

function assertAtMost(actual: number, maximum: number, description: string): void {
  if (actual > maximum) {
    throw new ApiError('payload_too_large', {
      detail: `The body exceeds ${maximum} ${description}`,
    });
  }
}

function assertBodyLimits(body: unknown): void {
  let valueCount = 0;

  function visitValue(value: unknown, depth: number): void {
    if (typeof value !== 'object' || value === null) {
      return;
    }
    const children: unknown[] = Array.isArray(value) ? value : Object.values(value);
    valueCount += children.length;
    assertAtMost(depth, MAX_BODY_DEPTH, 'levels of nesting');
    assertAtMost(children.length, MAX_COLLECTION_SIZE, 'values in one array or object');
    assertAtMost(valueCount, MAX_VALUE_COUNT, 'values');
    children.forEach(child => visitValue(child, depth + 1));
  }

  visitValue(body, 1);
}

/** Bounds the work of validation: zod checks every element of an array before its length. */
export const bodyLimitsPipe: PipeTransform<unknown, unknown> = {
  transform(value, { type }) {
    if (type === 'body') {
      assertBodyLimits(value);
    }
    return value;
  },
};
