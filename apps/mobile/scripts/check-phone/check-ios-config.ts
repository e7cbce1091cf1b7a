import assert from 'node:assert/strict';
import { it } from 'node:test';
import englishLocale from '../../locales/en.json';
import japaneseLocale from '../../locales/ja.json';
import type { NativeConfig } from './native-config';

/** expo-dev-launcher removes this string from a release build in an Xcode build phase. */
const DEVELOPMENT_PURPOSE_KEY = 'NSLocalNetworkUsageDescription';

function getPurposeStrings(plist: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(plist).filter(
      ([key]) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_PURPOSE_KEY,
    ),
  );
}

export function checkIosConfig({ config, infoPlist }: NativeConfig): void {
  it("has the app's own purpose strings and no default from a plugin", () => {
    assert.deepEqual(getPurposeStrings(infoPlist), getPurposeStrings(englishLocale.ios));
  });

  it('translates the name and every purpose string into Japanese', () => {
    assert.deepEqual(Object.keys(japaneseLocale.ios), Object.keys(englishLocale.ios));
    for (const text of Object.values(japaneseLocale.ios)) assert.match(text, /[ぁ-ヶ]/);
  });

  it('asks for the location only while the app is in use', () => {
    const locationKeys = Object.keys(infoPlist).filter((key) => key.startsWith('NSLocation'));
    assert.deepEqual(locationKeys, ['NSLocationWhenInUseUsageDescription']);
    assert.equal(infoPlist.UIBackgroundModes, undefined);
  });

  it('has no microphone or tracking string, and declares that it does not track', () => {
    assert.equal(infoPlist.NSMicrophoneUsageDescription, undefined);
    assert.equal(infoPlist.NSUserTrackingUsageDescription, undefined);
    assert.equal(config.ios?.privacyManifests?.NSPrivacyTracking, false);
  });

  it('handles takeoutfinder: links', () => {
    assert.ok(
      infoPlist.CFBundleURLTypes?.some((type) => type.CFBundleURLSchemes.includes('takeoutfinder')),
    );
  });
}
