export interface ResizedPhoto {
  base64: string;
  widthPx: number;
  heightPx: number;
}

export interface PhotoResizer {
  /** Re-encodes any image as an upright JPEG without metadata. Never enlarges it. */
  resizePhoto(uri: string, maxSidePx: number): Promise<ResizedPhoto>;
}
