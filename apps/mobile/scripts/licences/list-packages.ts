import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

/** Expo and React Native list these as dependencies, but they run at build time and never ship. */
const BUILD_TOOL_NAME = new RegExp(
  [
    '^@babel/(?!runtime$)',
    '^@expo/(cli|config|env|fingerprint|image-utils|local-build|metro|plist|prebuild|schema)',
    '^@react-native/(babel|codegen|community-cli|gradle|jest|metro)',
    '^@types/',
    '^(babel-|metro-(?!runtime$)|expo-dev-|expo-modules-autolinking$)',
    '^(commander|glob|hermes-compiler|tinyglobby|yargs)$',
  ].join('|'),
);

const LICENCE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;

interface Manifest {
  name: string;
  private?: boolean;
  license?: string;
  dependencies?: Record<string, string>;
}

export interface LicensedPackage {
  name: string;
  licence: string;
  /** The package's own licence files. Empty when it publishes none. */
  text: string;
}

function findPackageDirectory(name: string, dependentDirectory: string): string {
  const directory = createRequire(path.join(dependentDirectory, 'package.json'))
    // A subpath, because a bare name such as "events" would resolve to Node's own module.
    .resolve.paths(`${name}/package.json`)
    ?.map((modulesDirectory) => path.join(modulesDirectory, name))
    .find(existsSync);
  if (!directory) throw new Error(`${name}, required by ${dependentDirectory}, is not installed`);
  return directory;
}

function readLicenceText(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE_NAME.test(entry.name))
    .map((entry) => readFileSync(path.join(directory, entry.name), 'utf8'))
    .join('\n\n')
    .split(/\r?\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

/** The direct and indirect production dependencies of the workspace in `rootDirectory`, by name. */
export function listPackages(rootDirectory: string): LicensedPackage[] {
  const packagesByName = new Map<string, LicensedPackage>();
  // Iteration over a Set also visits the directories that are added during it.
  const directories = new Set([rootDirectory]);
  for (const directory of directories) {
    const manifest: Manifest = JSON.parse(
      readFileSync(path.join(directory, 'package.json'), 'utf8'),
    );
    const { name, license, dependencies = {} } = manifest;
    if (!manifest.private) {
      if (!license) throw new Error(`${name} declares no license in its package.json`);
      packagesByName.set(name, { name, licence: license, text: readLicenceText(directory) });
    }
    for (const dependencyName of Object.keys(dependencies)) {
      if (BUILD_TOOL_NAME.test(dependencyName)) continue;
      directories.add(findPackageDirectory(dependencyName, directory));
    }
  }
  return [...packagesByName.values()].sort((left, right) => (left.name < right.name ? -1 : 1));
}
