import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { chromium, type BrowserContext } from 'playwright-core';
import { exportPreview } from './export-preview';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export interface PreviewHost {
  previewUrl: string;
  /** Pages of one context share the app's storage. */
  createContext(pixelRatio?: number): Promise<BrowserContext>;
  close(): Promise<void>;
}

/** Serves the exported preview on loopback and launches Chromium. */
export async function startPreviewHost(): Promise<PreviewHost> {
  const executablePath = findChromium();
  const server = Fastify().register(fastifyStatic, { root: exportPreview(), maxAge: '1h' });
  const previewUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  const browser = await chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic'],
  });
  return {
    previewUrl,
    createContext: (deviceScaleFactor = 1) =>
      browser.newContext({ deviceScaleFactor, reducedMotion: 'reduce' }),
    async close() {
      await browser.close();
      await server.close();
    },
  };
}
