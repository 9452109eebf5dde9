// Runs beside the app in the production web build. It needs HTTPS or loopback.
addEventListener('load', () => {
  // A private window may refuse. The app then works as long as its server can be reached.
  navigator.serviceWorker?.register('/service-worker.js').catch(console.warn);
});
