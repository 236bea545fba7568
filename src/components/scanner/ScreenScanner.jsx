import { Scanner } from "@/components/scanner/Scanner";
import { useIsScreenVisible } from "@/hooks/navigation/useColumn";
import { useHasOverlay } from "@/hooks/store/overlayStore";

/** A Scanner that runs while its screen is in view with no sheet or dialog over it. */
export function ScreenScanner(props) {
  const isVisible = useIsScreenVisible();
  const hasOverlay = useHasOverlay();
  return <Scanner isActive={isVisible && !hasOverlay} {...props} />;
}
