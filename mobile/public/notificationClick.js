// Imported by the service worker. Opens a tapped notification in the app's window, or in a new one.
async function openMessage(message) {
  const [client] = await self.clients.matchAll({ type: 'window' });
  if (!client) return self.clients.openWindow(message.link);
  client.postMessage(message);
  return client.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openMessage(event.notification.data));
});
