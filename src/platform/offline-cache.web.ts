/**
 * Has the service worker download the lazily loaded scripts (export, import, PDF viewer), so that they work offline.
 * They are larger than the rest of the app, and only a signed-in user needs them, so the first load excludes them.
 */
export async function cacheLazyScripts(): Promise<void> {
  // scripts/build/service-worker.ts adds this element to the page.
  const urls = document.querySelector<HTMLMetaElement>('meta[name="lazy-scripts"]')?.content;
  if (!urls || !('serviceWorker' in navigator)) return;
  const registration = await navigator.serviceWorker.ready;
  // Workbox's router handles this message.
  registration.active?.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache: urls.split(' ') } });
}
