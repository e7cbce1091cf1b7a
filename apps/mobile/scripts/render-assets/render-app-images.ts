import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { LIGHT_COLORS } from '../../src/ui/theme/colors';
import { resetAssetDirectory } from './asset-files';

const SIZE_PIXELS = 1024;
const { accent, background } = LIGHT_COLORS;

/** A paper bag with a map pin cut out of it, centred on a 100 × 100 grid. */
function drawLogo(scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="M39 35v-5a11 11 0 0 1 22 0v5" fill="none" stroke="${background}" stroke-width="4.5"/>
    <path fill="${background}" fill-rule="evenodd" d="M30 33h40a4 4 0 0 1 4 3.7l2.6 38a6 6 0 0 1-6 6.3H29.4a6 6 0 0 1-6-6.3l2.6-38a4 4 0 0 1 4-3.7Z
      M50 73c5-6 11.5-11.5 11.5-19a11.5 11.5 0 0 0-23 0c0 7.5 6.5 13 11.5 19Z"/>
    <circle cx="50" cy="54" r="4.4" fill="${background}"/>
  </g>`;
}

function rasterize(shape: string): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PIXELS}" height="${SIZE_PIXELS}" viewBox="0 0 100 100">${shape}</svg>`;
  return sharp(Buffer.from(svg));
}

export async function renderAppImages(): Promise<void> {
  const outputDirectory = await resetAssetDirectory('app');
  const images = {
    // The App Store rejects an icon that has an alpha channel.
    'icon.png': rasterize(drawLogo(1)).flatten({ background: accent }),
    // Android may mask everything outside the central 61%.
    'adaptive-icon.png': rasterize(drawLogo(0.68)),
    'splash.png': rasterize(`<circle cx="50" cy="50" r="50" fill="${accent}"/>${drawLogo(0.9)}`),
  };
  for (const [fileName, image] of Object.entries(images)) {
    await image.toFile(path.join(outputDirectory, fileName));
  }
}
