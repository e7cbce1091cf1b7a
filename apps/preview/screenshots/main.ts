import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { seedDemoListings } from '@takeout/server/dev/seed/demo-seed';
import { program } from 'commander';
import { startApiServer } from '../harness/api-server';
import { startPreviewHost } from '../harness/preview-host';
import { captureScene } from './capture-scene';
import { writeContactSheet } from './contact-sheet';
import type { Scene } from './scene';
import { listDevices } from './variants';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../../screenshots');
const SCENE_DIRECTORY = path.join(import.meta.dirname, 'scenes');
const SCENES_PER_OVERVIEW = 8;
const PIXEL_RATIO = 2;

const options = program
  .description('Captures the screens of the app into screenshots/.')
  .option('--scene <pattern>', 'a regular expression for "feature/scene"', '')
  .option('--variant <pattern>', 'a regular expression for variants such as "ja-dark"', '')
  .option('--photo-directory <directory>', "photos that replace the seed's pictures")
  .parse()
  .opts<{ scene: string; variant: string; photoDirectory?: string }>();

async function loadFeatures(): Promise<{ feature: string; scenes: Scene[] }[]> {
  const features = [];
  for (const fileName of readdirSync(SCENE_DIRECTORY)) {
    const feature = path.parse(fileName).name;
    const sceneModule: { scenes: Scene[] } = await import(`./scenes/${fileName}`);
    const scenes = sceneModule.scenes.filter(({ name }) =>
      `${feature}/${name}`.match(options.scene),
    );
    if (scenes.length > 0) features.push({ feature, scenes });
  }
  if (features.length === 0) program.error(`No scene matches --scene "${options.scene}"`);
  return features;
}

const features = await loadFeatures();
const host = await startPreviewHost();
const api = await startApiServer();
const browserContext = await host.createContext(PIXEL_RATIO);
const environment = { browserContext, previewUrl: host.previewUrl, api };

/** Writes each variant of `scene` and their contact sheet, and returns the images. */
async function writeScene(feature: string, scene: Scene): Promise<Buffer[]> {
  const sceneDirectory = path.join(OUTPUT_DIRECTORY, feature, scene.name);
  mkdirSync(sceneDirectory, { recursive: true });
  const images = [];
  for (const device of listDevices(scene, options.variant)) {
    const capture = await captureScene(environment, scene, device);
    for (const [variantName, image] of capture.images) {
      writeFileSync(path.join(sceneDirectory, `${variantName}.png`), image);
      images.push(image);
    }
    if (capture.errors.length > 0) {
      console.error(`${feature}/${scene.name} failed: ${capture.errors.join('\n')}`);
      process.exitCode = 1;
      break;
    }
  }
  if (images.length > 0) {
    await writeContactSheet(images, `${sceneDirectory}.png`);
    console.log(`${sceneDirectory}.png`);
  }
  return images;
}

try {
  await seedDemoListings(api.database, {
    now: api.clock.now(),
    photoDirectory: options.photoDirectory,
  });
  for (const { feature, scenes } of features) {
    const firstImages = [];
    for (const scene of scenes) firstImages.push(...(await writeScene(feature, scene)).slice(0, 1));
    for (let page = 1; firstImages.length > 0; page += 1) {
      const overviewFile = path.join(OUTPUT_DIRECTORY, `${feature}-${page}.png`);
      await writeContactSheet(firstImages.splice(0, SCENES_PER_OVERVIEW), overviewFile);
      console.log(overviewFile);
    }
  }
} finally {
  await host.close();
  await api.close();
}
