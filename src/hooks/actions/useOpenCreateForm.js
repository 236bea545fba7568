import { useNavigation } from "@react-navigation/native";

import { useFeedback } from "@/hooks/actions/useFeedback";
import { handleDatabaseDamage } from "@/hooks/queries/queryClient";
import { useServiceContext } from "@/hooks/queries/serviceHooks";
import { openSheet } from "@/hooks/store/overlayStore";
import { checkCanCreate } from "@/services/planService";

const FORM_ROUTES = {
  freezer: "FreezerForm",
  rack: "RackForm",
  box: "BoxForm",
  sample: "SampleForm",
};

/** Opens the form for a new record, or at a limit the Upgrade sheet and then the form. */
export function useOpenCreateForm() {
  const context = useServiceContext();
  const navigation = useNavigation();
  const feedback = useFeedback();

  return function openCreateForm(kind, params) {
    const openForm = () => navigation.navigate(FORM_ROUTES[kind], params);
    checkCanCreate(context, { kind }).then(openForm, (error) => {
      handleDatabaseDamage(error);
      if (error.code !== "PLAN_REQUIRED") feedback.reportError(error);
      else openSheet("upgrade", { reason: error.params.reason, onUpgraded: openForm });
    });
  };
}
