import { act } from "@testing-library/react-native";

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
