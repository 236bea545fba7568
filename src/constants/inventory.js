export const ALIQUOT_STATUSES = ["in", "out", "consumed"];
export const VOLUME_UNITS = ["µL", "mL"];
export const DEVICE_TYPES = ["phone", "tablet", "watch"];
export const EVENT_TYPES = [
  "created",
  "checkout",
  "return",
  "move",
  "volume",
  "consumed",
  "deleted",
];

export const SAMPLE_COLOR_COUNT = 8;

/** The status that an aliquot must have for a scanned or watch action. */
export const REQUIRED_STATUSES = { checkout: "in", return: "out" };
