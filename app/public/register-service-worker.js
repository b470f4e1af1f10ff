// Browsers offer service workers only on HTTPS and localhost.
navigator.serviceWorker?.register('/service-worker.js');
