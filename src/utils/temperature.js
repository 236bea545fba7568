import { RuleError } from "@/errors/RuleError";
import { foldText } from "@/utils/text";

const TEMPERATURE = /^([+-]?)\s*(\d*[.,]?\d+)\s*°?\s*c?$/;

/** Returns the degrees Celsius in `text`, or null if it is blank. Any dash is a minus sign. */
export function parseTemperature(text) {
  const foldedText = foldText(text);
  if (foldedText === "") return null;
  const match = TEMPERATURE.exec(foldedText);
  if (!match) {
    throw new RuleError("TEMPERATURE_INVALID", `temperature "${text}" is not a number`);
  }
  return Number(match[1] + match[2].replace(",", ".")) || 0;
}

export function formatTemperatureNumber(tempC) {
  return tempC === null ? "" : String(tempC).replace("-", "−");
}
