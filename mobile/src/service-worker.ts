// Keeps the web app's files, so that it opens with no network. scripts/build.ts bundles it.
/// <reference lib="webworker" />
import { clientsClaim } from "workbox-core";
import { type PrecacheEntry, PrecacheFallbackPlugin, precacheAndRoute } from "workbox-precaching";
import { registerRoute } from "workbox-routing";
import { NetworkOnly } from "workbox-strategies";

declare const self: ServiceWorkerGlobalScope;
declare const RELEASE_FILES: PrecacheEntry[];

/** The API, and anything with a file's extension, such as a calendar feed. */
const NOT_A_PAGE = /^\/api(\/|$)|\.\w+$/;
const PATIENCE_SECONDS = 2;

// The server's page comes first, so that a new release shows at the very next start.
registerRoute(
  ({ request, url }) => request.mode === "navigate" && !NOT_A_PAGE.test(url.pathname),
  new NetworkOnly({
    networkTimeoutSeconds: PATIENCE_SECONDS,
    plugins: [
      {
        // A proxy answers for a server that is down.
        async fetchDidSucceed({ response }) {
          if (response.status >= 500) throw new Error(`The page failed with ${response.status}`);
          return response;
        },
      },
      new PrecacheFallbackPlugin({ fallbackURL: "/index.html" }),
    ],
  }),
);
precacheAndRoute(RELEASE_FILES);

// The page is already the new release's, so its files must not wait for every tab to close.
void self.skipWaiting();
clientsClaim();

async function openToday(): Promise<void> {
  const [tab] = await self.clients.matchAll({ type: "window" });
  if (!tab) return void (await self.clients.openWindow("/today"));
  tab.postMessage("reminder-tapped");
  await tab.focus();
}

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openToday());
});
