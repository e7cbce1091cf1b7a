import { z } from 'zod';

/** In display order: the most common takeout first. */
export const CATEGORIES = [
  'bento',
  'curry',
  'ramen',
  'sushi',
  'washoku',
  'burger',
  'pizza',
  'chinese',
  'korean',
  'western',
  'cafe_sweets',
  'other',
] as const;

export const categorySchema = z.enum(CATEGORIES);

export type Category = z.infer<typeof categorySchema>;

/** `color` carries a white glyph. `icon` names a Material Symbol. */
export const CATEGORY_STYLES = {
  bento: { color: '#5C7A12', icon: 'bento' },
  curry: { color: '#946A00', icon: 'japanese_curry' },
  ramen: { color: '#C8401B', icon: 'ramen_dining' },
  sushi: { color: '#0B7A99', icon: 'set_meal' },
  washoku: { color: '#2F4B8F', icon: 'washoku' },
  burger: { color: '#7A4A24', icon: 'lunch_dining' },
  pizza: { color: '#B85C00', icon: 'local_pizza' },
  chinese: { color: '#A3162B', icon: 'takeout_dining' },
  korean: { color: '#8A3FB0', icon: 'outdoor_grill' },
  western: { color: '#1F6FD0', icon: 'dinner_dining' },
  cafe_sweets: { color: '#C2367E', icon: 'local_cafe' },
  other: { color: '#5F6670', icon: 'restaurant' },
} as const satisfies Record<Category, { color: string; icon: string }>;
