import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseEnv } from 'node:util';
import { parseConfig, type Config } from '../src/config';

const DEV_DIRECTORY = path.dirname(fileURLToPath(import.meta.url));

function readEnvFile(relativePath: string): object {
  const filePath = path.join(DEV_DIRECTORY, relativePath);
  return existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {};
}

/** Takes each setting from the environment, else from the root `.env`, else from `defaults.env`. */
export function loadDevConfig(): Config {
  return parseConfig({
    ...readEnvFile('defaults.env'),
    ...readEnvFile('../../../.env'),
    ...process.env,
  });
}
