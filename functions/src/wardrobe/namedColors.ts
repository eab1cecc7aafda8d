import { minBy } from 'es-toolkit';
import type { Color, Undertone } from '../../../contract/color';
import { convertRgbToLab, getDeltaE2000, type Lab, parseHexColor } from '../imaging/color';

const HEX_BY_NAME_BY_TEMPERATURE = {
  warm: {
    Cream: '#F3E7CB',
    Beige: '#D8C3A2',
    Camel: '#BE9461',
    Khaki: '#94865E',
    Bronze: '#8F6430',
    Brown: '#6F4E37',
    Chocolate: '#46291B',
    Peach: '#F6B496',
    Coral: '#F0735C',
    Orange: '#F08020',
    Terracotta: '#C2613F',
    Rust: '#9C4420',
    'Tomato Red': '#DB3622',
    'Butter Yellow': '#F4DF8C',
    'Golden Yellow': '#F5BE1E',
    Mustard: '#C8992A',
    Pistachio: '#B4C98A',
    'Leaf Green': '#5E9B3C',
    Olive: '#6E7237',
    'Deep Olive': '#3F4128',
    Turquoise: '#38BDB4',
  },
  cool: {
    'Silver Gray': '#BCC0C6',
    'Slate Blue': '#5F7490',
    'Icy Blue': '#D2E6F5',
    'Sky Blue': '#8FBBE3',
    Periwinkle: '#8792D8',
    Cobalt: '#1F4FBF',
    Sapphire: '#17397D',
    'Icy Pink': '#F4D6E4',
    'Rose Pink': '#E288A8',
    Fuchsia: '#C92A86',
    Raspberry: '#B02857',
    'Cherry Red': '#B5122E',
    Burgundy: '#651C30',
    Lavender: '#BCA8DA',
    Mauve: '#A07C94',
    Violet: '#6535A0',
    Plum: '#5A2A55',
    Emerald: '#0B8560',
    Mint: '#B5E3D2',
    Lemon: '#F4EC55',
  },
  neutral: {
    White: '#F7F7F5',
    Stone: '#CFCAC0',
    Gray: '#8C8C8C',
    Taupe: '#8E7F74',
    Charcoal: '#45474B',
    Black: '#161618',
    Navy: '#1C2742',
    'Denim Blue': '#3F628C',
    'Ocean Blue': '#1E86BE',
    Teal: '#1F7A78',
    Jade: '#3DA584',
    Sage: '#9AAB92',
    'Forest Green': '#1F4A36',
    Blush: '#EDC2BD',
    'Dusty Rose': '#C4878A',
    Watermelon: '#E5566A',
    'True Red': '#CC1F2A',
    'Neon Lime': '#B6F22C',
  },
} as const satisfies Record<Undertone, Record<string, string>>;

const { warm, cool, neutral } = HEX_BY_NAME_BY_TEMPERATURE;
const HEX_BY_NAME = { ...warm, ...cool, ...neutral };

export type ColorName = keyof typeof HEX_BY_NAME;

export function convertHexToLab(hex: string): Lab {
  return convertRgbToLab(parseHexColor(hex));
}

export const NAMED_COLORS = Object.entries(HEX_BY_NAME_BY_TEMPERATURE).flatMap(
  ([temperature, hexByName]) =>
    Object.entries(hexByName).map(([name, hex]) => ({
      name,
      lab: convertHexToLab(hex),
      temperature: temperature as Undertone,
    })),
);

export function getNamedColor(name: ColorName): Color {
  return { name, hex: HEX_BY_NAME[name] };
}

export function findColorName(lab: Lab): string {
  return minBy(NAMED_COLORS, color => getDeltaE2000(color.lab, lab))!.name;
}
