import CropPicker from 'react-native-image-crop-picker';
import { nativeImagePicker } from '../../src/native/image-picker';

jest.mock('react-native-image-crop-picker', () => ({ openPicker: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ arrayBuffer: async () => `bytes of ${uri}` })),
}));

const openPicker = jest.mocked(CropPicker.openPicker);

it('asks for at most maxCount JPEG photos of at most 1600 px', async () => {
  openPicker.mockResolvedValue([]);

  await nativeImagePicker.pickImages(6);

  expect(openPicker.mock.lastCall[0]).toMatchObject({
    mediaType: 'photo',
    maxFiles: 6,
    forceJpg: true,
    compressImageMaxWidth: 1600,
    compressImageMaxHeight: 1600,
  });
});

it.each(['/cache/photo.jpg', 'file:///cache/photo.jpg'])('reads the image at %s', async (path) => {
  openPicker.mockResolvedValue([{ path, size: 1234, mime: 'image/jpeg' }]);

  const [image] = (await nativeImagePicker.pickImages(1)).images;

  expect(image).toMatchObject({
    previewUri: 'file:///cache/photo.jpg',
    byteCount: 1234,
    contentType: 'image/jpeg',
  });
  expect(await image.readBytes()).toBe('bytes of file:///cache/photo.jpg');
});

it.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
])('reports %s as %s', async (code, kind) => {
  openPicker.mockRejectedValue(Object.assign(new Error(code), { code }));

  expect(await nativeImagePicker.pickImages(1)).toEqual({ kind });
});

it('rejects when the file is not an image', async () => {
  const error = Object.assign(new Error('Invalid image'), { code: 'E_NO_IMAGE_DATA_FOUND' });
  openPicker.mockRejectedValue(error);

  await expect(nativeImagePicker.pickImages(1)).rejects.toBe(error);
});
