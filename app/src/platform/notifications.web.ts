import type { Notifications, ReminderText } from './notifications-types';

/** A timer that was held up longer, as by a sleeping laptop, could ring outside the window. */
const MAX_LATENESS_MS = 2 * 60_000;
const MAX_TIMER_MS = 2 ** 31 - 1;

let timers: ReturnType<typeof setTimeout>[] = [];

// Safari on a phone has no Notification until the app is on the home screen.
const isOffered = () => 'Notification' in window;

async function show(moment: Date, { title, body, action }: ReminderText) {
  if (Date.now() - moment.getTime() > MAX_LATENESS_MS) return;
  const options = { body, tag: 'water', renotify: true, icon: '/icon-192.png' };
  // Only a service worker's notification can carry a button; public/notification-click.js answers it.
  const worker = await navigator.serviceWorker.getRegistration();
  const button = { actions: [{ action: 'add-drink', title: action }], data: `reminder-${moment.getTime()}` };
  if (worker?.active) await worker.showNotification(title, { ...options, ...button });
  else new Notification(title, options);
}

function stopTimers() {
  timers.forEach(clearTimeout);
  timers = [];
}

/** A browser cannot schedule, so reminders ring only while the app is open. */
export const notifications: Notifications = {
  isAllowed: async () => isOffered() && Notification.permission === 'granted',
  requestPermission: async () => isOffered() && (await Notification.requestPermission()) === 'granted',

  async schedule(moments, text) {
    stopTimers();
    const now = Date.now();
    timers = moments
      .filter((moment) => moment.getTime() - now < MAX_TIMER_MS)
      .map((moment) => setTimeout(() => void show(moment, text), moment.getTime() - now));
  },

  cancelAll: async () => stopTimers(),

  onAddDrink(listener) {
    const handle = ({ data }: MessageEvent<{ addDrink?: string }>) =>
      data.addDrink && listener(data.addDrink);
    const channel = new BroadcastChannel('reminders');
    channel.addEventListener('message', handle);
    return () => channel.close();
  },
};
