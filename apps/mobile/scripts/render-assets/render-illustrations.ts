import path from 'node:path';
import { icons as fluentEmoji } from '@iconify-json/fluent-emoji';
import sharp from 'sharp';
import { resetAssetDirectory, writeImageModule } from './asset-files';

const SIZE_PIXELS = 432;

const EMOJI_BY_NAME = {
  bento: 'bento-box',
  blocked: 'shield',
  curry: 'curry-rice',
  heart: 'red-heart',
  japan: 'map-of-japan',
  leaf: 'seedling',
  location: 'compass',
  lock: 'locked',
  map: 'world-map',
  offline: 'satellite-antenna',
  ramen: 'steaming-bowl',
  riceBall: 'rice-ball',
  search: 'magnifying-glass-tilted-left',
  shop: 'red-paper-lantern',
  sushi: 'sushi',
  truck: 'delivery-truck',
  warning: 'construction',
};

function createEmojiSvg(emojiName: string): string {
  const emoji = fluentEmoji.icons[emojiName];
  if (!emoji) throw new Error(`Fluent Emoji has no icon named "${emojiName}"`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PIXELS}" height="${SIZE_PIXELS}" viewBox="0 0 32 32">${emoji.body}</svg>`;
}

export async function renderIllustrations(): Promise<void> {
  const outputDirectory = await resetAssetDirectory('illustrations');
  const fileNames = [];
  for (const [name, emojiName] of Object.entries(EMOJI_BY_NAME)) {
    const fileName = `${name}.webp`;
    await sharp(Buffer.from(createEmojiSvg(emojiName)))
      .webp({ quality: 88 })
      .toFile(path.join(outputDirectory, fileName));
    fileNames.push(fileName);
  }
  await writeImageModule(outputDirectory, 'ILLUSTRATION_IMAGES', fileNames);
}
