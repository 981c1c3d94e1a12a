// Serves the files of dev/browser/fileStore.ts, so that their URIs load as images.
self.addEventListener('fetch', (event) => {
  if (!event.request.url.startsWith(`${self.origin}/files/`)) return;
  event.respondWith(
    caches.match(event.request.url).then((file) => file ?? new Response(null, { status: 404 })),
  );
});

self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
