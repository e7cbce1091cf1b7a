export interface PickedImage {
  /** A local URI for showing the image before its upload has finished. */
  previewUri: string;
  byteCount: number;
  contentType: string;
  /** Reads the bytes to send as the body of the upload. Can be called again for a retry. */
  readBytes(): Promise<ArrayBuffer>;
}

export type ImagePickerResult =
  { kind: 'picked'; images: PickedImage[] } | { kind: 'cancelled' } | { kind: 'denied' };

export interface ImagePicker {
  /**
   * Picks from the photo library and resizes to `MAX_PHOTO_EDGE_PIXELS`. Rejects when a file cannot
   * be read as an image. Older Android pickers ignore `maxCount`, so the caller checks the count.
   */
  pickImages(maxCount: number): Promise<ImagePickerResult>;
}
