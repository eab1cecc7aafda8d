import type { Palette, Undertone } from '../../../../contract/color';
import { type ColorName, getNamedColor } from '../../wardrobe/namedColors';
import type { Coloring, Contrast, SkinDepth } from '../coloring/measureColoring';

/** The undertone sets the hues, the skin's depth their lightness, and the contrast their clarity. */
const COLOR_NAMES: Record<
  Undertone,
  Record<SkinDepth, Record<Contrast | 'caution', ColorName[]>>
> = {
  warm: {
    light: {
      soft: ['Peach', 'Camel', 'Pistachio', 'Turquoise', 'Cream'],
      high: ['Coral', 'Leaf Green', 'Teal', 'Golden Yellow', 'Chocolate'],
      caution: ['Black', 'Fuchsia'],
    },
    medium: {
      soft: ['Terracotta', 'Olive', 'Teal', 'Camel', 'Cream'],
      high: ['Tomato Red', 'Mustard', 'Teal', 'Deep Olive', 'Cream'],
      caution: ['Icy Blue', 'Fuchsia'],
    },
    deep: {
      soft: ['Rust', 'Mustard', 'Olive', 'Teal', 'Camel'],
      high: ['Orange', 'Golden Yellow', 'Turquoise', 'Tomato Red', 'Cream'],
      caution: ['Mauve', 'Slate Blue'],
    },
  },
  cool: {
    light: {
      soft: ['Rose Pink', 'Sky Blue', 'Lavender', 'Slate Blue', 'Mint'],
      high: ['Cherry Red', 'Sapphire', 'Emerald', 'Icy Pink', 'Charcoal'],
      caution: ['Orange', 'Mustard'],
    },
    medium: {
      soft: ['Raspberry', 'Periwinkle', 'Plum', 'Jade', 'Slate Blue'],
      high: ['Cobalt', 'Raspberry', 'Emerald', 'White', 'Navy'],
      caution: ['Orange', 'Camel'],
    },
    deep: {
      soft: ['Violet', 'Raspberry', 'Sapphire', 'Emerald', 'Silver Gray'],
      high: ['Fuchsia', 'Cobalt', 'Emerald', 'Icy Blue', 'White'],
      caution: ['Khaki', 'Rust'],
    },
  },
  neutral: {
    light: {
      soft: ['Dusty Rose', 'Sage', 'Denim Blue', 'Jade', 'Taupe'],
      high: ['True Red', 'Teal', 'Navy', 'Blush', 'Forest Green'],
      caution: ['Neon Lime', 'Orange'],
    },
    medium: {
      soft: ['Jade', 'Dusty Rose', 'Denim Blue', 'Burgundy', 'Stone'],
      high: ['Watermelon', 'Teal', 'Navy', 'Plum', 'White'],
      caution: ['Neon Lime', 'Khaki'],
    },
    deep: {
      soft: ['Teal', 'Burgundy', 'Blush', 'Ocean Blue', 'Stone'],
      high: ['True Red', 'Jade', 'Ocean Blue', 'Golden Yellow', 'White'],
      caution: ['Taupe', 'Brown'],
    },
  },
};

export function selectPalette({ undertone, depth, contrast }: Coloring): Palette {
  const names = COLOR_NAMES[undertone][depth];
  return {
    undertone,
    bestColors: names[contrast].map(getNamedColor),
    cautionColors: names.caution.map(getNamedColor),
  };
}
