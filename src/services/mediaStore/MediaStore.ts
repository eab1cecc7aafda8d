import { nanoid } from '@reduxjs/toolkit';

/** `upload` is a selfie or a garment photo that is kept only for this app run or for its job. */
export const MEDIA_KINDS = ['analysis', 'result', 'closet', 'body', 'upload'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** Stores JPEG files. Bytes cross the native boundary as base64, so they stay in that form. */
export interface MediaStore {
  /** Returns the id of the new file. */
  save(kind: MediaKind, base64Bytes: string): Promise<string>;
  read(id: string): Promise<string>;
  /** Succeeds if the file does not exist. */
  remove(id: string): Promise<void>;
  listIds(): Promise<string[]>;
  /** The URI is valid for this app run only; the iOS container path changes on update. */
  getUri(id: string): string;
}

export function createMediaId(kind: MediaKind): string {
  return `${kind}/${nanoid()}.jpg`;
}

export function hasMediaKind(id: string, kind: MediaKind): boolean {
  return id.startsWith(`${kind}/`);
}
