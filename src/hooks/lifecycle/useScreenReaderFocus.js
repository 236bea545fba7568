import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/** Returns a ref whose element takes the screen reader's focus when it mounts. */
export function useScreenReaderFocus() {
  const elementRef = useRef(null);
  useEffect(() => {
    AccessibilityInfo.sendAccessibilityEvent(elementRef.current, "focus");
  }, []);
  return elementRef;
}
