import { ApiError } from '@takeout/domain/api/api-error';
import { MAX_PHOTO_EDGE_PIXELS } from '@takeout/domain/listing/photo';
import { encode } from 'blurhash';
import sharp, { type Sharp } from 'sharp';

/** Admits the 24-megapixel default of current phones. */
const MAX_PIXEL_COUNT = 25_000_000;
/** The shorter edge: a list row's photo at three pixels per point. */
const THUMBNAIL_EDGE_PIXELS = 360;
const BLURHASH_EDGE_PIXELS = 16;
const BLURHASH_COMPONENTS = [4, 3] as const;
const JPEG_OPTIONS = { quality: 80 };

/** The first bytes of JPEG, PNG and WebP, so that no upload reaches sharp's other decoders. */
const IMAGE_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

export interface ProcessedPhoto {
  image: Buffer;
  thumbnail: Buffer;
  blurhash: string;
}

function rejectImage(): never {
  throw new ApiError('invalid_image', 'The body must be a complete JPEG, PNG or WebP image');
}

/** Reads only the header, so that an enormous image is refused before it is decoded. */
async function openImage(upload: Buffer): Promise<Sharp> {
  if (!IMAGE_SIGNATURE.test(upload.toString('hex', 0, 12))) rejectImage();
  // The default, 'warning', refuses the slightly malformed JPEGs that some phone cameras write.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const { width, height } = await image.metadata().catch(rejectImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'image_too_many_pixels',
      `An image has at most ${MAX_PIXEL_COUNT} pixels, received ${width} x ${height}`,
    );
  }
  return image;
}

async function createBlurhash(image: Buffer): Promise<string> {
  const { data, info } = await sharp(image)
    .resize(BLURHASH_EDGE_PIXELS, BLURHASH_EDGE_PIXELS, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return encode(new Uint8ClampedArray(data), info.width, info.height, ...BLURHASH_COMPONENTS);
}

/** Re-encodes `upload` as upright sRGB JPEGs. sharp writes no metadata, so no GPS position remains. */
export async function processPhoto(upload: Buffer): Promise<ProcessedPhoto> {
  const source = await openImage(upload);
  const image = await source
    .resize(MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer()
    .catch(rejectImage);
  const thumbnail = await sharp(image)
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
      fit: 'outside',
      withoutEnlargement: true,
    })
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
  return { image, thumbnail, blurhash: await createBlurhash(thumbnail) };
}
