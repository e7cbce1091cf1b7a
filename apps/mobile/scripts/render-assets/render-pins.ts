import path from 'node:path';
import { CATEGORIES } from '@takeout/domain/listing/category';
import { listingTypeSchema } from '@takeout/domain/listing/listing';
import sharp from 'sharp';
import {
  CLUSTER_COUNT_STEPS,
  getListingPinName,
  PIN_SIZES,
  type ListingPinSpec,
} from '../../src/ui/pin-specs';
import { resetAssetDirectory, writeImageModule } from './asset-files';
import { drawClusterPin, drawListingPin, SHADOW_FILTER } from './pin-shapes';

const SUFFIX_BY_SCALE = new Map([
  [1, ''],
  [2, '@2x'],
  [3, '@3x'],
]);

interface Pin {
  name: string;
  shape: string;
  size: { width: number; height: number };
  /** Enlarges `shape` to fill `size`. */
  zoom?: number;
}

function listListingPinSpecs(): ListingPinSpec[] {
  return CATEGORIES.flatMap((category) =>
    listingTypeSchema.options.flatMap((type) =>
      [false, true].flatMap((ecoBox) =>
        [false, true].map((isSelected) => ({ category, type, ecoBox, isSelected })),
      ),
    ),
  );
}

function listPins(): Pin[] {
  const listingPins = listListingPinSpecs().map((spec) => {
    const size = spec.isSelected ? PIN_SIZES.selected : PIN_SIZES.listing;
    const zoom = size.width / PIN_SIZES.listing.width;
    return { name: getListingPinName(spec), shape: drawListingPin(spec), size, zoom };
  });
  const clusterPins = CLUSTER_COUNT_STEPS.map((count) => ({
    name: `cluster_${count}`,
    shape: drawClusterPin(count),
    size: PIN_SIZES.cluster,
  }));
  return [...listingPins, ...clusterPins];
}

function createPinSvg({ shape, size, zoom = 1 }: Pin, scale: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width * scale}" height="${size.height * scale}">${SHADOW_FILTER}<g transform="scale(${zoom * scale})">${shape}</g></svg>`;
}

export async function renderPins(): Promise<void> {
  const outputDirectory = await resetAssetDirectory('pins');
  const pins = listPins();
  for (const pin of pins) {
    for (const [scale, suffix] of SUFFIX_BY_SCALE) {
      await sharp(Buffer.from(createPinSvg(pin, scale)))
        .png({ palette: true, dither: 0, effort: 4 })
        .toFile(path.join(outputDirectory, `${pin.name}${suffix}.png`));
    }
  }
  await writeImageModule(
    outputDirectory,
    'PIN_IMAGES',
    pins.map(({ name }) => `${name}.png`),
  );
}
