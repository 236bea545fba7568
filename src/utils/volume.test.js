import { convertVolume, formatVolumeNumber, parseVolume, sumVolumes } from "@/utils/volume";

const withCode = (code) => expect.objectContaining({ code });

describe.each([".", ","])("with the decimal separator %s", (separator) => {
  test.each([
    ["1.5", 1.5],
    ["1,5", 1.5],
    [".5", 0.5],
    ["0,250", 0.25],
    ["0.250", 0.25],
    [" 40 ", 40],
    ["0", 0],
  ])("parses %j as %d", (text, expected) => {
    expect(parseVolume(text, separator)).toBe(expected);
  });

  test("parses a blank as unknown", () => {
    expect(parseVolume("  ", separator)).toBeNull();
  });

  test.each(["-1", "1e3", "12abc", "1.2.3", ".", "1 500", "0x10", "Infinity"])(
    "rejects %j",
    (text) => {
      expect(() => parseVolume(text, separator)).toThrow(withCode("VOLUME_INVALID"));
    },
  );

  test("reads three decimals after its own separator", () => {
    expect(parseVolume(`1${separator}500`, separator)).toBe(1.5);
  });

  test.each([0, 0.000001, 1.234, 1_000_000])("reads %d back as formatted", (volume) => {
    expect(parseVolume(formatVolumeNumber(volume, separator), separator)).toBe(volume);
  });
});

test.each([
  ["1,500", "."],
  ["1.500", ","],
])("rejects %s as ambiguous with the decimal separator %s", (text, separator) => {
  expect(() => parseVolume(text, separator)).toThrow(withCode("VOLUME_AMBIGUOUS"));
});

test("rejects more than six decimals", () => {
  expect(() => parseVolume("0.0000001", ".")).toThrow(withCode("VOLUME_TOO_PRECISE"));
});

test("formats 0.3 less 0.1 without float noise", () => {
  expect(formatVolumeNumber(0.3 - 0.1, ".")).toBe("0.2");
});

test("converts between units without float noise", () => {
  expect(convertVolume(1.005, "mL", "µL")).toBe(1005);
});

test("sums known volumes across units", () => {
  const aliquots = [
    { volume: 250, volumeUnit: "µL" },
    { volume: 1, volumeUnit: "mL" },
    { volume: null, volumeUnit: "mL" },
  ];

  expect(sumVolumes(aliquots)).toEqual({ volume: 1.25, volumeUnit: "mL" });
});

test("sums unknown volumes to unknown, not zero", () => {
  expect(sumVolumes([{ volume: null, volumeUnit: "µL" }])).toBeNull();
});
