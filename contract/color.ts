import { z } from 'zod';

export const hexColorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/);

export const colorSchema = z.object({ name: z.string().min(1).max(60), hex: hexColorSchema });
export type Color = z.infer<typeof colorSchema>;

export const undertoneSchema = z.enum(['warm', 'cool', 'neutral']);
export type Undertone = z.infer<typeof undertoneSchema>;

export const paletteSchema = z.object({
  undertone: undertoneSchema,
  bestColors: z.array(colorSchema).length(5),
  cautionColors: z.array(colorSchema).length(2),
});
export type Palette = z.infer<typeof paletteSchema>;
