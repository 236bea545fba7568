import { foldText, getInitials, sortNaturally, splitSearchWords } from "@/utils/text";

test.each([
  ["Sérum", "serum"],
  ["\u00b5L \u03bcL uL", "ul ul ul"],
  ["Straße", "strasse"],
  ["İzmir", "izmir"],
  ["P\u201312", "p-12"],
  ["5’ “cap”", `5' "cap"`],
  [" two \t words\r\n", "two words"],
  [null, ""],
])("folds %j to %j", (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each([
  ["Plasma lot 7, aliquot 7", ["plasma", "lot", "7", "aliquot"]],
  ["ULT-1 / Rack", ["ult-1", "rack"]],
  ["/", ["/"]],
  ["  ", []],
])("splits the query %j into %j", (text, expected) => {
  expect(splitSearchWords(text)).toEqual(expected);
});

test.each([
  ["Box 2", "Box 10"],
  ["box 2", "Box 3"],
  ["Box 02", "Box 3"],
  ["Box", "Box 1"],
  ["Éluat", "Fraction"],
  ["Lot 999999999999", "Lot 1000000000000"],
])("sorts %s before %s", (first, second) => {
  expect(sortNaturally([second, first], (name) => [name])).toEqual([first, second]);
});

test.each([
  ["Liver RNA", "LR"],
  ["Anti-GFP", "AG"],
  ["HEK293T P12", "HE"],
  ["x", "X"],
  ["🐭 tail", "🐭T"],
  ["/", "/"],
])("abbreviates %s as %s", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
