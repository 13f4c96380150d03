// Part of the service worker. A phone's browser shows notifications only through that, and tells only it of a tap.
self.addEventListener('notificationclick', (event) => {
  const { notification } = event;
  notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then((tabs) => {
      if (tabs.length === 0) return self.clients.openWindow('/');
      tabs.forEach((tab) => tab.postMessage({ tapped: notification.data }));
      return tabs[0].focus();
    }),
  );
});
