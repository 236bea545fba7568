const FOLDED_LETTERS = { μ: "u", ß: "ss", ø: "o", ł: "l", đ: "d", ı: "i", ς: "σ" };
// SQLite limits a statement's terms. No name has this many words, so the rest can be ignored.
const MAX_SEARCH_WORD_COUNT = 100;

/** Returns the form in which text is searched: without case, accents or typographic variants. */
export function foldText(text) {
  return (text ?? "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b\ufe0f\ufeff]/g, "")
    .replace(/[μßøłđıς]/g, (letter) => FOLDED_LETTERS[letter])
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, " ")
    .replace(/[\u0000-\u001f]/g, "")
    .trim();
}

/** Joins with a line feed, which no folded query contains, so no match spans two values. */
export function buildSearchText(...values) {
  return values.filter(Boolean).map(foldText).join("\n");
}

/** Returns the distinct folded words of a query. Path and name separators split words too. */
export function splitSearchWords(text) {
  const phrase = foldText(text);
  const words = [...new Set(phrase.split(/[ ,/]+/))].filter(Boolean);
  return words.length === 0 && phrase !== "" ? [phrase] : words.slice(0, MAX_SEARCH_WORD_COUNT);
}

/** Prefixes the digit count, so that a longer number sorts after a shorter one. */
function encodeNumber(digits) {
  const significantDigits = digits.replace(/^0+/, "");
  return `${String(significantDigits.length).padStart(3, "0")}${significantDigits}`;
}

/** Returns a key whose binary order is the natural order of names: "Box 2" before "Box 10". */
export function buildSortKey(text) {
  return foldText(text).replace(/\d+/g, encodeNumber);
}

/** Returns a sorted copy of `records`; `getNames` gives the names to order by, outermost first. */
export function sortNaturally(records, getNames = (record) => [record.name]) {
  return records
    .map((record) => ({ record, key: getNames(record).map(buildSortKey).join("\n") }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ record }) => record);
}

/** Returns up to two characters for a map cell: "Liver RNA" gives LR, "HEK293T P12" gives HE. */
export function getInitials(name) {
  const [firstWord, secondWord] = name.split(/[\s\-_/]+/).filter(Boolean);
  const characters = [...(firstWord ?? name)];
  const hasPlainSecondWord = secondWord !== undefined && !/\d/.test(secondWord);
  const secondCharacter = hasPlainSecondWord ? [...secondWord][0] : (characters[1] ?? "");
  return `${characters[0]}${secondCharacter}`.toUpperCase();
}
