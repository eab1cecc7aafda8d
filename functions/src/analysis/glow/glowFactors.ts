export interface GlowFactorDefinition {
  label: string;
  weight: number;
  /** The measurements that get the lowest and the highest score. */
  worstValue: number;
  bestValue: number;
  step: string;
}

/** In `step`, this stands for the name of the person's first best color. */
export const BEST_COLOR_PLACEHOLDER = '{bestColor}';

export const GLOW_FACTORS = {
  lighting: {
    label: 'Lighting',
    weight: 3,
    worstValue: 2.4,
    bestValue: 0,
    step: 'Face a window, so that soft daylight falls evenly on both cheeks.',
  },
  shine: {
    label: 'Shine control',
    weight: 2,
    worstValue: 1.2,
    bestValue: 0.25,
    step: 'Blot your forehead and nose with a tissue, or add a touch of clear powder.',
  },
  underEye: {
    label: 'Bright eyes',
    weight: 2,
    worstValue: 1.1,
    bestValue: -0.1,
    step: 'Freshen the area under your eyes with a cool cloth or a dab of concealer.',
  },
  evenness: {
    label: 'Even finish',
    weight: 2,
    worstValue: 0.34,
    bestValue: 0.04,
    step: 'Smooth on moisturizer, plain or tinted, for an even finish.',
  },
  brows: {
    label: 'Brow definition',
    weight: 1.5,
    worstValue: -0.3,
    bestValue: 2.3,
    step: 'Brush your brows into place, and define them with gel or a few light pencil strokes.',
  },
  lips: {
    label: 'Fresh lips',
    weight: 1,
    worstValue: -0.2,
    bestValue: 0.65,
    step: 'Swipe on a lip balm; one with a hint of color does the most.',
  },
  hair: {
    label: 'Hair finish',
    weight: 1,
    worstValue: 0.65,
    bestValue: 0.08,
    step: 'Shape your hair and settle stray strands with damp hands or a drop of oil.',
  },
  color: {
    label: 'Color you wear',
    weight: 2.5,
    worstValue: -0.8,
    bestValue: 0.8,
    step: `Wear ${BEST_COLOR_PLACEHOLDER}, or another of your best colors, near your face.`,
  },
} satisfies Record<string, GlowFactorDefinition>;

export type GlowFactorId = keyof typeof GLOW_FACTORS;

export const GLOW_FACTOR_IDS = Object.keys(GLOW_FACTORS) as GlowFactorId[];
