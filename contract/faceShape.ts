import { z } from 'zod';

export const faceShapeSchema = z.enum(['oval', 'round', 'square', 'heart', 'oblong', 'diamond']);
export type FaceShape = z.infer<typeof faceShapeSchema>;

/** In cheek widths from the center of the upright face; y points down. */
const diagramPointSchema = z.object({ x: z.number(), y: z.number() });

export const faceMeasurementSchema = z.object({
  id: z.enum(['length', 'forehead', 'cheeks', 'jaw']),
  /** The measured distance divided by the cheek width. */
  ratio: z.number(),
  start: diagramPointSchema,
  end: diagramPointSchema,
});
export type FaceMeasurement = z.infer<typeof faceMeasurementSchema>;

export const faceShapeDetailsSchema = z.object({
  reasoning: z.string(),
  isRunnerUpClose: z.boolean(),
  /** A closed polygon around the face. */
  outline: z.array(diagramPointSchema),
  measurements: z.array(faceMeasurementSchema),
});
export type FaceShapeDetails = z.infer<typeof faceShapeDetailsSchema>;
