import { readdirSync } from 'node:fs';
import eslint from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const MOBILE_SOURCE = './apps/mobile/src';

/** A layer may import its own level and the levels before it. */
const MOBILE_LAYERS = [
  ['i18n', 'ui', 'services'],
  ['state', 'components'],
  ['features'],
  ['shell'],
];

const layerZones = MOBILE_LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer.map((name) => `${MOBILE_SOURCE}/${name}`),
  from: MOBILE_LAYERS.slice(index + 1)
    .flat()
    .map((name) => `${MOBILE_SOURCE}/${name}`),
  message: 'Imports go one way: ui and services, state and components, features, shell.',
}));

const featureNames = readdirSync(new URL(`${MOBILE_SOURCE}/features`, import.meta.url));
const featureZones = featureNames.map((name) => ({
  target: `${MOBILE_SOURCE}/features/${name}`,
  from: `${MOBILE_SOURCE}/features`,
  except: [`./${name}`],
  message: 'Features do not import each other. Move shared code to components/ or state/.',
}));

const boundaryZones = [
  { target: './packages/domain', from: './apps', message: 'The domain imports no application.' },
  {
    target: MOBILE_LAYERS.flat().map((name) => `${MOBILE_SOURCE}/${name}`),
    from: `${MOBILE_SOURCE}/native`,
    message: 'Only apps/mobile/index.ts imports native adapters.',
  },
  {
    target: ['./packages/domain/src', './apps/server/src', MOBILE_SOURCE, './apps/mobile/index.ts'],
    from: [
      './packages/domain/test',
      './apps/server/bench',
      './apps/server/dev',
      './apps/server/test',
      './apps/mobile/dev',
      './apps/mobile/test',
      './apps/preview',
    ],
    message: 'Release code does not import dev, test, benchmark or preview code.',
  },
  {
    target: MOBILE_SOURCE,
    from: './apps/server',
    message: 'The app reaches the server over HTTP.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this.';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'apps/mobile/android/', 'apps/mobile/ios/']),
  eslint.configs.recommended,
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [...layerZones, ...featureZones, ...boundaryZones],
        },
      ],
      // These rules parse every imported package, and tsc already reports the same faults.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.strict],
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['packages/domain/src/**', 'apps/mobile/src/**', 'apps/mobile/index.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
        ...['localeCompare', 'toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map(
          (property) => ({
            property,
            message:
              'The result varies with the OS and its calendar. Use the domain or i18n helpers.',
          }),
        ),
      ],
    },
  },
);
