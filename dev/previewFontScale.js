import { Dimensions } from "react-native";

// The tab bar's labels are the only styles below this size, and they do not scale on a phone either.
const MIN_SCALED_FONT_SIZE = 12;
const MIN_SCALED_LINE_HEIGHT = 16;
const INPUT_FONT_SIZE = 16;

/** Imitates the system's text size, which react-native-web ignores. Call it before the first render. */
export function applyFontScale(fontScale) {
  if (fontScale === 1) return;
  Dimensions.get("window").fontScale = fontScale;
  const inputRule = `input, textarea { font-size: ${INPUT_FONT_SIZE * fontScale}px !important }`;
  document.head.insertAdjacentHTML("beforeend", `<style>${inputRule}</style>`);
  const { cssRules } = document.getElementById("react-native-stylesheet").sheet;
  for (const { style } of [...cssRules].filter((rule) => rule.selectorText?.startsWith(".r-"))) {
    const fontSize = parseFloat(style.fontSize);
    const lineHeight = parseFloat(style.lineHeight);
    if (fontSize >= MIN_SCALED_FONT_SIZE) style.fontSize = `${fontSize * fontScale}px`;
    if (lineHeight >= MIN_SCALED_LINE_HEIGHT) style.lineHeight = `${lineHeight * fontScale}px`;
  }
}
