import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  type BrowserContextOptions,
  chromium,
  type Page,
} from 'playwright-core';
import { build, preview } from 'vite';
import {
  startTemporaryServer,
  type TemporaryServer,
} from '../server/temporaryServer';

export interface PreviewSession {
  server: TemporaryServer;
  /** Opens the app as a fresh install. */
  openPage(options?: BrowserContextOptions): Promise<Page>;
  stop(): Promise<void>;
}

function findChromium(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) =>
        path.join(directory, name),
      ),
    );
  const executablePath =
    process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** Builds the preview and serves it to headless Chromium, against a temporary server. */
export async function startPreviewSession(): Promise<PreviewSession> {
  const executablePath = findChromium();
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'earthshine-preview-'),
  );
  const viteOptions = {
    root: path.join(import.meta.dirname, '../preview'),
    logLevel: 'error',
    build: { outDir: outputDirectory, minify: false },
    preview: { host: 'localhost', port: 0 },
  } as const;
  await build(viteOptions);
  const previewServer = await preview(viteOptions);
  const previewUrl = previewServer.resolvedUrls!.local[0];
  const server = await startTemporaryServer({}, { PUBLIC_URL: previewUrl });
  const browser = await chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic'],
  });

  return {
    server,
    openPage: async (options) => {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        reducedMotion: 'reduce',
        ...options,
      });
      const page = await context.newPage();
      await page.goto(`${previewUrl}?apiUrl=${server.url}`);
      return page;
    },
    stop: async () => {
      await browser.close();
      await Promise.all([previewServer.close(), server.stop()]);
      await rm(outputDirectory, { recursive: true });
    },
  };
}
