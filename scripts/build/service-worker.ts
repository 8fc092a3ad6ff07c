import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateSW, type RuntimeCaching } from 'workbox-build';

const REGISTRATION_TAG = '<script src="/register-service-worker.js" defer></script>';
const SCRIPT_PATH_PATTERN = /^(_expo\/static\/.+\.js|pdfjs\/[^/]+\.mjs)$/;
/** Enough for two releases, because a tab that is still open needs the chunks of the previous one. */
const MAX_CACHED_CHUNKS = 30;

// Users return a few times a year, so a navigation tries the network first and falls back to the precached page.
// Workbox serializes these functions into the worker: they cannot reference anything else in this file.
const navigationRoute: RuntimeCaching = {
  urlPattern: ({ request, url }) => request.mode === 'navigate' && url.pathname !== '/health',
  handler: 'NetworkOnly',
  options: {
    precacheFallback: { fallbackURL: '/index.html' },
    plugins: [
      {
        requestWillFetch: async ({ request }) => new Request(request, { signal: AbortSignal.timeout(1_500) }),
        fetchDidSucceed: async ({ response }) => {
          if (!response.ok) throw new Error(`Navigation failed with HTTP status ${response.status}.`);
          return response;
        },
      },
    ],
  },
};

const lazyChunkRoute: RuntimeCaching = {
  urlPattern: /\/_expo\/static\//,
  handler: 'CacheFirst',
  options: { cacheName: 'lazy-chunks', expiration: { maxEntries: MAX_CACHED_CHUNKS } },
};

const pdfViewerRoute: RuntimeCaching = {
  urlPattern: /\/pdfjs\//,
  handler: 'StaleWhileRevalidate',
  options: { cacheName: 'pdfjs' },
};

/** Lists the scripts in `webDir` that `html` does not reference. */
async function findLazyScripts(webDir: string, html: string): Promise<string[]> {
  const filePaths = await readdir(webDir, { recursive: true });
  return filePaths.filter((filePath) => SCRIPT_PATH_PATTERN.test(filePath) && !html.includes(filePath));
}

/**
 * Lets the exported app in `webDir` open offline. The worker caches static files only, never an API response.
 * It precaches what a launch needs, and src/platform/offline-cache.web.ts requests the lazy scripts after sign-in.
 */
export async function addServiceWorker(webDir: string): Promise<void> {
  const htmlPath = path.join(webDir, 'index.html');
  const html = await readFile(htmlPath, 'utf8');
  const lazyScripts = await findLazyScripts(webDir, html);
  const lazyScriptsTag = `<meta name="lazy-scripts" content="${lazyScripts.map((script) => `/${script}`).join(' ')}">`;
  // These tags are not in public/index.html because Metro's development server has no worker to register.
  await writeFile(htmlPath, html.replace('</head>', `${lazyScriptsTag}${REGISTRATION_TAG}</head>`));

  const { warnings } = await generateSW({
    globDirectory: webDir,
    globPatterns: ['**'],
    globIgnores: ['metadata.json', '**/*.map', 'pdfjs/**', ...lazyScripts],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    directoryIndex: null,
    runtimeCaching: [navigationRoute, lazyChunkRoute, pdfViewerRoute],
    // The offline fallback becomes the new release at once. Open tabs are unaffected: their chunks are cached separately.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
    swDest: path.join(webDir, 'service-worker.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
