import { createRepeatFilter, isUnderReticle } from "./scanFilter";

const VIEW_SIZE = { width: 400, height: 600 };

function buildBounds(centerX, centerY, width, height = width) {
  return { origin: { x: centerX - width / 2, y: centerY - height / 2 }, size: { width, height } };
}

describe("isUnderReticle", () => {
  test.each([
    ["a code at the center", buildBounds(200, 300, 30), true],
    ["a large code held slightly off center", buildBounds(280, 300, 100), true],
    ["the neighbor of a small code in a rack", buildBounds(260, 300, 20), false],
    ["a linear code that iOS reports as a line", buildBounds(200, 320, 240, 0), true],
    ["the linear code of the next label", buildBounds(200, 380, 240, 0), false],
    ["a code without bounds", undefined, true],
    ["a code with the empty bounds of one without corners", buildBounds(0, 0, 0), true],
  ])("%s", (_, bounds, expected) => {
    expect(isUnderReticle(bounds, VIEW_SIZE)).toBe(expected);
  });
});

describe("createRepeatFilter", () => {
  let filter;

  beforeEach(() => {
    filter = createRepeatFilter();
    filter.recordSighting("A", 0);
  });

  test("does not pass a code again however long it stays in view", () => {
    const times = Array.from({ length: 1800 }, (_, frameIndex) => frameIndex * 33);

    expect(times.filter((time) => filter.recordSighting("A", time))).toEqual([]);
  });

  test("passes another code at once, without forgetting the first", () => {
    expect([filter.recordSighting("B", 33), filter.recordSighting("A", 66)]).toEqual([true, false]);
  });

  test("passes a code again after it has left the view", () => {
    expect(filter.recordSighting("A", 3000)).toBe(true);
  });

  test("does not pass a code again that only drifted off the reticle", () => {
    filter.extendSighting("A", 1500);

    expect(filter.recordSighting("A", 3000)).toBe(false);
  });

  test("passes a neighbor once it comes under the reticle", () => {
    filter.extendSighting("B", 0);

    expect(filter.recordSighting("B", 33)).toBe(true);
  });

  test("does not count the time that the camera was stopped", () => {
    filter.pauseTimeouts(100);
    filter.resumeTimeouts(60_000);

    expect(filter.recordSighting("A", 60_500)).toBe(false);
  });

  test("passes a code that had left the view before the camera stopped", () => {
    filter.pauseTimeouts(5000);
    filter.resumeTimeouts(60_000);

    expect(filter.recordSighting("A", 60_500)).toBe(true);
  });

  test("passes a code after the clock is set back", () => {
    expect(filter.recordSighting("A", -3_600_000)).toBe(true);
  });

  test("passes a code in view again after its sightings are cleared", () => {
    filter.clearSightings();

    expect(filter.recordSighting("A", 33)).toBe(true);
  });
});
