import { CAMERA_COLORS, DARK_COLORS, LIGHT_COLORS, TOAST_STYLE } from "./theme";

// WCAG 2's minimum contrast ratios.
const TEXT_RATIO = 4.5;
const GRAPHIC_RATIO = 3;

const TONES = ["primary", "success", "warning", "danger", "neutral"];
const TEXT_PAIRS = [
  ...["text", "mutedText", ...TONES].flatMap((foreground) =>
    // A highlighted row has the background `primaryContainer`.
    ["background", "surface", "primaryContainer"].map((background) => [foreground, background]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Container`]),
  ["onPrimary", "primary"],
  ["surface", "danger"],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("the contrast ratio matches WCAG's reference values", () => {
  expect(getContrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(getContrastRatio("#767676", "#FFFFFF")).toBeCloseTo(4.54);
});

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("the %s theme", (_, colors) => {
  test.each(TEXT_PAIRS)("%s text is readable on %s", (foreground, background) => {
    const ratio = getContrastRatio(colors[foreground], colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(TEXT_RATIO);
  });

  test.each(colors.samples)("a cell's caption is readable on %s", (sampleColor) => {
    expect(getContrastRatio(colors.onSample, sampleColor)).toBeGreaterThanOrEqual(TEXT_RATIO);
  });

  test("a field's outline is visible on a card", () => {
    expect(getContrastRatio(colors.outline, colors.surface)).toBeGreaterThanOrEqual(GRAPHIC_RATIO);
  });
});

test.each([
  ["a toast's text", TOAST_STYLE.text, TOAST_STYLE.background],
  ["a toast's action", TOAST_STYLE.action, TOAST_STYLE.background],
  ["a camera control", CAMERA_COLORS.foreground, CAMERA_COLORS.background],
  ["the camera notice", DARK_COLORS.mutedText, CAMERA_COLORS.background],
])("%s is readable", (_, foreground, background) => {
  expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(TEXT_RATIO);
});

test("both themes have the same tokens", () => {
  expect(Object.keys(DARK_COLORS)).toEqual(Object.keys(LIGHT_COLORS));
});
