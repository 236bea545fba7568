import { useEffect } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useOnForeground } from "@/hooks/lifecycle/appState";
import { refetchInventory } from "@/hooks/queries/queryClient";
import { useClockStore, useNow } from "@/hooks/store/clockStore";

const MINUTE_MS = 60_000;

function advanceClock(clock) {
  useClockStore.setState({ now: clock.getNow() });
  refetchInventory();
}

/** Due dates fall on whole minutes, so a tick just after each one turns "overdue" on by itself. */
export function useClockTicks() {
  const { clock } = useAdapters();
  const now = useNow();

  useOnForeground(() => advanceClock(clock));
  useEffect(() => {
    const delay = MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS) + 1;
    const timeoutId = setTimeout(() => advanceClock(clock), delay);
    return () => clearTimeout(timeoutId);
  }, [clock, now]);
}
