import { useFeedback } from "@/hooks/actions/useFeedback";
import { showDialog } from "@/hooks/store/overlayStore";
import { getText } from "@/utils/locale";

/**
 * Deletes a container or a sample after a confirmation. One that still has aliquots skips the
 * question, because the service refuses it and its error says how many.
 */
export function useConfirmedDeletion() {
  const feedback = useFeedback();

  return async function confirmDeletion({ name, message, storedAliquotCount, deleteRecord }) {
    if (storedAliquotCount === 0) {
      const isConfirmed = await showDialog({
        title: getText("deleteRecord.title", { name }),
        message,
        confirmLabel: getText("common.delete"),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    await deleteRecord().then(
      () => feedback.reportSuccess(getText("deleteRecord.done", { name })),
      feedback.reportError,
    );
  };
}
