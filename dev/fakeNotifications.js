const IOS_PENDING_LIMIT = 64;

/**
 * In-memory notifications with the stricter platform's limits: the prompt appears once, a past
 * date is rejected, and only the soonest 64 stay pending. A notification is delivered when `clock`
 * reaches its date.
 */
export function createFakeNotifications({ clock }) {
  const tapListeners = new Set();
  let notifications = [];
  let permission = "undetermined";
  let promptAnswer = "granted";
  let launchTapData = null;

  function isPending({ date }) {
    return date > clock.getNow();
  }

  function getScheduled() {
    return notifications.filter(isPending);
  }

  function removePending(id) {
    notifications = notifications.filter((entry) => entry.id !== id || !isPending(entry));
  }

  return {
    getPermission: async () => permission,

    async requestPermission() {
      if (permission === "undetermined") permission = promptAnswer;
      return permission;
    },

    listPending: async () => getScheduled().map(({ id }) => id),

    async schedule(notification) {
      if (!(notification.date instanceof Date) || !isPending(notification)) {
        throw new Error(`date must be a future Date, received ${notification.date}`);
      }
      removePending(notification.id);
      notifications = [...notifications, notification].sort((a, b) => a.date - b.date);
      getScheduled()
        .slice(IOS_PENDING_LIMIT)
        .forEach(({ id }) => removePending(id));
    },

    cancel: async (id) => removePending(id),

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      const data = launchTapData;
      launchTapData = null;
      if (data) listener(data);
      return () => {
        tapListeners.delete(listener);
      };
    },

    /** Returns the pending `{ id, date, title, body, data }` records, soonest first. */
    getScheduled,

    setPermission(status) {
      permission = status;
    },

    /** Sets the user's answer to the permission prompt: "granted" or "denied". */
    setPromptAnswer(status) {
      promptAnswer = status;
    },

    /** Taps a pending or delivered notification. With no subscriber, this is a cold start. */
    tapNotification(id) {
      const notification = notifications.find((entry) => entry.id === id);
      if (!notification) throw new Error(`no notification has id ${id}`);
      const data = notification.data ?? {};
      if (tapListeners.size === 0) launchTapData = data;
      tapListeners.forEach((listener) => listener(data));
    },
  };
}
