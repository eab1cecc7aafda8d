import { z } from 'zod';

export const MAX_SCENE_LENGTH = 200;

/** The locations that the renderer draws. Each label is valid as a scene description. */
export const SCENE_LOCATION_LABELS = [
  'Café',
  'Seaside',
  'City street',
  'Rooftop',
  'Park',
  'Garden',
  'Forest',
  'Mountains',
  'Lake',
  'Desert',
  'Snow',
  'Library',
  'Office',
  'Studio',
  'Living room',
  'Restaurant',
] as const;
export type SceneLocationLabel = (typeof SCENE_LOCATION_LABELS)[number];

/** Returns the length of `scene` in code points, so that an emoji does not count twice. */
export function getSceneLength(scene: string): number {
  return Array.from(scene).length;
}

export const sceneSchema = z
  .string()
  .trim()
  .min(1)
  .max(2 * MAX_SCENE_LENGTH, { abort: true })
  .refine(scene => getSceneLength(scene) <= MAX_SCENE_LENGTH, {
    message: `scene exceeds ${MAX_SCENE_LENGTH} characters`,
  });
