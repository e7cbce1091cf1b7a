import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { CATEGORY_STYLES } from '@takeout/domain/listing/category';
import { ASSET_DIRECTORY, writeFormattedFile } from './asset-files';
import { ICON_NAMES } from './icon-names';
import { readSymbolPath } from './material-symbols';

export async function renderIcons(): Promise<void> {
  const categoryIconNames = Object.values(CATEGORY_STYLES).map(({ icon }) => `${icon}-fill`);
  const names = [...ICON_NAMES, ...categoryIconNames].sort();
  const pathsByName = Object.fromEntries(names.map((name) => [name, readSymbolPath(name)]));
  await mkdir(ASSET_DIRECTORY, { recursive: true });
  await writeFormattedFile(path.join(ASSET_DIRECTORY, 'icons.json'), JSON.stringify(pathsByName));
}
