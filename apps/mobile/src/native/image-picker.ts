import { MAX_PHOTO_EDGE_PIXELS } from '@takeout/domain/listing/photo';
import { File } from 'expo-file-system';
import CropPicker, { type Image } from 'react-native-image-crop-picker';
import type { ImagePicker, PickedImage } from '../services/image-picker';

const JPEG_QUALITY = 0.85;

function toPickedImage({ path, size, mime }: Image): PickedImage {
  // Android returns a URI and iOS a bare path.
  const uri = path.startsWith('/') ? `file://${path}` : path;
  return {
    previewUri: uri,
    byteCount: size,
    contentType: mime,
    readBytes: () => new File(uri).arrayBuffer(),
  };
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Object && 'code' in error && error.code === code;
}

export const nativeImagePicker: ImagePicker = {
  async pickImages(maxCount) {
    try {
      const images = await CropPicker.openPicker({
        mediaType: 'photo',
        multiple: true,
        maxFiles: maxCount,
        // The server cannot decode HEIC.
        forceJpg: true,
        compressImageMaxWidth: MAX_PHOTO_EDGE_PIXELS,
        compressImageMaxHeight: MAX_PHOTO_EDGE_PIXELS,
        compressImageQuality: JPEG_QUALITY,
      });
      return { kind: 'picked', images: images.map(toPickedImage) };
    } catch (error) {
      if (hasErrorCode(error, 'E_PICKER_CANCELLED')) return { kind: 'cancelled' };
      if (hasErrorCode(error, 'E_NO_LIBRARY_PERMISSION')) return { kind: 'denied' };
      throw error;
    }
  },
};
