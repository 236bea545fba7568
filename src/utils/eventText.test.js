import { listEventDetails } from "@/utils/eventText";

jest.mock("expo-localization", () => ({ getLocales: () => [{ decimalSeparator: "." }] }));

const BOX_PATH = "ULT-1 / Rack B / Plasma";
const BLANK_EVENT = {
  type: "return",
  device: "phone",
  holder: null,
  purpose: null,
  fromPath: null,
  toPath: null,
  volumeBefore: null,
  volumeAfter: null,
  volumeUnit: "µL",
};

test.each([
  [{}, []],
  [{ device: "watch" }, ["Watch"]],
  [{ fromPath: `${BOX_PATH} / B3`, toPath: `${BOX_PATH} / B3` }, [`${BOX_PATH} / B3`]],
  [{ fromPath: `${BOX_PATH} / B3`, toPath: `${BOX_PATH} / C1` }, ["B3 → C1"]],
  [
    { fromPath: `${BOX_PATH} / B3`, toPath: "ULT-1 / Rack B / Spare / B3" },
    ["Plasma / B3 → Spare / B3"],
  ],
  [{ type: "created", volumeAfter: 200 }, ["200 µL"]],
  [{ volumeBefore: 200, volumeAfter: 200 }, ["200 µL"]],
  [{ volumeBefore: 200, volumeAfter: 0 }, ["200 → 0 µL"]],
  [{ volumeBefore: 200 }, ["200 µL → Unknown"]],
  [{ volumeAfter: 40 }, ["Unknown → 40 µL"]],
])("an event with %j reads %j", (fields, expectedValues) => {
  const details = listEventDetails({ ...BLANK_EVENT, ...fields });

  expect(details.map((detail) => detail.value)).toEqual(expectedValues);
});
