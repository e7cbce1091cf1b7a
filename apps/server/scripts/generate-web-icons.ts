/** Copies the web pages' icons into data/, so that production needs no 90 MB icon package. */
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { CATEGORY_STYLES } from '@takeout/domain/listing/category';

const ICON_NAMES = [
  ...Object.values(CATEGORY_STYLES).map(({ icon }) => icon),
  ...['call', 'check_circle', 'cloud_off', 'delete', 'directions', 'eco', 'event_busy'],
  ...['local_shipping', 'location_on', 'mail', 'search_off', 'storefront'],
];

function readPathData(name: string): string | undefined {
  const fileName = `@material-symbols/svg-400/rounded/${name}-fill.svg`;
  const svg = readFileSync(createRequire(import.meta.url).resolve(fileName), 'utf8');
  return / d="([^"]+)"/.exec(svg)?.[1];
}

const icons = Object.fromEntries(ICON_NAMES.toSorted().map((name) => [name, readPathData(name)]));
writeFileSync(
  new URL('../data/web-icons.json', import.meta.url),
  `${JSON.stringify(icons, null, 2)}\n`,
);
