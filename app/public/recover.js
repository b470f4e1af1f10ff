// The app's script can fail to arrive: the connection is cut, or a new build replaces it while the
// page loads. Loading the page again mends both.
const RETRY_MS = 3000;

function retryWhenScriptFails({ target }) {
  if (!(target instanceof HTMLScriptElement)) return;
  document.getElementById('root').innerHTML =
    '<p role="alert">Lead Capture did not load. Trying again…</p>';
  // A reload with no connection would leave the browser's error page, which never tries again.
  const retry = () => fetch('/', { cache: 'no-store' }).then(() => location.reload(), later);
  const later = () => setTimeout(retry, RETRY_MS);
  later();
}

window.addEventListener('error', retryWhenScriptFails, { capture: true });
