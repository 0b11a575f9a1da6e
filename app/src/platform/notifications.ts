import * as System from 'expo-notifications';
import type { Notifications } from './notifications-types';

const WATER = 'water';
const ADD_DRINK = 'add-drink';

System.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Two overlapping replans would leave a mixture of both.
let latest = Promise.resolve();
const inTurn = (work: () => Promise<void>) => (latest = latest.then(work, work));

export const notifications: Notifications = {
  isAllowed: async () => (await System.getPermissionsAsync()).granted,
  requestPermission: async () => (await System.requestPermissionsAsync()).granted,

  schedule: (moments, { title, body, action, channel }) =>
    inTurn(async () => {
      await System.cancelAllScheduledNotificationsAsync();
      await System.setNotificationChannelAsync(WATER, {
        name: channel,
        importance: System.AndroidImportance.DEFAULT,
      });
      // A button that leaves the app closed is never reported once the app has been killed.
      await System.setNotificationCategoryAsync(WATER, [
        { identifier: ADD_DRINK, buttonTitle: action, options: { opensAppToForeground: true } },
      ]);
      await Promise.all(
        moments.map((date) =>
          System.scheduleNotificationAsync({
            identifier: `reminder-${date.getTime()}`,
            content: { title, body, sound: true, categoryIdentifier: WATER },
            trigger: { type: System.SchedulableTriggerInputTypes.DATE, date, channelId: WATER },
          }),
        ),
      );
    }),

  cancelAll: () =>
    inTurn(async () => {
      await System.cancelAllScheduledNotificationsAsync();
      await System.dismissAllNotificationsAsync();
    }),

  onAddDrink(listener) {
    const handle = (response: System.NotificationResponse | null) => {
      if (response?.actionIdentifier !== ADD_DRINK) return;
      const { identifier } = response.notification.request;
      listener(identifier);
      System.clearLastNotificationResponse();
      void System.dismissNotificationAsync(identifier);
    };
    handle(System.getLastNotificationResponse());
    const subscription = System.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};
