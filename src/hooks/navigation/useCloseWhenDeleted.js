import { useEffect } from "react";

import { useScreenNavigation } from "@/hooks/navigation/useScreenNavigation";

/** Removes the screen once `query` reports that its record no longer exists. */
export function useCloseWhenDeleted(query) {
  const { removeScreen } = useScreenNavigation();
  const isDeleted = query.data === null;
  useEffect(() => {
    if (isDeleted) removeScreen();
  }, [isDeleted, removeScreen]);
}
