import { z } from 'zod';
import { colorSchema } from './color';

/** What a stylist needs to reproduce a hair result. All strings are display text. */
export const salonCardSchema = z.object({
  /** Null when the user kept their cut. */
  cut: z
    .object({
      name: z.string(),
      lengths: z.array(z.object({ area: z.string(), lengthCm: z.number() })),
      layers: z.string(),
      bangs: z.string(),
      texture: z.string(),
      upkeep: z.string(),
    })
    .nullable(),
  /** Null when the user kept their color. */
  color: colorSchema
    .extend({
      level: z.int(),
      tone: z.string(),
      /** The level of the hair in the source photo. */
      currentLevel: z.int(),
      needsLightening: z.boolean(),
      upkeep: z.string(),
    })
    .nullable(),
});
export type SalonCard = z.infer<typeof salonCardSchema>;
