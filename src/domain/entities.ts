import { z } from 'zod';
import { garmentCategorySchema, selfieAnalysisSchema, verdictSchema } from '../../contract/analyze';
import { colorSchema } from '../../contract/color';
import {
  appliedItemSchema,
  bestLookParamsSchema,
  hairParamsSchema,
  profileParamsSchema,
  tryOnParamsSchema,
} from '../../contract/generate';
import { salonCardSchema } from '../../contract/salonCard';

const idSchema = z.string().min(1);
const timestampSchema = z.iso.datetime();
/** A MediaStore id, which is a path relative to the media directory. */
const pathSchema = z.string().min(1);
/** Width divided by height. */
const aspectRatioSchema = z.number().positive();

export const photoFileSchema = z.object({ path: pathSchema, aspectRatio: aspectRatioSchema });
export type PhotoFile = z.infer<typeof photoFileSchema>;

const glowStepSchema = z.object({
  id: idSchema,
  text: z.string(),
  done: z.boolean(),
  doneAt: timestampSchema.nullable(),
});
export type GlowStep = z.infer<typeof glowStepSchema>;

export const analysisSchema = selfieAnalysisSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
  steps: z.array(glowStepSchema).length(4),
  thumbnailPath: pathSchema.nullable(),
  thumbnailAspectRatio: aspectRatioSchema,
});
export type Analysis = z.infer<typeof analysisSchema>;
/** An Analysis without `steps`, its only part that changes. */
export type AnalysisReading = Omit<Analysis, 'steps'>;

const generationBaseSchema = z.object({ title: z.string(), sourceAnalysisId: idSchema.nullable() });

/** What the user asked to see. */
export const generationSchema = z.discriminatedUnion('kind', [
  generationBaseSchema.extend({ kind: z.literal('hair'), params: hairParamsSchema }),
  generationBaseSchema.extend({ kind: z.literal('bestLook'), params: bestLookParamsSchema }),
  generationBaseSchema.extend({ kind: z.literal('profile'), params: profileParamsSchema }),
  generationBaseSchema.extend({
    kind: z.literal('tryOn'),
    params: tryOnParamsSchema.extend({ garmentId: idSchema.nullable() }),
  }),
]);
export type Generation = z.infer<typeof generationSchema>;
export type HairGeneration = Extract<Generation, { kind: 'hair' }>;

export const generatedResultSchema = generationSchema.and(
  z.object({
    id: idSchema,
    createdAt: timestampSchema,
    /** A pending or failed generation is a Job; a rejected one is not stored. */
    status: z.literal('passed'),
    imagePath: pathSchema,
    thumbnailPath: pathSchema,
    aspectRatio: aspectRatioSchema,
    sourceThumbnailPath: pathSchema,
    /** The full-size source. The result does not own this file, which is usually deleted. */
    sourcePath: pathSchema,
    salonCard: salonCardSchema.nullable(),
    appliedItems: z.array(appliedItemSchema),
  }),
);
export type GeneratedResult = z.infer<typeof generatedResultSchema>;

export const closetItemSchema = z.object({
  id: idSchema,
  imagePath: pathSchema,
  thumbnailPath: pathSchema,
  aspectRatio: aspectRatioSchema,
  label: z.string().nullable(),
  addedAt: timestampSchema,
  verdict: verdictSchema.nullable(),
  tweak: z.string().nullable(),
  checkedAgainstAnalysisId: idSchema.nullable(),
  category: garmentCategorySchema.nullable(),
  isCategoryCorrected: z.boolean(),
  dominantColors: z.array(colorSchema),
});
export type ClosetItem = z.infer<typeof closetItemSchema>;

export const bodyPhotoSchema = photoFileSchema.extend({ savedAt: timestampSchema });
export type BodyPhoto = z.infer<typeof bodyPhotoSchema>;

const routineStepSchema = z.object({
  id: idSchema,
  slot: z.enum(['morning', 'evening']),
  text: z.string(),
  reason: z.string(),
  unlockWeek: z.int().min(1).max(4),
});
export type RoutineStep = z.infer<typeof routineStepSchema>;
export type RoutineSlot = RoutineStep['slot'];

export const routinePlanSchema = z.object({
  id: idSchema,
  startDate: z.iso.date(),
  analysisId: idSchema,
  steps: z.array(routineStepSchema),
});
export type RoutinePlan = z.infer<typeof routinePlanSchema>;

/** `isComplete` is stored, so that rebuilding the plan does not change past days. */
const routineDaySchema = z.object({
  stepIds: z.array(idSchema),
  isComplete: z.boolean(),
  utcOffsetMinutes: z.int(),
});
export type RoutineDay = z.infer<typeof routineDaySchema>;

/** One month of ticks, by local calendar date. */
export const tickMonthSchema = z.record(z.iso.date(), routineDaySchema);
export type TickMonth = z.infer<typeof tickMonthSchema>;

export const settingsSchema = z.object({
  remindersOn: z.boolean(),
  reminderTime: z.iso.time({ precision: -1 }),
  disclaimerAccepted: z.boolean(),
  /** The Analysis for which the user chose to keep their routine plan. */
  declinedRebuildAnalysisId: idSchema.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  remindersOn: false,
  reminderTime: '20:00',
  disclaimerAccepted: false,
  declinedRebuildAnalysisId: null,
};
