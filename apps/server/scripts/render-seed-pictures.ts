/** Renders the seed's pictures to dev/seed/pictures. They are committed, as rendering is slow. */
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { icons } from '@iconify-json/fluent-emoji';
import { CATEGORIES, type Category } from '@takeout/domain/listing/category';
import sharp from 'sharp';
import { getCyclicItem } from '../dev/seed/random';
import { SEED_PICTURE_DIRECTORY } from '../dev/seed/seed-pictures';

const WIDTH = 1200;
const HEIGHT = 900;

/** Fluent Emoji names. Index n of `dishes` suits dish n of the category's menu. */
const ILLUSTRATIONS: Record<Category, { dishes: string[]; sides: [string, string] }> = {
  bento: {
    dishes: ['bento-box', 'rice-ball', 'bento-box', 'poultry-leg', 'bento-box'],
    sides: ['teacup-without-handle', 'chopsticks'],
  },
  curry: {
    dishes: ['curry-rice', 'shallow-pan-of-food', 'curry-rice', 'pot-of-food', 'curry-rice'],
    sides: ['flatbread', 'hot-pepper'],
  },
  ramen: { dishes: ['steaming-bowl'], sides: ['fish-cake-with-swirl', 'dumpling'] },
  sushi: { dishes: ['sushi'], sides: ['teacup-without-handle', 'shrimp'] },
  washoku: {
    dishes: ['cooked-rice', 'fish', 'fried-shrimp', 'rice-ball', 'oden'],
    sides: ['teacup-without-handle', 'dango'],
  },
  burger: {
    dishes: ['hamburger', 'hamburger', 'hamburger', 'hamburger', 'hot-dog'],
    sides: ['french-fries', 'cup-with-straw'],
  },
  pizza: { dishes: ['pizza'], sides: ['tomato', 'herb'] },
  chinese: {
    dishes: ['pot-of-food', 'dumpling', 'takeout-box', 'poultry-leg', 'dumpling'],
    sides: ['moon-cake', 'hot-pepper'],
  },
  korean: {
    dishes: ['shallow-pan-of-food', 'poultry-leg', 'sushi', 'pot-of-food'],
    sides: ['leafy-green', 'garlic'],
  },
  western: {
    dishes: ['cut-of-meat', 'cooking', 'spaghetti', 'meat-on-bone', 'fried-shrimp'],
    sides: ['green-salad', 'baguette-bread'],
  },
  cafe_sweets: {
    dishes: ['pancakes', 'shortcake', 'sandwich', 'custard', 'doughnut'],
    sides: ['hot-beverage', 'strawberry'],
  },
  other: {
    dishes: ['falafel', 'taco', 'falafel', 'stuffed-flatbread'],
    sides: ['lemon', 'cup-with-straw'],
  },
};

const TABLECLOTH_COLORS = [
  '#F2B872',
  '#8FC1B5',
  '#E9967A',
  '#9DB4D9',
  '#C9B27C',
  '#B7CC8E',
  '#E7A9B4',
];
const PICTURES_PER_CATEGORY = 5;

function drawEmoji(name: string, centerX: number, centerY: number, size: number): string {
  const icon = icons.icons[name];
  if (!icon) throw new Error(`name must be a Fluent Emoji icon, received "${name}"`);
  return `<svg x="${centerX - size / 2}" y="${centerY - size / 2}" width="${size}" height="${size}" viewBox="0 0 32 32">${icon.body}</svg>`;
}

/** A dish on a plate, on a checked tablecloth. The square centre crop holds the whole plate. */
function renderPicture(dish: string, sides: [string, string], color: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <pattern id="check" width="150" height="150" patternUnits="userSpaceOnUse" patternTransform="rotate(12)">
      <rect width="75" height="150" fill="#FFF" opacity=".16"/><rect width="150" height="75" fill="#FFF" opacity=".16"/>
    </pattern>
    <rect width="100%" height="100%" fill="${color}"/><rect width="100%" height="100%" fill="url(#check)"/>
    <circle cx="608" cy="468" r="372" opacity=".12"/><circle cx="600" cy="450" r="370" fill="#FFFDF9"/>
    <circle cx="600" cy="450" r="312" fill="#F6F0E6"/>
    ${drawEmoji(dish, 600, 440, 540)}${drawEmoji(sides[0], 135, 640, 220)}${drawEmoji(sides[1], 1075, 560, 190)}
  </svg>`;
  return sharp(Buffer.from(svg)).webp({ quality: 80 }).toBuffer();
}

await mkdir(SEED_PICTURE_DIRECTORY, { recursive: true });
for (const [categoryIndex, category] of CATEGORIES.entries()) {
  const { dishes, sides } = ILLUSTRATIONS[category];
  for (let index = 0; index < PICTURES_PER_CATEGORY; index++) {
    const color = getCyclicItem(TABLECLOTH_COLORS, categoryIndex + index);
    const picture = await renderPicture(getCyclicItem(dishes, index), sides, color);
    await writeFile(join(SEED_PICTURE_DIRECTORY, `${category}-${index + 1}.webp`), picture);
  }
}
