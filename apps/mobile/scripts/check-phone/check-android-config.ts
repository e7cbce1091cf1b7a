import assert from 'node:assert/strict';
import { it } from 'node:test';
import type { NativeConfig } from './native-config';
import { RELEASE_SETTINGS } from './run-expo';

export function checkAndroidConfig({ manifest }: NativeConfig): void {
  const [application] = manifest.application ?? [];

  /** A blocked permission stays in the manifest with `tools:node="remove"`. */
  function listPermissions({ isBlocked }: { isBlocked: boolean }): string[] {
    return (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace(/.*\./, ''))
      .sort();
  }

  it('requests only the permissions that the app uses', () => {
    assert.deepEqual(listPermissions({ isBlocked: false }), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      // The image picker does not open without it on Android 10 and earlier.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  for (const permission of [
    'ACCESS_BACKGROUND_LOCATION',
    'AD_ID',
    'READ_MEDIA_IMAGES',
    'RECORD_AUDIO',
  ]) {
    it(`blocks ${permission}`, () => {
      assert.ok(listPermissions({ isBlocked: true }).includes(permission));
    });
  }

  it('contains the Maps key', () => {
    const entry = application?.['meta-data']?.find(
      ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
    );
    assert.equal(entry?.$['android:value'], RELEASE_SETTINGS.GOOGLE_MAPS_API_KEY);
  });

  it('handles takeoutfinder: links and no development scheme', () => {
    const schemes = application?.activity
      ?.flatMap((activity) => activity['intent-filter'] ?? [])
      .flatMap((filter) => filter.data ?? [])
      .map(({ $ }) => $['android:scheme']);
    assert.deepEqual(schemes, ['takeoutfinder']);
  });
}
