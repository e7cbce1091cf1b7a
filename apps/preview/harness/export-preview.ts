import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '..');
const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');
const HASH_FILE = path.join(EXPORT_DIRECTORY, 'source-hash');

const SOURCE_PATHS = [
  'index.tsx',
  'scripts',
  'src',
  '../mobile/assets',
  '../mobile/dev',
  '../mobile/src',
  '../../packages/domain/src',
  '../../package-lock.json',
];

function listFiles(entryPath: string): string[] {
  if (!statSync(entryPath).isDirectory()) return [entryPath];
  return readdirSync(entryPath).flatMap((name) => listFiles(path.join(entryPath, name)));
}

function hashSources(): string {
  const hash = createHash('sha256');
  for (const sourcePath of SOURCE_PATHS) {
    for (const file of listFiles(path.join(PREVIEW_DIRECTORY, sourcePath))) {
      hash.update(file).update(readFileSync(file));
    }
  }
  return hash.digest('hex');
}

function runNpm(...args: string[]): void {
  execFileSync('npm', args, {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Exports the preview as static files unless its sources are unchanged, and returns their directory. */
export function exportPreview(): string {
  const sourceHash = hashSources();
  if (!existsSync(HASH_FILE) || readFileSync(HASH_FILE, 'utf8') !== sourceHash) {
    runNpm('run', 'write-public-files');
    runNpm('exec', '--', 'expo', 'export', '--platform', 'web', '--no-minify');
    writeFileSync(HASH_FILE, sourceHash);
  }
  return EXPORT_DIRECTORY;
}
