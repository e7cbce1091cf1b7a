import assert from 'node:assert/strict';
import { it } from 'node:test';
import { runExpo } from './run-expo';

export function checkSettings(): void {
  for (const apiUrl of ['', 'http://api.takeout.example', 'api.takeout.example']) {
    it(`refuses EXPO_PUBLIC_API_URL="${apiUrl}"`, () => {
      assert.throws(
        () => runExpo(['config'], { EXPO_PUBLIC_API_URL: apiUrl }),
        /EXPO_PUBLIC_API_URL must be an HTTPS origin/,
      );
    });
  }

  it('refuses an empty GOOGLE_MAPS_API_KEY', () => {
    assert.throws(
      () => runExpo(['config'], { GOOGLE_MAPS_API_KEY: '' }),
      /GOOGLE_MAPS_API_KEY must be set/,
    );
  });
}
