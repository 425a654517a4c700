/** Resolves to the temporary URIs of JPEGs of at most 2,000 px, or to an empty list when the user cancels. */
export interface PhotoPicker {
  takePhoto(): Promise<string[]>;
  choosePhotos(maxCount: number): Promise<string[]>;
}
