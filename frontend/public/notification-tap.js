// Part of the service worker. An open tab is told of the tap, so that nothing typed in it is lost to a reload.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openTapped({ id: event.notification.tag, link: event.notification.data.link }));
});

async function openTapped(tapped) {
  const [tab] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!tab) return self.clients.openWindow(self.location.origin + tapped.link);
  tab.postMessage({ tapped });
  return tab.focus();
}
