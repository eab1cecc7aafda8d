export interface PhotoPicker {
  /** Opens the system picker. Returns the URIs of temporary copies; none if the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
}
