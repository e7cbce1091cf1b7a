import { MAX_PHOTO_EDGE_PIXELS } from '@takeout/domain/listing/photo';
import type { ImagePicker, PickedImage } from '@takeout/mobile/src/services/image-picker';
import { createElement } from './create-element';

function chooseFiles(): Promise<File[]> {
  return new Promise((resolve) => {
    const input = createElement('input', { type: 'file', accept: 'image/*', multiple: true });
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

/** Resizes to a JPEG, as the phone's picker does. Rejects for a file that is not an image. */
async function resizeImage(file: File): Promise<PickedImage> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return {
    previewUri: URL.createObjectURL(blob),
    byteCount: blob.size,
    contentType: blob.type,
    readBytes: () => blob.arrayBuffer(),
  };
}

export const browserImagePicker: ImagePicker = {
  async pickImages() {
    const files = await chooseFiles();
    if (files.length === 0) return { kind: 'cancelled' };
    return { kind: 'picked', images: await Promise.all(files.map(resizeImage)) };
  },
};
