import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { DATA_SOURCES } from '../../src/features/account/data-sources';
import { listPackages, type LicensedPackage } from './list-packages';

const APP_DIRECTORY = path.join(__dirname, '../..');
const NOTICES_PATH = path.join(APP_DIRECTORY, 'assets/licences.json');
const PAGE_PATH = path.join(APP_DIRECTORY, '../../docs/licences.md');

/** Many packages share one text, which is stored once. */
function buildNotices(packages: LicensedPackage[]): string {
  const texts = [...new Set(packages.map(({ text }) => text))];
  return JSON.stringify({
    packages: packages.map(({ text, ...fields }) => ({
      ...fields,
      textIndex: texts.indexOf(text),
    })),
    texts,
  });
}

function buildPage(packages: LicensedPackage[]): string {
  const licences = [...new Set(packages.map(({ licence }) => licence))].sort();
  const listNames = (licence: string): string[] =>
    packages.filter((item) => item.licence === licence).map(({ name }) => `\`${name}\``);
  return `# Licence notices

The app shows these notices under Account, "Licences and data". \`npm run licences --workspace apps/mobile\` generates this page and the app's copy; run it after changing the app's dependencies.

## Data and artwork

| Use | Source | Licence |
| --- | --- | --- |
${DATA_SOURCES.map((source) => `| ${source.use.en} | [${source.credit}](${source.url}) | ${source.licence} |`).join('\n')}

## Software in the app

The app has ${packages.length} direct and indirect production dependencies, build tools aside. [licences.json](../apps/mobile/assets/licences.json) holds the licence text and copyright notice that each one publishes. Native libraries that Gradle and CocoaPods fetch during a phone build are not listed. The server's dependencies are installed with their own licence files and are not redistributed.

${licences.map((licence) => `### ${licence}\n\n${listNames(licence).join(', ')}`).join('\n\n')}
`;
}

async function writeFormattedFile(filepath: string, content: string): Promise<void> {
  writeFileSync(filepath, await format(content, { ...(await resolveConfig(filepath)), filepath }));
}

async function writeNotices(): Promise<void> {
  const packages = listPackages(APP_DIRECTORY);
  await writeFormattedFile(NOTICES_PATH, buildNotices(packages));
  await writeFormattedFile(PAGE_PATH, buildPage(packages));
  console.log(`Wrote the notices of ${packages.length} packages`);
}

void writeNotices();
