import { formatTemperatureNumber, parseTemperature } from "@/utils/temperature";

test.each(["-80", "\u221280", "\u201380", " - 80 ", "-80 °C", "-80,0"])(
  "parses %j as minus 80",
  (text) => {
    expect(parseTemperature(text)).toBe(-80);
  },
);

test.each([
  ["+4", 4],
  ["-0", 0],
  ["-.5", -0.5],
  [" ", null],
])("parses %j as %j", (text, expected) => {
  expect(parseTemperature(text)).toBe(expected);
});

test.each(["-", "--80", "cold", "1e2", "-112 F"])("rejects %j", (text) => {
  expect(() => parseTemperature(text)).toThrow(
    expect.objectContaining({ code: "TEMPERATURE_INVALID" }),
  );
});

test("formats a negative temperature with a minus sign", () => {
  expect(formatTemperatureNumber(-80)).toBe("\u221280");
});
