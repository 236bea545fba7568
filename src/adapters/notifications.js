import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "due-reminders";

async function getPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  if (!canAskAgain) return "denied";
  // Android reports the same state before its first prompt and after one refusal. The channel is
  // created just before that prompt, so its existence tells the two apart.
  const wasPrompted =
    Platform.OS === "android" && (await Notifications.getNotificationChannelAsync(CHANNEL_ID));
  return wasPrompted ? "denied" : "undetermined";
}

/** `channelName` is the label that Android shows in the app's notification settings. */
export function createNotificationAdapter({ channelName }) {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function ensureChannel() {
    if (Platform.OS !== "android") return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }

  return {
    getPermission,

    async requestPermission() {
      await ensureChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? "granted" : "denied";
    },

    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    async schedule({ id, date, title, body, data }) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel(id) {
      return Notifications.cancelScheduledNotificationAsync(id);
    },

    subscribeToTaps(listener) {
      let lastDeliveredId = null;

      function deliverTap(response) {
        const { identifier, content } = response.notification.request;
        Notifications.clearLastNotificationResponse();
        // The tap that launches the app can arrive both as the last response and as an event.
        if (identifier === lastDeliveredId) return;
        lastDeliveredId = identifier;
        listener(content.data ?? {});
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) deliverTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
