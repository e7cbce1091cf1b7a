import { localeSchema, type Locale } from '@takeout/domain/account/user';
import type { DeviceOptions } from '../harness/app-page';
import type { Scene } from './scene';

export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
}

/** The variants of one device share a launch, because the app follows a change of colour scheme. */
export interface Device extends DeviceOptions {
  language: Locale;
  variants: Variant[];
}

function createRegularDevice(language: Locale): Device {
  const colorSchemes = ['light', 'dark'] as const;
  return {
    language,
    variants: colorSchemes.map((colorScheme) => ({
      name: `${language}-${colorScheme}`,
      colorScheme,
    })),
  };
}

function createConstrainedDevices(language: Locale): Device[] {
  return [
    {
      language,
      width: 320,
      height: 640,
      variants: [{ name: `${language}-narrow`, colorScheme: 'light' }],
    },
    {
      language,
      fontScale: 2,
      variants: [{ name: `${language}-large-text`, colorScheme: 'light' }],
    },
  ];
}

const LANGUAGES = [...localeSchema.options].sort();

/** Returns the devices that capture `scene`, each with its variants that match `variantPattern`. */
export function listDevices(scene: Scene, variantPattern: string): Device[] {
  return [
    ...LANGUAGES.map(createRegularDevice),
    ...(scene.isMain ? LANGUAGES.flatMap(createConstrainedDevices) : []),
  ]
    .map((device) => ({
      ...device,
      variants: device.variants.filter(({ name }) => name.match(variantPattern)),
    }))
    .filter((device) => device.variants.length > 0);
}
