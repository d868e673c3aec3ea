// The service worker. It keeps the app's own files, and leaves every call of the API to the network.
/* global appSettings, APP_FILES */
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

// A browser compares imported scripts too, so a change in the department's settings counts as a release.
importScripts('/app/settings.js');

// A newer browser never loads the polyfills. See boot.js.
const files = APP_FILES.filter(({ url }) => !Array.prototype.toSorted || !url.includes('/polyfills-'));

precacheAndRoute([...files, { url: '/app/settings.js', revision: JSON.stringify(appSettings) }]);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/app/index.html'), { allowlist: [/^\/app\//] }));
registerRoute(new NavigationRoute(async () => Response.redirect('/app/'), { allowlist: [/^\/(app)?$/] }));

self.addEventListener('message', ({ data }) => data === 'take over' && self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
