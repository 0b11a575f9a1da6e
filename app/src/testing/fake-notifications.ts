/** The part of expo-notifications that the app calls, keeping its schedule in memory. */
const fresh = () => ({
  granted: true,
  scheduled: new Map(),
  lastResponse: null,
  listeners: new Set(),
  categories: new Map(),
});

export const phone = fresh();
afterEach(() => void Object.assign(phone, fresh()));

export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const AndroidImportance = { DEFAULT: 5 };

export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;
export const setNotificationCategoryAsync = async (id, actions) => void phone.categories.set(id, actions);
export const getPermissionsAsync = async () => ({ granted: phone.granted });
export const requestPermissionsAsync = getPermissionsAsync;
export const scheduleNotificationAsync = async (request) =>
  void phone.scheduled.set(request.identifier, request);
export const cancelAllScheduledNotificationsAsync = async () => phone.scheduled.clear();
export const dismissNotificationAsync = async () => {};
export const dismissAllNotificationsAsync = async () => {};
export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => void (phone.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  phone.listeners.add(listener);
  return { remove: () => phone.listeners.delete(listener) };
}
