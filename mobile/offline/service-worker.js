// Keeps one whole release in the browser, so that the app opens with no server. Requests for anything else, the API
// among them, are left to the network.
import { addRoute, getCacheKeyForURL, matchPrecache, precache } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

const NOT_THE_APP = [/^\/(ai|auth|sync|health)(\/|\?|$)/, /^[^?]*\.\w+(\?|$)/];
const SERVER_WAIT_SECONDS = 2;

const keptPage = () => matchPrecache('/index.html');

// The server's page comes first, so that a new release shows on the very next load.
const page = new NetworkOnly({
  networkTimeoutSeconds: SERVER_WAIT_SECONDS,
  plugins: [
    {
      handlerDidError: keptPage,
      // A proxy answers 502 for a server that is down.
      fetchDidSucceed: async ({ response }) => (response.status >= 500 && (await keptPage())) || response,
    },
  ],
});

precache(self.RELEASE_FILES);
registerRoute(new NavigationRoute(page, { denylist: NOT_THE_APP }));
addRoute();

/** Taking over deletes the last release's files, so it waits until no open tab could still ask for one. */
async function takeOverIfSafe(scriptsOfTab) {
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (tabs.length === 1 && scriptsOfTab.every((script) => getCacheKeyForURL(script))) {
    await self.skipWaiting();
  }
}

self.addEventListener('message', (event) => {
  if (event.data?.scripts) {
    event.waitUntil(takeOverIfSafe(event.data.scripts));
  }
});

// So that the tab of a first visit is covered too.
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
