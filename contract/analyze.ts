import { z } from 'zod';
import { bestLookAdviceSchema } from './bestLookAdvice';
import { colorSchema, hexColorSchema, paletteSchema } from './color';
import { faceShapeDetailsSchema, faceShapeSchema } from './faceShape';
import { photoSchema } from './photo';

export const selfieRequestSchema = z.object({
  requestId: z.uuid(),
  photoType: z.literal('selfie'),
  photo: photoSchema,
});
export type SelfieRequest = z.infer<typeof selfieRequestSchema>;

export const garmentCategorySchema = z.enum([
  'top',
  'outerwear',
  'dress',
  'trousers',
  'shorts',
  'skirt',
  'shoes',
  'accessory',
  'outfit',
]);
export type GarmentCategory = z.infer<typeof garmentCategorySchema>;

export const garmentRequestSchema = z.object({
  requestId: z.uuid(),
  photoType: z.literal('garment'),
  photo: photoSchema,
  palette: paletteSchema,
  /** The user's correction; the category is detected when absent. */
  category: garmentCategorySchema.optional(),
});
export type GarmentRequest = z.infer<typeof garmentRequestSchema>;

export const analyzeRequestSchema = z.discriminatedUnion('photoType', [
  selfieRequestSchema,
  garmentRequestSchema,
]);
export type AnalyzeRequest = z.infer<typeof analyzeRequestSchema>;

export const makeupTipsSchema = z.object({
  brows: z.string(),
  eyes: z.string(),
  lips: z.string(),
  cheeks: z.string(),
  base: z.string(),
});
export type MakeupTips = z.infer<typeof makeupTipsSchema>;

export const undertoneDetailsSchema = z.object({
  reasoning: z.string(),
  skinHex: hexColorSchema,
  /** Why the reading is uncertain, in the user's words; null for a confident reading. */
  uncertaintyReason: z.string().nullable(),
});
export type UndertoneDetails = z.infer<typeof undertoneDetailsSchema>;

const scoreSchema = z.int().min(0).max(100);

export const glowFactorSchema = z.object({ id: z.string(), label: z.string(), score: scoreSchema });
export type GlowFactor = z.infer<typeof glowFactorSchema>;

export const selfieAnalysisSchema = paletteSchema.extend({
  faceShape: faceShapeSchema,
  secondaryFaceShape: faceShapeSchema,
  /** The reasoning of `faceShapeDetails` followed by that of `undertoneDetails`. */
  reasoning: z.string(),
  faceShapeDetails: faceShapeDetailsSchema,
  /** The face from hairline to chin, as fractions of the upright photo's width and height. */
  faceBounds: z.object({
    x: z.number(),
    y: z.number(),
    width: z.number().positive(),
    height: z.number().positive(),
  }),
  undertoneDetails: undertoneDetailsSchema,
  makeupTips: makeupTipsSchema,
  glowLevel: scoreSchema,
  /** The measured parts of `glowLevel`. */
  glowFactors: z.array(glowFactorSchema),
  steps: z.array(z.object({ id: z.string(), text: z.string() })).length(4),
  bestLookAdvice: bestLookAdviceSchema,
});
export type SelfieAnalysis = z.infer<typeof selfieAnalysisSchema>;

export const verdictSchema = z.enum(['suits', 'neutral', 'avoid']);
export type Verdict = z.infer<typeof verdictSchema>;

export const wardrobeCheckSchema = z.object({
  verdict: verdictSchema,
  tweak: z.string(),
  category: garmentCategorySchema,
  /** Ordered by area, largest first. */
  dominantColors: z.array(colorSchema).min(1),
});
export type WardrobeCheck = z.infer<typeof wardrobeCheckSchema>;
