import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, it } from 'node:test';
import { runExpo } from './run-expo';

const MAX_BYTECODE_BYTES = 6_000_000;

const NON_RELEASE_MODULE_PATTERN =
  /apps\/(preview|server|mobile\/(dev|scripts|test))\/|packages\/domain\/test\/|node_modules\/(leaflet|react-native-web|sql\.js)\//;

export function checkBundle(platform: 'ios' | 'android'): void {
  const outputDirectory = path.join('dist', platform);
  let bundleFile = '';

  before(() => {
    runExpo(['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory]);
    const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
    bundleFile = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  });

  it('contains the native adapters and no dev, test or preview module', () => {
    const sources: string[] = JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8')).sources;
    assert.ok(
      sources.some((source) => source.endsWith('apps/mobile/src/native/native-services.ts')),
    );
    assert.deepEqual(
      sources.filter((source) => NON_RELEASE_MODULE_PATTERN.test(source)),
      [],
    );
  });

  it('is under 6 MB of Hermes bytecode', (context) => {
    const byteCount = statSync(bundleFile).size;
    context.diagnostic(`${(byteCount / 1_000_000).toFixed(2)} MB`);
    assert.equal(path.extname(bundleFile), '.hbc');
    assert.ok(byteCount < MAX_BYTECODE_BYTES, `${bundleFile} has ${byteCount} bytes`);
  });
}
