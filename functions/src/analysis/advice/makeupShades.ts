import type { Color, Undertone } from '../../../../contract/color';
import type { SkinDepth } from '../coloring/measureColoring';

type MakeupShades = Record<'shadow' | 'blush' | 'naturalLip' | 'eveningLip', Color>;

export const MAKEUP_SHADES: Record<Undertone, Record<SkinDepth, MakeupShades>> = {
  warm: {
    light: {
      shadow: { name: 'Soft Bronze', hex: '#A87C5A' },
      blush: { name: 'Peach', hex: '#EE9478' },
      naturalLip: { name: 'Peach Nude', hex: '#CB7666' },
      eveningLip: { name: 'Coral Red', hex: '#C63D32' },
    },
    medium: {
      shadow: { name: 'Copper', hex: '#96593A' },
      blush: { name: 'Apricot', hex: '#D9775A' },
      naturalLip: { name: 'Cinnamon Rose', hex: '#B25E50' },
      eveningLip: { name: 'Brick Red', hex: '#A1302A' },
    },
    deep: {
      shadow: { name: 'Burnished Gold', hex: '#8A5528' },
      blush: { name: 'Burnt Orange', hex: '#B5502F' },
      naturalLip: { name: 'Toffee', hex: '#8A4A3B' },
      eveningLip: { name: 'Deep Brick', hex: '#80231E' },
    },
  },
  cool: {
    light: {
      shadow: { name: 'Rose Taupe', hex: '#977B80' },
      blush: { name: 'Petal Pink', hex: '#E88AA0' },
      naturalLip: { name: 'Soft Rose', hex: '#C46E7E' },
      eveningLip: { name: 'Cherry', hex: '#B01E40' },
    },
    medium: {
      shadow: { name: 'Smoky Mauve', hex: '#7F5C6B' },
      blush: { name: 'Rose', hex: '#CF6A84' },
      naturalLip: { name: 'Mauve Rose', hex: '#A8586A' },
      eveningLip: { name: 'Raspberry', hex: '#981F48' },
    },
    deep: {
      shadow: { name: 'Plum', hex: '#5C3350' },
      blush: { name: 'Berry', hex: '#A03A5C' },
      naturalLip: { name: 'Soft Plum', hex: '#7E4150' },
      eveningLip: { name: 'Blackberry', hex: '#6A1838' },
    },
  },
  neutral: {
    light: {
      shadow: { name: 'Taupe', hex: '#9A7F70' },
      blush: { name: 'Rosy Peach', hex: '#E8908C' },
      naturalLip: { name: 'Pink Nude', hex: '#C57370' },
      eveningLip: { name: 'True Red', hex: '#B92834' },
    },
    medium: {
      shadow: { name: 'Mocha', hex: '#80594A' },
      blush: { name: 'Dusty Rose', hex: '#CE706E' },
      naturalLip: { name: 'Rosewood', hex: '#A85A5A' },
      eveningLip: { name: 'Ruby', hex: '#9C2233' },
    },
    deep: {
      shadow: { name: 'Cocoa Bronze', hex: '#68402F' },
      blush: { name: 'Red Currant', hex: '#A84246' },
      naturalLip: { name: 'Cocoa Rose', hex: '#834544' },
      eveningLip: { name: 'Wine', hex: '#721C2A' },
    },
  },
};

export const LINER_SHADES: Record<Undertone | 'deep', Color> = {
  warm: { name: 'Dark Brown', hex: '#3A2418' },
  cool: { name: 'Charcoal', hex: '#26252B' },
  neutral: { name: 'Espresso', hex: '#2C201C' },
  deep: { name: 'Black', hex: '#121012' },
};

/** From dark to light; each serves hair up to `maxHairLightness` in L*. */
export const BROW_SHADES: { maxHairLightness: number; warm: Color; ash: Color }[] = [
  {
    maxHairLightness: 18,
    warm: { name: 'Espresso', hex: '#33241C' },
    ash: { name: 'Soft Black', hex: '#282324' },
  },
  {
    maxHairLightness: 36,
    warm: { name: 'Warm Brown', hex: '#553B2A' },
    ash: { name: 'Ash Brown', hex: '#4E4039' },
  },
  {
    maxHairLightness: Infinity,
    warm: { name: 'Golden Taupe', hex: '#7D6044' },
    ash: { name: 'Taupe', hex: '#736459' },
  },
];
