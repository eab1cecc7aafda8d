import type { ErrorCode } from '../../contract/errors';

/** Every failure that the user can be told about. */
export type ProblemCode =
  | ErrorCode
  | 'network_unavailable'
  | 'timeout'
  | 'result_rejected'
  | 'storage_failed'
  | 'photo_missing'
  | 'closet_full'
  | 'camera_failed'
  | 'library_failed'
  | 'gallery_denied'
  | 'gallery_failed'
  | 'store_unavailable'
  | 'store_unreachable'
  | 'purchase_refused'
  | 'purchase_pending'
  | 'nothing_to_restore'
  | 'unknown';

export interface Problem {
  code: ProblemCode;
  /** For `scene_unsupported`: the nearest supported scenes. */
  suggestions?: string[];
}

export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, options: { cause?: unknown; suggestions?: string[] } = {}) {
    super(code, { cause: options.cause });
    this.name = 'ProblemError';
    this.problem = { code, suggestions: options.suggestions };
  }
}

export function getProblem(error: unknown): Problem {
  return error instanceof ProblemError ? error.problem : { code: 'unknown' };
}

/** Returns a rejection handler that rethrows its error as the cause of a ProblemError. */
export function rethrowAs(code: ProblemCode): (cause: unknown) => never {
  return cause => {
    throw new ProblemError(code, { cause });
  };
}

const RETRYABLE_CODES: ProblemCode[] = [
  'network_unavailable',
  'timeout',
  'deadline_exceeded',
  'internal_error',
  'unauthenticated',
  'storage_failed',
  'unknown',
];

/** Returns whether repeating the same request can succeed. */
export function isRetryable(problem: Problem): boolean {
  return RETRYABLE_CODES.includes(problem.code);
}

const PERSON_PHOTO_CODES: ProblemCode[] = [
  'no_face',
  'multiple_faces',
  'photo_underexposed',
  'face_not_frontal',
  'grayscale_photo',
  'hair_not_visible',
  'hair_not_tied_back',
  'framing_too_tight',
  'no_body',
  'body_out_of_frame',
  'body_not_frontal',
  'photo_missing',
];

/** Returns whether the remedy is another photo of the person. */
export function needsNewPhoto(problem: Problem): boolean {
  return PERSON_PHOTO_CODES.includes(problem.code);
}
