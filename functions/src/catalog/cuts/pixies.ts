import type { Cut } from '../Cut';

export const PIXIES: Cut[] = [
  {
    id: 'classic-pixie',
    name: 'Classic Pixie',
    groom: {
      generator: 'combed',
      topLengthCm: 6,
      sideLengthCm: 2.8,
      comb: { sideways: 0.55, forward: 0.9 },
      volumeCm: 1.2,
      partingCm: -3.5,
    },
    textureId: 'straight',
    upkeepWeeks: 5,
    reasons: {
      oval: 'A close cut shows off balanced features.',
      heart: 'A short, swept fringe softens the forehead and lifts the cheekbones.',
      diamond: 'Short sides put high cheekbones on show.',
    },
  },
  {
    id: 'side-swept-pixie',
    name: 'Side-Swept Pixie',
    groom: {
      generator: 'combed',
      topLengthCm: 12,
      sideLengthCm: 4,
      comb: { sideways: 1, forward: 0.5 },
      volumeCm: 1.7,
      partingCm: -3.4,
    },
    textureId: 'straight',
    upkeepWeeks: 5,
    trendingSeason: 'spring',
    reasons: {
      round: 'Height and a long diagonal fringe lengthen the face.',
      square: 'A soft sweep offsets an angular jaw.',
      heart: 'The long fringe covers part of a wider forehead.',
    },
  },
  {
    id: 'curly-pixie',
    name: 'Curly Pixie',
    groom: {
      generator: 'combed',
      topLengthCm: 7.5,
      sideLengthCm: 4,
      comb: { sideways: 0.4, forward: 0.7 },
      volumeCm: 2.6,
    },
    textureId: 'curly',
    upkeepWeeks: 6,
    reasons: {
      round: 'Curls piled on top add height.',
      square: 'Soft curls round the corners of the hairline.',
      diamond: 'Curls at the temples widen a narrow forehead.',
    },
  },
];
