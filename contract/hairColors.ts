import { z } from 'zod';
import { colorSchema, undertoneSchema } from './color';

export const hairColorIdSchema = z.enum([
  'soft-black',
  'espresso',
  'chestnut',
  'burgundy',
  'copper',
  'caramel',
  'ash-brown',
  'honey-blonde',
  'platinum',
  'silver',
]);
export type HairColorId = z.infer<typeof hairColorIdSchema>;

export const hairColorSchema = colorSchema.extend({
  id: hairColorIdSchema,
  /** The undertones that the color suits. */
  undertones: z.array(undertoneSchema),
  /** The salon depth scale: 1 is black, 10 is the lightest blonde. */
  level: z.int().min(1).max(10),
  tone: z.string(),
});
export type HairColor = z.infer<typeof hairColorSchema>;

export const HAIR_COLORS: HairColor[] = [
  {
    id: 'soft-black',
    name: 'Soft Black',
    hex: '#1F1B1C',
    undertones: ['cool', 'neutral'],
    level: 1,
    tone: 'Natural',
  },
  {
    id: 'espresso',
    name: 'Espresso',
    hex: '#3C2820',
    undertones: ['warm', 'cool', 'neutral'],
    level: 3,
    tone: 'Natural brown',
  },
  {
    id: 'chestnut',
    name: 'Chestnut',
    hex: '#5E3D2A',
    undertones: ['warm', 'neutral'],
    level: 5,
    tone: 'Golden mahogany',
  },
  {
    id: 'burgundy',
    name: 'Burgundy',
    hex: '#57222D',
    undertones: ['cool'],
    level: 4,
    tone: 'Red violet',
  },
  {
    id: 'copper',
    name: 'Copper',
    hex: '#8C4E2C',
    undertones: ['warm', 'neutral'],
    level: 7,
    tone: 'Copper gold',
  },
  {
    id: 'caramel',
    name: 'Caramel',
    hex: '#8E6843',
    undertones: ['warm', 'neutral'],
    level: 7,
    tone: 'Golden beige',
  },
  {
    id: 'ash-brown',
    name: 'Ash Brown',
    hex: '#6B594F',
    undertones: ['cool', 'neutral'],
    level: 6,
    tone: 'Ash',
  },
  {
    id: 'honey-blonde',
    name: 'Honey Blonde',
    hex: '#B48F68',
    undertones: ['warm', 'neutral'],
    level: 8,
    tone: 'Gold',
  },
  {
    id: 'platinum',
    name: 'Platinum',
    hex: '#CBBAA4',
    undertones: ['cool', 'neutral'],
    level: 10,
    tone: 'Pearl',
  },
  {
    id: 'silver',
    name: 'Silver',
    hex: '#A09F9F',
    undertones: ['cool', 'neutral'],
    level: 10,
    tone: 'Blue ash',
  },
];

export const HAIR_COLOR_BY_ID = Object.fromEntries(
  HAIR_COLORS.map(color => [color.id, color]),
) as Record<HairColorId, HairColor>;
