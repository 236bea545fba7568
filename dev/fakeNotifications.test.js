import { addHours } from "date-fns";

import { createFakeClock } from "./fakeClock";
import { createFakeNotifications } from "./fakeNotifications";

const NOW = new Date("2027-01-10T16:00:00Z");

let notifications;

beforeEach(() => {
  notifications = createFakeNotifications({ clock: createFakeClock(NOW) });
});

test("keeps only the soonest 64 notifications, as iOS does", async () => {
  for (let hourCount = 70; hourCount > 0; hourCount -= 1) {
    await notifications.schedule({ id: String(hourCount), date: addHours(NOW, hourCount) });
  }

  const expectedIds = Array.from({ length: 64 }, (_, index) => String(index + 1));
  expect(await notifications.listPending()).toEqual(expectedIds);
});

test("rejects a date that is not in the future", async () => {
  await expect(notifications.schedule({ id: "first", date: NOW })).rejects.toThrow("future Date");
});

test("does not prompt again after a refusal", async () => {
  notifications.setPermission("denied");
  notifications.setPromptAnswer("granted");

  expect(await notifications.requestPermission()).toBe("denied");
});

test("delivers a cold-start tap to the first subscriber only", async () => {
  await notifications.schedule({ id: "first", date: addHours(NOW, 1), data: { aliquotId: "a" } });
  notifications.tapNotification("first");
  const [firstListener, laterListener] = [jest.fn(), jest.fn()];

  notifications.subscribeToTaps(firstListener);
  notifications.subscribeToTaps(laterListener);

  expect(firstListener.mock.calls).toEqual([[{ aliquotId: "a" }]]);
  expect(laterListener).not.toHaveBeenCalled();
});
