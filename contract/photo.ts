import { z } from 'zod';

export const MAX_PHOTO_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXEL_COUNT = 64_000_000;
export const MIN_SHORT_SIDE_PX = { selfie: 720, body: 480, garment: 200 } as const;

export type PhotoKind = keyof typeof MIN_SHORT_SIDE_PX;

/** An image file in base64. The decoder validates the content. */
export const photoSchema = z.string().min(1);
