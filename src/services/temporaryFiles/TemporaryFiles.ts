/** The copies of photos that the camera, the picker, sharing and the image view leave behind. */
export interface TemporaryFiles {
  /** Removes the file at `uri` if it is such a copy. */
  remove(uri: string): Promise<void>;
  removeAll(): Promise<void>;
}
