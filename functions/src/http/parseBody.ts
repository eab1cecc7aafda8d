import type { z } from 'zod';
import { ApiError } from '../../../contract/errors';

/** Returns the validated `body`. The error names the first invalid field, never its value. */
export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new ApiError('invalid_request', `${['body', ...path].join('.')}: ${message}`);
  }
  return result.data;
}
