import { messageSW, Workbox } from 'workbox-window';

/** After the page's load event, the app still has its database to fetch and open. */
const START_UP_MS = 1000;

function register() {
  const workbox = new Workbox('/service-worker.js');
  // The names of its scripts tell a new worker whether this tab runs the same release.
  const scripts = [...document.querySelectorAll('script[src]')].map(({ src }) => src);
  workbox.addEventListener('waiting', ({ sw }) => messageSW(sw, { scripts }));
  // It fails where the browser forbids storage, and the app then needs its server to open.
  workbox.register().catch(console.warn);
}

if ('serviceWorker' in navigator) {
  const registerSoon = () => setTimeout(register, START_UP_MS);
  if (document.readyState === 'complete') {
    registerSoon();
  } else {
    window.addEventListener('load', registerSoon);
  }
}
