/** Checks what can be known about a release build without the iOS and Android SDKs. */
import { describe } from 'node:test';
import { checkAndroidConfig } from './check-android-config';
import { checkBundle } from './check-bundle';
import { checkIosConfig } from './check-ios-config';
import { checkSettings } from './check-settings';
import { introspectNativeConfig } from './native-config';

const nativeConfig = introspectNativeConfig();

describe('production settings', checkSettings);
describe('Info.plist', () => checkIosConfig(nativeConfig));
describe('AndroidManifest.xml', () => checkAndroidConfig(nativeConfig));
describe('iOS bundle', () => checkBundle('ios'));
describe('Android bundle', () => checkBundle('android'));
