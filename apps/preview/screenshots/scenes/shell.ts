import { getDemoListingId } from '@takeout/server/dev/seed/demo-listings';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'deep-link', link: `takeoutfinder://l/${getDemoListingId('Corner Bento')}` },
];
