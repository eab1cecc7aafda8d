import { z } from 'zod';
import type { AllowanceStatus } from '../../contract/allowance';
import { generationSchema, photoFileSchema } from './entities';
import type { Problem } from './problem';

/** The server recognizes a repeated request for this long; a later one would be charged again. */
const JOB_LIFETIME_MS = 24 * 60 * 60 * 1000;

const analysisInputSchema = z.object({ kind: z.literal('analysis'), photo: photoFileSchema });
export type AnalysisInput = z.infer<typeof analysisInputSchema>;

const wardrobeCheckInputSchema = z.object({ kind: z.literal('wardrobeCheck'), itemId: z.string() });
export type WardrobeCheckInput = z.infer<typeof wardrobeCheckInputSchema>;

const generationInputSchema = generationSchema.and(
  z.object({ photo: photoFileSchema, garmentPath: z.string().optional() }),
);
export type GenerationInput = z.infer<typeof generationInputSchema>;

export const jobSchema = z.object({
  /** Sent as `requestId`, and reused as the id of the Analysis or GeneratedResult. */
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  status: z.enum(['pending', 'failed']),
  input: z.union([analysisInputSchema, wardrobeCheckInputSchema, generationInputSchema]),
});
export type Job = z.infer<typeof jobSchema>;
export type JobInput = Job['input'];
export type JobKind = JobInput['kind'];

export type JobOutcome = { allowance?: AllowanceStatus } & (
  { status: 'passed'; isSaved: boolean } | { status: 'rejected' | 'failed'; problem: Problem }
);

/** Returns the key under which at most one job exists: one for each kind or closet item. */
export function getJobKey(input: JobInput): string {
  return input.kind === 'wardrobeCheck' ? `wardrobeCheck/${input.itemId}` : input.kind;
}

export function getJobPaths({ input }: Job): string[] {
  if (input.kind === 'wardrobeCheck') {
    return [];
  }
  return input.kind === 'tryOn' && input.garmentPath
    ? [input.photo.path, input.garmentPath]
    : [input.photo.path];
}

export function isJobExpired(job: Job, now: Date): boolean {
  return now.getTime() - Date.parse(job.createdAt) > JOB_LIFETIME_MS;
}
