import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateSW, type RuntimeCaching } from 'workbox-build';

const REGISTRATION = '<script src="/register-service-worker.js" defer></script>';

// Owners come by a few times a year, so a page asks for today's version first and falls back on the kept one.
// Workbox copies these functions into the worker as text: they can use nothing from this file.
const pages: RuntimeCaching = {
  urlPattern: ({ request, url }) => request.mode === 'navigate' && url.pathname !== '/health',
  handler: 'NetworkOnly',
  options: {
    precacheFallback: { fallbackURL: '/index.html' },
    plugins: [
      {
        requestWillFetch: async ({ request }) => new Request(request, { signal: AbortSignal.timeout(1_500) }),
        fetchDidSucceed: async ({ response }) => {
          if (!response.ok) throw new Error(`The server answered ${response.status}.`);
          return response;
        },
      },
    ],
  },
};

const pdfViewerFiles: RuntimeCaching = {
  urlPattern: /\/pdfjs\//,
  handler: 'StaleWhileRevalidate',
  options: { cacheName: 'pdfjs' },
};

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
    directoryIndex: null,
    runtimeCaching: [pages, pdfViewerFiles],
    // No skipWaiting: an open tab still needs the lazy chunks of its own version, so they stay until it closes.
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
    swDest: path.join(webDir, 'service-worker.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
