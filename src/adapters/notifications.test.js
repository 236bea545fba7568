import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createNotificationAdapter } from "./notifications";

jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

let notifications;

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = "android";
  notifications = createNotificationAdapter({ channelName: "Due dates" });
});

function buildResponse(identifier, data) {
  return { notification: { request: { identifier, content: { data } } } };
}

function emitResponse(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

test("shows notifications while the app is in the foreground", async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  ["ios", { granted: true, canAskAgain: true }, null, "granted"],
  ["ios", { granted: false, canAskAgain: true }, null, "undetermined"],
  ["ios", { granted: false, canAskAgain: false }, null, "denied"],
  ["android", { granted: false, canAskAgain: true }, null, "undetermined"],
  ["android", { granted: false, canAskAgain: true }, { id: "due-reminders" }, "denied"],
])("on %s, reads %j with channel %j as %s", async (platform, response, channel, expected) => {
  Platform.OS = platform;
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  Notifications.getNotificationChannelAsync.mockResolvedValue(channel);

  expect(await notifications.getPermission()).toBe(expected);
});

test("creates the Android channel before it prompts", async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));

  expect(await notifications.requestPermission()).toBe("granted");
});

test("schedules a dated trigger under the given id", async () => {
  const date = new Date("2027-01-11T23:00:00Z");
  const content = { title: "Due", body: "A vial is due.", data: { aliquotId: "a" } };

  await notifications.schedule({ id: "first", date, ...content });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "first",
    content: expect.objectContaining(content),
    trigger: { type: "date", date, channelId: "due-reminders" },
  });
});

test("lists the ids of pending notifications", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: "first" }]);

  expect(await notifications.listPending()).toEqual(["first"]);
});

test("cancels by id", async () => {
  await notifications.cancel("first");

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("first");
});

test("delivers the data of a tap", () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);

  emitResponse(buildResponse("first", { aliquotId: "a" }));

  expect(listener.mock.calls).toEqual([[{ aliquotId: "a" }]]);
});

test("delivers a cold-start tap once when it also arrives as an event", () => {
  const response = buildResponse("first", { aliquotId: "a" });
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  emitResponse(response);

  expect(listener.mock.calls).toEqual([[{ aliquotId: "a" }]]);
});

test("does not repeat a cold-start tap for a later subscriber", () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse("first", {}));
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const [firstListener, laterListener] = [jest.fn(), jest.fn()];

  notifications.subscribeToTaps(firstListener);
  notifications.subscribeToTaps(laterListener);

  expect(firstListener).toHaveBeenCalledTimes(1);
  expect(laterListener).not.toHaveBeenCalled();
});
