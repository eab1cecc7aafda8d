export interface Gallery {
  /** Adds a JPEG to the phone's photos. Rejects with `gallery_denied` or `gallery_failed`. */
  saveImage(base64: string): Promise<void>;
}
