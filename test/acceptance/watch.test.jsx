import { screen } from "@testing-library/react-native";
import { addHours } from "date-fns";

import { updateSettings } from "@/hooks/store/settingsStore";
import { listCustodyEvents } from "@/services/custodyLogService";

import { installStorageFaults } from "../app/storageFaults";
import { createTestDevice } from "../app/testDevice";
import { launchApp, pressControl, pressTab, runAndSettle, setAppState } from "../app/user";
import { createTestAliquot } from "../factories";

async function launchWithAliquot(status) {
  const { adapters, context } = await createTestDevice();
  const faults = installStorageFaults(adapters);
  const { id: aliquotId } = await createTestAliquot(context, { status });
  await launchApp(adapters);
  return { adapters, context, faults, aliquotId, wearable: adapters.watch.wearable };
}

test("acceptance 12: an offline watch return appears with its device and original time", async () => {
  const { context, aliquotId, wearable } = await launchWithAliquot("out");
  await pressTab("Due");
  await pressControl(/^Plasma lot 7, aliquot 1/);
  wearable.setOffline(true);
  const returnTime = new Date(2027, 0, 10, 11, 15);
  jest.setSystemTime(returnTime);
  wearable.returnAliquot({ aliquotId });
  jest.setSystemTime(addHours(returnTime, 2));

  await runAndSettle(() => wearable.setOffline(false));

  expect(screen.getByLabelText(/^Returned, .*11:15.*Watch/)).toBeOnTheScreen();
  const { items: events } = await listCustodyEvents(context, { aliquotId });
  expect(events[0]).toMatchObject({
    type: "return",
    device: "watch",
    at: returnTime.toISOString(),
  });
});

test.each([
  [{ lastHolder: "Bench 4", defaultHolder: "Bench 1" }, "Bench 4"],
  [{ defaultHolder: "Bench 1" }, "Bench 1"],
  [{}, null],
])("a watch check-out with the settings %j has the holder %p", async (settings, holder) => {
  const { context, aliquotId, wearable } = await launchWithAliquot("in");
  await runAndSettle(() => updateSettings(settings));

  await runAndSettle(() => wearable.checkOutAliquot({ aliquotId }));

  const { items: events } = await listCustodyEvents(context, { aliquotId });
  expect(events[0]).toMatchObject({ type: "checkout", holder });
});

test("shows a toast when a watch action is stale", async () => {
  const { adapters, aliquotId, wearable } = await launchWithAliquot("out");
  wearable.setOffline(true);
  wearable.returnAliquot({ aliquotId });
  await pressTab("Due");
  await pressControl(/^Return Plasma lot 7/);
  await pressControl("Return to A1");

  await runAndSettle(() => wearable.setOffline(false));

  expect(adapters.toast.getCurrentToast().text).toBe(
    "Watch return rejected: Plasma lot 7 aliquot 1 has changed since.",
  );
});

test("holds rejections from the background until the app is in the foreground", async () => {
  const { adapters, aliquotId, wearable } = await launchWithAliquot("in");
  await setAppState("background");
  await runAndSettle(() => wearable.returnAliquot({ aliquotId }));
  await runAndSettle(() => wearable.checkOutAliquot({ barcode: "UNKNOWN" }));
  expect(adapters.toast.getCurrentToast()).toBeNull();

  await setAppState("active");

  expect(adapters.toast.getCurrentToast().text).toMatch(/^2 watch actions were rejected/);
});

test("reports a full disk and leaves the action queued on the watch", async () => {
  const { adapters, faults, aliquotId, wearable } = await launchWithAliquot("out");
  faults.fillDisk();

  await runAndSettle(() => wearable.returnAliquot({ aliquotId }));

  expect(adapters.toast.getCurrentToast().text).toMatch(/^This device is full/);
  expect(wearable.getState().queue).toHaveLength(1);
});
