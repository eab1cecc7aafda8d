import { z } from 'zod';
import { allowanceStatusSchema } from './allowance';
import { garmentCategorySchema } from './analyze';
import { bestLookAdviceSchema } from './bestLookAdvice';
import { colorSchema } from './color';
import { hairColorIdSchema } from './hairColors';
import { photoSchema } from './photo';
import { salonCardSchema } from './salonCard';
import { sceneSchema } from './scene';

export const hairParamsSchema = z
  .object({
    cutId: z.string().max(60).nullable(),
    colorId: hairColorIdSchema.nullable(),
    keepCut: z.boolean(),
  })
  .refine(
    ({ cutId, colorId, keepCut }) =>
      keepCut ? cutId === null && colorId !== null : cutId !== null,
    {
      message: 'keepCut requires a colorId and a null cutId; otherwise cutId is required',
    },
  );
export type HairParams = z.infer<typeof hairParamsSchema>;

export const tryOnParamsSchema = z.object({ category: garmentCategorySchema.optional() });

export const makeupIntensitySchema = z.enum(['none', 'natural', 'evening']);
export type MakeupIntensity = z.infer<typeof makeupIntensitySchema>;

export const bestLookParamsSchema = z.object({
  bestLookAdvice: bestLookAdviceSchema,
  makeupIntensity: makeupIntensitySchema,
  keepHair: z.boolean(),
});
export type BestLookParams = z.infer<typeof bestLookParamsSchema>;

export const profileParamsSchema = z.object({ scene: sceneSchema });
export type ProfileParams = z.infer<typeof profileParamsSchema>;

const baseRequestSchema = z.object({ requestId: z.uuid(), photo: photoSchema });

export const generateRequestSchema = z.discriminatedUnion('kind', [
  baseRequestSchema.extend({ kind: z.literal('hair'), params: hairParamsSchema }),
  baseRequestSchema.extend({
    kind: z.literal('tryOn'),
    params: tryOnParamsSchema,
    garmentPhoto: photoSchema,
  }),
  baseRequestSchema.extend({ kind: z.literal('bestLook'), params: bestLookParamsSchema }),
  baseRequestSchema.extend({ kind: z.literal('profile'), params: profileParamsSchema }),
]);
export type GenerateRequest = z.infer<typeof generateRequestSchema>;
export type GenerationKind = GenerateRequest['kind'];

/** One line of a Best Look's list of what was applied. */
export const appliedItemSchema = z.object({
  area: z.enum(['base', 'brows', 'eyes', 'cheeks', 'lips', 'hair']),
  description: z.string(),
  colors: z.array(colorSchema),
});
export type AppliedItem = z.infer<typeof appliedItemSchema>;

export const generateResponseSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('passed'),
    image: photoSchema,
    allowance: allowanceStatusSchema,
    /** Present for `hair`, and for `bestLook` when the hair changed. */
    salonCard: salonCardSchema.optional(),
    /** Present for `bestLook`. */
    appliedItems: z.array(appliedItemSchema).optional(),
  }),
  z.object({ status: z.literal('rejected'), allowance: allowanceStatusSchema }),
]);
export type GenerateResponse = z.infer<typeof generateResponseSchema>;
