import { z } from 'zod';
import { colorSchema } from './color';
import { faceShapeSchema } from './faceShape';
import { hairColorIdSchema } from './hairColors';

/** The advice as data. Both the makeup tips and the Best Look rendering derive from it. */
export const bestLookAdviceSchema = z.object({
  base: z.object({ finish: z.enum(['matte', 'satin']) }),
  brows: z.object({ color: colorSchema, shape: z.enum(['softArch', 'highArch', 'straight']) }),
  eyes: z.object({
    shadowColor: colorSchema,
    linerColor: colorSchema,
    /** `lifted` angles liner and shadow up to the temple; `extended` draws them straight out. */
    placement: z.enum(['lifted', 'extended']),
  }),
  cheeks: z.object({
    color: colorSchema,
    placement: z.enum(['apples', 'cheekbones', 'horizontal']),
  }),
  lips: z.object({ naturalColor: colorSchema, eveningColor: colorSchema }),
  /** The renderer selects the cut for `faceShape` nearest to the hair in the new selfie. */
  hair: z.object({ faceShape: faceShapeSchema, colorId: hairColorIdSchema }),
});
export type BestLookAdvice = z.infer<typeof bestLookAdviceSchema>;
