// Runs beside the app in the production web build. Both calls need HTTPS or loopback.
addEventListener('load', () => {
  // Without this a browser may delete the database when the disk runs low.
  void navigator.storage?.persist();
  // A private window may refuse. The app then works as long as its server can be reached.
  navigator.serviceWorker?.register('/service-worker.js').catch(console.warn);
});
