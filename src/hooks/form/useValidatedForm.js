import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { useFeedback } from "@/hooks/actions/useFeedback";
import { useSingleFlight } from "@/hooks/actions/useSingleFlight";
import { getErrorCodeText, getErrorText } from "@/utils/locale";

function describeIssue(issue) {
  return getErrorCodeText(issue.params?.code ?? "INVALID_INPUT", issue.params);
}

/**
 * A form that keeps its values when a save is refused. The refusal appears at the field that the
 * error names, or otherwise as `formError`.
 */
export function useValidatedForm(schema, defaultValues) {
  const form = useForm({ defaultValues, resolver: zodResolver(schema, { error: describeIssue }) });
  const feedback = useFeedback();
  const { runAction } = useSingleFlight();
  const { errors, isDirty } = form.formState;

  function showSaveError(error) {
    if (error.code === "PLAN_REQUIRED") {
      feedback.reportError(error);
      return;
    }
    const message = getErrorText(error);
    const field = error.params?.field;
    form.setError(field in defaultValues ? field : "root", { message }, { shouldFocus: true });
    feedback.signalRefusal(message);
  }

  function announceFirstError(fieldErrors) {
    feedback.signalRefusal(Object.values(fieldErrors)[0].message);
  }

  /** Returns a handler that validates the form and passes its parsed values to `saveValues`. */
  function createSubmitHandler(saveValues) {
    return () =>
      runAction(() => form.handleSubmit(saveValues, announceFirstError)().catch(showSaveError));
  }

  /** Sets a value as if the user had typed it. */
  function setField(name, value) {
    form.setValue(name, value, { shouldDirty: true });
    form.clearErrors(name);
  }

  return {
    ...form,
    errors,
    isDirty,
    formError: errors.root?.message,
    setField,
    createSubmitHandler,
  };
}
