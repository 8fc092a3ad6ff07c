// After the load, so that keeping the app for offline use does not compete with showing it.
addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js'));
