import { useSheet } from "@/contexts/SheetContext";
import { useInlineError } from "@/hooks/actions/useInlineError";

/** For a sheet without a form: runs its action and closes it, or keeps the refusal to show. */
export function useSheetAction() {
  const { closeSheet } = useSheet();
  const inlineError = useInlineError();

  /** The sheet stays open if `action` resolves to false. */
  async function runAndClose(action) {
    try {
      if ((await action()) !== false) closeSheet();
    } catch (error) {
      inlineError.showError(error);
    }
  }

  return { ...inlineError, runAndClose };
}
