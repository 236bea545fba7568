import { AccessibilityInfo, BackHandler, TextInput } from "react-native";

// Paper and the bottom sheet print these in a browser only, and neither affects the preview.
const BROWSER_ONLY_WARNINGS =
  /^Animated: `useNativeDriver` is not supported|^could not find scrollable ref/;

/** Supplies the phone behavior that the app and its libraries rely on and a browser lacks. */
export function installPreviewShims() {
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  AccessibilityInfo.sendAccessibilityEvent = () => {};
  BackHandler.addEventListener = () => ({ remove() {} });

  const printWarning = console.warn;
  console.warn = (...values) => BROWSER_ONLY_WARNINGS.test(values[0]) || printWarning(...values);

  // A browser outlines a focused input, and scrolls a clipped view to reveal it.
  document.head.insertAdjacentHTML("beforeend", "<style>input { outline: none }</style>");
  const resetClippedScroll = ({ target }) => {
    if (target.tagName === "DIV" && getComputedStyle(target).overflow === "hidden")
      target.scrollTo(0, 0);
  };
  document.addEventListener("scroll", resetClippedScroll, { capture: true });
}
