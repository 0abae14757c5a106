// Serves the app's own files from the copy that the page keeps, when the server cannot be reached.
self.addEventListener("fetch", (event) => {
  const { request } = event;
  const appRoot = self.registration.scope;
  if (!request.url.startsWith(appRoot)) return;

  const keptCopy = () =>
    self.caches.match(request.mode === "navigate" ? appRoot : request.url, { ignoreVary: true });
  event.respondWith(fetch(request).catch(async () => (await keptCopy()) ?? Response.error()));
});
