import { useFeedback } from "@/hooks/actions/useFeedback";
import { useDeleteAliquots } from "@/hooks/queries/aliquotQueries";
import { useConsumeAliquots, useReturnAliquots } from "@/hooks/queries/custodyQueries";
import { showDialog } from "@/hooks/store/overlayStore";
import { describeAliquots } from "@/utils/displayText";
import { getText } from "@/utils/locale";

/** Aliquot actions with their confirmations and feedback. */
export function useAliquotActions() {
  const feedback = useFeedback();
  const consumeAliquots = useConsumeAliquots();
  const deleteAliquots = useDeleteAliquots();
  const returnAliquots = useReturnAliquots();

  /** `textKey` names a locale group with `title`, `message`, `confirm` and `done`. */
  async function confirmAndRun(mutate, aliquots, { textKey, isDestructive }) {
    const params = { subject: describeAliquots(aliquots), count: aliquots.length };
    const isConfirmed = await showDialog({
      title: getText(`${textKey}.title`, params),
      message: getText(`${textKey}.message`, params),
      confirmLabel: getText(`${textKey}.confirm`),
      cancelLabel: getText(`${textKey}.cancel`),
      isDestructive,
    });
    if (!isConfirmed) return false;
    try {
      await mutate({ aliquotIds: aliquots.map((aliquot) => aliquot.id) });
      feedback.reportSuccess(getText(`${textKey}.done`, params));
      return true;
    } catch (error) {
      feedback.reportError(error);
      return false;
    }
  }

  function offerToConsumeEmpty(aliquots) {
    const emptyAliquots = aliquots.filter((aliquot) => aliquot.volume === 0);
    if (emptyAliquots.length === 0) return;
    confirmAndRun(consumeAliquots, emptyAliquots, { textKey: "consumeEmpty" });
  }

  return {
    offerToConsumeEmpty,
    /** Resolves to whether the aliquots were consumed. */
    confirmConsumption: (aliquots) =>
      confirmAndRun(consumeAliquots, aliquots, { textKey: "consume" }),
    /** Resolves to whether the aliquots were deleted. */
    confirmDeletion: (aliquots) =>
      confirmAndRun(deleteAliquots, aliquots, { textKey: "deleteAliquots", isDestructive: true }),
    /** Rejects if the return is refused, so that the caller can show the error in place. */
    async commitReturn(returns) {
      const aliquots = await returnAliquots({ returns });
      feedback.reportSuccess(getText("return.done", { subject: describeAliquots(aliquots) }));
      offerToConsumeEmpty(aliquots);
    },
  };
}
