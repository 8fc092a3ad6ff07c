import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateSW } from 'workbox-build';

const REGISTRATION = '<script src="/register-service-worker.js" defer></script>';

/** Lets an exported app open with no network. The worker keeps the app's own files, and never a reply of the API. */
export async function addServiceWorker(webDir: string): Promise<void> {
  // The tag is not in public/index.html because the development server has no worker to register.
  const page = path.join(webDir, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</body>', `${REGISTRATION}</body>`));

  const { warnings } = await generateSW({
    globDirectory: webDir,
    globPatterns: ['*', '_expo/static/**', 'assets/**', 'pdfjs/*.mjs'],
    globIgnores: ['metadata.json', '**/*.map'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/health/],
    runtimeCaching: [{ urlPattern: /\/pdfjs\//, handler: 'StaleWhileRevalidate', options: { cacheName: 'pdfjs' } }],
    // No skipWaiting: an open tab still needs the lazy chunks of its own version, so an update waits for it to close.
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
    swDest: path.join(webDir, 'service-worker.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
