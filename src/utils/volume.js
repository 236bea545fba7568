import { MAX_VOLUME_DECIMALS } from "@/constants/limits";
import { RuleError } from "@/errors/RuleError";

const MICROLITERS_PER_UNIT = { µL: 1, mL: 1000 };
const DECIMAL_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const POSSIBLE_THOUSANDS_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Returns the volume in `text`, or null if it is blank. Accepts either decimal separator. */
export function parseVolume(text, decimalSeparator) {
  const number = text.normalize("NFKC").trim();
  if (number === "") return null;
  if (!DECIMAL_NUMBER.test(number)) {
    throw new RuleError("VOLUME_INVALID", `volume "${text}" is not a non-negative decimal number`);
  }
  if (POSSIBLE_THOUSANDS_GROUP.test(number) && !number.includes(decimalSeparator)) {
    throw new RuleError("VOLUME_AMBIGUOUS", `volume "${text}" may hold a thousands separator`, {
      integerText: number.replace(/[.,]/, ""),
      decimalText: number.replace(/[.,]/, decimalSeparator),
    });
  }
  const volume = Number(number.replace(",", "."));
  if (roundVolume(volume) !== volume) {
    throw new RuleError("VOLUME_TOO_PRECISE", `volume "${text}" has too many decimals`, {
      limit: MAX_VOLUME_DECIMALS,
    });
  }
  return volume;
}

function roundVolume(volume) {
  return Number(volume.toFixed(MAX_VOLUME_DECIMALS));
}

export function convertVolume(volume, fromUnit, toUnit) {
  if (volume === null) return null;
  return roundVolume((volume * MICROLITERS_PER_UNIT[fromUnit]) / MICROLITERS_PER_UNIT[toUnit]);
}

/** Returns `volume` as text that `parseVolume` reads back to the same number. */
export function formatVolumeNumber(volume, decimalSeparator) {
  return volume === null ? "" : String(roundVolume(volume)).replace(".", decimalSeparator);
}

/** Returns the total of the known volumes in the unit that reads best, or null if none is known. */
export function sumVolumes(aliquots) {
  const measured = aliquots.filter((aliquot) => aliquot.volume !== null);
  if (measured.length === 0) return null;
  const microliters = measured.reduce(
    (sum, { volume, volumeUnit }) => sum + convertVolume(volume, volumeUnit, "µL"),
    0,
  );
  const volumeUnit = microliters >= MICROLITERS_PER_UNIT.mL ? "mL" : "µL";
  return { volume: convertVolume(microliters, "µL", volumeUnit), volumeUnit };
}
