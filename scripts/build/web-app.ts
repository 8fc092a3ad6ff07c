import { rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { ROOT, WEB_DIR } from '../shell/paths';
import { exportBundles } from './expo-export';
import { copyPdfViewerFiles } from './pdf-viewer-files';
import { precompress } from './precompress';
import { addServiceWorker } from './service-worker';
import { isStale } from './staleness';

export const WEB_SOURCES = [
  'src',
  'assets',
  'public',
  'scripts/build',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];

export async function exportWeb(projectDir: string, webDir: string): Promise<void> {
  await exportBundles(projectDir, 'web', webDir);
  await copyPdfViewerFiles(webDir);
}

/** The production web app's folder, built again if its source has changed. A failed build leaves the last one. */
export async function ensureWebApp(): Promise<string> {
  if (!isStale(path.join(WEB_DIR, 'index.html'), WEB_SOURCES)) return WEB_DIR;
  console.error('Building the web app.');
  const nextDir = `${WEB_DIR}-next`;
  await exportWeb(ROOT, nextDir);
  await addServiceWorker(nextDir);
  await precompress(nextDir);
  await rm(WEB_DIR, { recursive: true, force: true });
  await rename(nextDir, WEB_DIR);
  return WEB_DIR;
}
