import { useEffect } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";

export function useKeepAwake(isEnabled) {
  const { device } = useAdapters();
  useEffect(() => (isEnabled ? device.keepScreenAwake() : undefined), [isEnabled, device]);
}
