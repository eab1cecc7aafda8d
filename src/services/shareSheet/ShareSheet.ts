export interface ShareSheet {
  /** Opens the system share sheet with a JPEG. Resolves also when the user cancels. */
  shareImage(base64: string): Promise<void>;
}
