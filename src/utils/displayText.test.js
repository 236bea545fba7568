import {
  describeCell,
  describeCheckout,
  formatDayHeading,
  formatVolume,
} from "@/utils/displayText";

jest.mock("expo-localization", () => ({ getLocales: () => [{ decimalSeparator: "." }] }));

const NOW = new Date(2027, 0, 10, 0, 30);

test.each([
  [0.3 - 0.1, "0.2 mL"],
  [0, "0 mL"],
  [null, null],
])("formatVolume shows %p as %p", (volume, expectedText) => {
  expect(formatVolume({ volume, volumeUnit: "mL" })).toBe(expectedText);
});

test.each([
  [new Date(2027, 0, 10, 0, 0), "Today"],
  [new Date(2027, 0, 9, 23, 59), "Yesterday"],
  [new Date(2027, 0, 8, 23, 59), "Fri 8 Jan"],
  [new Date(2026, 11, 31, 12), "Thu 31 Dec 2026"],
])("formatDayHeading names the local day of %p", (instant, expectedText) => {
  expect(formatDayHeading(instant.toISOString(), NOW)).toBe(expectedText);
});

test("a cell reads overdue once its due date has passed", () => {
  const dueAt = new Date(2027, 0, 10, 0, 29).toISOString();
  const aliquot = { sampleName: "Plasma $& lot", number: 2, status: "out", dueAt };

  expect(describeCell({ row: 1, col: 2 }, aliquot, NOW)).toBe(
    "B3, overdue, Plasma $& lot aliquot 2",
  );
});

test("a check-out without a holder names only its time", () => {
  const checkedOutAt = new Date(2027, 0, 10, 0, 5).toISOString();

  expect(describeCheckout({ holder: null, checkedOutAt }, NOW)).toBe("Out since 00:05");
});
