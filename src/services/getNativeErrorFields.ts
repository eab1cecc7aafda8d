import { z } from 'zod';

const nativeErrorSchema = z
  .object({ code: z.string().optional(), domain: z.string().optional() })
  .catch({});

/** Returns the fields that a native module's rejection carries beside its message. */
export function getNativeErrorFields(error: unknown): z.infer<typeof nativeErrorSchema> {
  return nativeErrorSchema.parse(error);
}
