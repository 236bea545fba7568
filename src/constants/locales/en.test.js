import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import en from "./en.json";

const SOURCE_DIRECTORY = path.join(__dirname, "../..");
const SOURCE_TEXT = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((fileName) => /(?<!\.test)\.jsx?$/.test(fileName))
  .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8"))
  .join("\n");

// The UI answers these codes with something other than a text of `errors`.
const CODES_WITHOUT_ERROR_TEXT = [
  "CANCELLED", // The user has stopped an export or a restore.
  "DATABASE_NEWER", // The recovery screen.
  "PLAN_REQUIRED", // The Upgrade sheet.
  "STATE_CHANGED", // The watch's rejection toast.
];

function listMatches(...patterns) {
  const matches = patterns.flatMap((pattern) => [...SOURCE_TEXT.matchAll(pattern)]);
  return [...new Set(matches.map((match) => match[1]))];
}

function findEntry(key) {
  return key.split(".").reduce((group, name) => group?.[name], en);
}

/** A text is a string, or a set of plural forms. */
function hasText(key) {
  const entry = findEntry(key);
  return typeof (entry?.other ?? entry) === "string";
}

test("every literal key that is passed to getText has a text", () => {
  const keys = listMatches(/getText\(\s*"([^"]+)"/g);

  expect(keys).toContain("common.save");
  expect(keys.filter((key) => !hasText(key))).toEqual([]);
});

test("every key that reaches getText through a condition or a variable exists", () => {
  const keys = listMatches(new RegExp(`"((?:${Object.keys(en).join("|")})\\.[a-zA-Z.]+)"`, "g"));

  expect(keys).toContain("scanner.torch");
  expect(keys.filter((key) => !findEntry(key))).toEqual([]);
});

test("every error code in the source has a text", () => {
  // The second pattern finds codes that reach `RuleError` through a table or a schema.
  const codes = listMatches(/(?:RuleError\(|code:)\s*"([A-Z_]+)"/g, /"([A-Z]+(?:_[A-Z]+)+)"/g);
  const shownCodes = codes.filter((code) => !CODES_WITHOUT_ERROR_TEXT.includes(code));

  expect(shownCodes).toEqual(expect.arrayContaining(["BOX_FULL", "ALIQUOT_OUT", "REQUIRED"]));
  expect(shownCodes.filter((code) => !hasText(`errors.${code}`))).toEqual([]);
});
