import { z } from 'zod';
import { faceShapeSchema } from './faceShape';
import { hairColorSchema } from './hairColors';

export const hairLengthSchema = z.enum(['short', 'medium', 'long']);
export type HairLength = z.infer<typeof hairLengthSchema>;

export const hairTextureSchema = z.enum(['straight', 'wavy', 'curly', 'coily']);
export type HairTexture = z.infer<typeof hairTextureSchema>;

export const hairCutSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Each cut is listed once. A `weekly` or `trending` cut still matches its `shapes`. */
  category: z.enum(['faceMatch', 'weekly', 'trending']),
  shapes: z.array(faceShapeSchema),
  /** One sentence for each of `shapes` on why the cut suits it. */
  reasons: z.partialRecord(faceShapeSchema, z.string()),
  length: hairLengthSchema,
  texture: hairTextureSchema,
  isBarberCut: z.boolean(),
});
export type HairCut = z.infer<typeof hairCutSchema>;

export const catalogSchema = z.object({
  cuts: z.array(hairCutSchema),
  colors: z.array(hairColorSchema).length(10),
});
export type Catalog = z.infer<typeof catalogSchema>;
