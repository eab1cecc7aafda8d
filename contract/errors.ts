import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unauthenticated: 401,
  subscription_required: 402,
  invalid_receipt: 402,
  method_not_allowed: 405,
  photo_too_large: 413,
  unreadable_photo: 422,
  photo_too_small: 422,
  no_face: 422,
  multiple_faces: 422,
  photo_underexposed: 422,
  face_not_frontal: 422,
  grayscale_photo: 422,
  /** The head is covered, or a color was requested for a head without hair. */
  hair_not_visible: 422,
  /** Loose hair hides too much of the face or body for the cut; tying it back resolves it. */
  hair_not_tied_back: 422,
  /** The cut or the scene needs more room around the head than the photo has. */
  framing_too_tight: 422,
  no_body: 422,
  /** The body photo does not show the part of the body that the garment covers. */
  body_out_of_frame: 422,
  /** The person is not standing upright and facing the camera. */
  body_not_frontal: 422,
  no_garment: 422,
  /** Shoes and accessories cannot be tried on. */
  garment_unsupported: 422,
  scene_rejected: 422,
  scene_unsupported: 422,
  allowance_exhausted: 429,
  rate_limited: 429,
  internal_error: 500,
  deadline_exceeded: 504,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorCodeSchema = z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]);

export const errorResponseSchema = z.object({
  error: z.object({
    code: errorCodeSchema,
    message: z.string(),
    /** For `scene_unsupported`: the nearest supported scenes, each valid as `params.scene`. */
    suggestions: z.array(z.string()).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** A refusal that the functions return to the caller. `message` never contains user content. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly suggestions?: string[],
  ) {
    super(message);
    this.name = 'ApiError';
  }
}
