import { renderAppImages } from './render-app-images';
import { renderIcons } from './render-icons';
import { renderIllustrations } from './render-illustrations';
import { renderPins } from './render-pins';

const RENDERERS = new Map([
  ['app', renderAppImages],
  ['icons', renderIcons],
  ['illustrations', renderIllustrations],
  ['pins', renderPins],
]);

/** Renders the named groups of assets, or all of them when none is named. */
async function renderAssets(groupNames: string[]): Promise<void> {
  const knownNames = [...RENDERERS.keys()];
  for (const groupName of groupNames.length > 0 ? groupNames : knownNames) {
    const renderGroup = RENDERERS.get(groupName);
    if (!renderGroup) {
      throw new Error(`group must be one of ${knownNames.join(', ')}, received "${groupName}"`);
    }
    await renderGroup();
  }
}

void renderAssets(process.argv.slice(2));
