import type { Locale } from '@takeout/domain/account/user';
import type { DeviceOptions } from '../harness/app-page';
import type { Scene } from './scene';

export interface Variant extends DeviceOptions {
  name: string;
  language: Locale;
}

const COMMON_VARIANTS: Variant[] = [
  { name: 'en-light', language: 'en' },
  { name: 'ja-light', language: 'ja' },
  { name: 'en-dark', language: 'en', colorScheme: 'dark' },
  { name: 'ja-dark', language: 'ja', colorScheme: 'dark' },
];

const MAIN_VARIANTS: Variant[] = [
  { name: 'en-narrow', language: 'en', width: 320, height: 640 },
  { name: 'ja-narrow', language: 'ja', width: 320, height: 640 },
  { name: 'en-large-text', language: 'en', fontScale: 2 },
  { name: 'ja-large-text', language: 'ja', fontScale: 2 },
];

export function listVariants(scene: Scene): Variant[] {
  return scene.isMain ? [...COMMON_VARIANTS, ...MAIN_VARIANTS] : COMMON_VARIANTS;
}
