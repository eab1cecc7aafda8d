import type { Analysis, RoutineSlot, RoutineStep } from '../entities';

export type StepContent = Pick<RoutineStep, 'id' | 'text' | 'reason'>;

export interface StepTemplate extends StepContent {
  /** The glow factor that the step improves. */
  factorId: string;
}

const BROW_DIRECTIONS = {
  softArch: 'into a soft arch',
  highArch: 'up into an arch',
  straight: 'straight across',
};

/** Returns the step of each slot that every plan starts with. */
export function getBasicSteps({ bestLookAdvice }: Analysis): Record<RoutineSlot, StepContent> {
  const isMatte = bestLookAdvice.base.finish === 'matte';
  return {
    morning: {
      id: 'sunscreen',
      text: isMatte ? 'Apply a light, matte sunscreen' : 'Apply a moisturizer with sunscreen',
      reason: isMatte
        ? 'Daily protection that won’t add to the shine in your scan.'
        : 'Daily protection with the satin finish that suits you.',
    },
    evening: {
      id: 'cleanse',
      text: isMatte ? 'Wash with a gentle gel cleanser' : 'Wash with a gentle cream cleanser',
      reason: 'Takes the day off without leaving skin tight.',
    },
  };
}

/** Returns the steps from which a plan takes those for the weakest glow factors. */
export function getStepTemplates(analysis: Analysis): Record<RoutineSlot, StepTemplate[]> {
  const { bestColors, bestLookAdvice, faceShape, undertone } = analysis;
  const colorNames = bestColors
    .slice(0, 2)
    .map(color => color.name.toLowerCase())
    .join(' or ');
  const lipColorName = bestLookAdvice.lips.naturalColor.name.toLowerCase();
  return {
    morning: [
      {
        id: 'brush-brows',
        factorId: 'brows',
        text: `Brush your brows ${BROW_DIRECTIONS[bestLookAdvice.brows.shape]}`,
        reason: `That line balances your ${faceShape} face shape.`,
      },
      {
        id: 'cool-eyes',
        factorId: 'underEye',
        text: 'Hold something cool under your eyes',
        reason: 'One minute helps you look rested.',
      },
      {
        id: 'blot',
        factorId: 'shine',
        text: 'Blot your forehead and nose',
        reason: 'Less shine lets your own color come through.',
      },
      {
        id: 'smooth-hair',
        factorId: 'hair',
        text: 'Shape your hair with a little leave-in',
        reason: 'A defined outline draws the eye to your face.',
      },
      {
        id: 'daylight',
        factorId: 'lighting',
        text: 'Get ready facing a window',
        reason: 'Even daylight shows how your colors really look.',
      },
      {
        id: 'tint-lips',
        factorId: 'lips',
        text: `Use a clear or ${lipColorName} lip balm`,
        reason: `It sits well with your ${undertone} undertone.`,
      },
    ],
    evening: [
      {
        id: 'lay-out-top',
        factorId: 'color',
        text: `Lay out something ${colorNames} for tomorrow`,
        reason: `Near your face, these lift your ${undertone} undertone.`,
      },
      {
        id: 'wind-down',
        factorId: 'underEye',
        text: 'Put screens away 30 minutes before bed',
        reason: 'Rest shows first around the eyes.',
      },
      {
        id: 'light-moisturizer',
        factorId: 'shine',
        text: 'Smooth on a light, oil-free moisturizer',
        reason: 'Comfortable skin overnight, without extra shine.',
      },
      {
        id: 'protect-hair',
        factorId: 'hair',
        text: 'Detangle or wrap your hair for the night',
        reason: 'Less friction means fewer flyaways tomorrow.',
      },
      {
        id: 'night-cream',
        factorId: 'evenness',
        text: 'Press in a soothing night cream',
        reason: 'Hydrated skin reflects light more evenly.',
      },
    ],
  };
}
