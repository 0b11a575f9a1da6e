/* global self, clients */
// Part of the service worker: passes a reminder's button on to the open app.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    clients.matchAll({ type: 'window', includeUncontrolled: true }).then(([page]) => {
      if (!page) return clients.openWindow('/');
      if (event.action !== 'add-drink') return page.focus();
      new BroadcastChannel('reminders').postMessage({ addDrink: event.notification.data });
    }),
  );
});
