import type { ImagePicker, ImagePickerResult, PickedImage } from '../src/services/image-picker';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];

export function buildPickedImage(overrides: Partial<PickedImage> = {}): PickedImage {
  return {
    previewUri: 'file:///picked.jpg',
    byteCount: JPEG_SIGNATURE.length,
    contentType: 'image/jpeg',
    readBytes: async () => new Uint8Array(JPEG_SIGNATURE).buffer,
    ...overrides,
  };
}

export interface FakeImagePicker extends ImagePicker {
  /** The outcome of every following pick. Initially one image. */
  result: ImagePickerResult;
}

export function createFakeImagePicker(): FakeImagePicker {
  const imagePicker: FakeImagePicker = {
    result: { kind: 'picked', images: [buildPickedImage()] },
    pickImages: async () => imagePicker.result,
  };
  return imagePicker;
}
