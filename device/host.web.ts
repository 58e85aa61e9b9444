/** The backend serves the web build. */
export function apiAddress(): string {
  return location.origin;
}

/** Browsers allow a service worker only on HTTPS and localhost. Without one, the app needs signal to open. */
export function keepAppForOffline(): void {
  if (!('serviceWorker' in navigator)) return;
  addEventListener(
    'load',
    () => void Promise.allSettled([navigator.serviceWorker.register('/service-worker.js')]),
  );
}

/** Tells screen readers and the browser which language the page is in. */
export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}

/** Only a new page load fetches a screen's code again, once its download has failed. */
export function restartIfNeeded(): void {
  location.reload();
}

/** Starts afresh when another tab removes this key from the site's storage. */
export function restartWhenRemoved(key: string): void {
  addEventListener(
    'storage',
    (change) => change.key === key && change.newValue === null && location.reload(),
  );
}
