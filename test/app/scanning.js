import { act } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { useDatabaseStore } from "@/hooks/store/databaseStore";

import { createTestAliquot, createTestBox, createTestSample } from "../factories";
import { createTestDevice } from "./testDevice";
import { SCANNER_SIZE, waitUntilSettled } from "./user";

const FRAME_DURATION_MS = 33;
const CODE_SIZE = 40;

/** The bounds of a code whose center is `offset` points to the right of the reticle. */
export function buildCodeBounds(offset = 0) {
  return {
    origin: {
      x: (SCANNER_SIZE.width - CODE_SIZE) / 2 + offset,
      y: (SCANNER_SIZE.height - CODE_SIZE) / 2,
    },
    size: { width: CODE_SIZE, height: CODE_SIZE },
  };
}

/** Feeds the camera 30 frames a second. `getCodes(frameIndex)` returns `[text, bounds?]` pairs. */
export async function streamFrames({ camera }, frameCount, getCodes) {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    await act(async () => {
      getCodes(frameIndex).forEach(([text, bounds]) => camera.showCode(text, bounds));
      await jest.advanceTimersByTimeAsync(FRAME_DURATION_MS);
    });
  }
  await waitUntilSettled();
}

/** Keeps every query and transaction of the app waiting. Call the returned function to resume. */
export function blockDatabase() {
  let resume;
  const blocker = new Promise((resolve) => {
    resume = resolve;
  });
  useDatabaseStore.getState().database.runQuery(() => blocker);
  return resume;
}

export function getLastAnnouncement() {
  return AccessibilityInfo.announceForAccessibility.mock.lastCall[0];
}

/**
 * A device with one box of one sample. `statuses` are those of its aliquots, which sit in A1, A2
 * and so on, with the barcodes V1, V2 and so on.
 */
export async function createStockedDevice(statuses, deviceOptions) {
  const device = await createTestDevice(deviceOptions);
  const box = await createTestBox(device.context, { rows: 3, cols: 4, barcode: "BOX-1" });
  const sample = await createTestSample(device.context, { project: "P-12", barcode: "LOT-7" });
  const aliquots = [];
  for (const [index, status] of statuses.entries()) {
    const fields = { box, sample, status, cell: `A${index + 1}`, barcode: `V${index + 1}` };
    aliquots.push(await createTestAliquot(device.context, fields));
  }
  return { ...device, box, sample, aliquots };
}
