import { SelectionHeaderBar } from "@/components/aliquot/SelectionHeaderBar";
import { AppButton } from "@/components/button/AppButton";
import { ActionBar } from "@/components/layout/ActionBar";
import { useAliquotActions } from "@/hooks/actions/useAliquotActions";
import { useFeedback } from "@/hooks/actions/useFeedback";
import { useMoveActions } from "@/hooks/actions/useMoveActions";
import { openSheet } from "@/hooks/store/overlayStore";
import { getText } from "@/utils/locale";

export function SelectionHeader({ box, selected, selection }) {
  const { confirmConsumption, confirmDeletion } = useAliquotActions();
  const title = getText("selection.count", { count: selected.length });
  const endIfDone = (isDone) => isDone && selection.endSelection();
  const menuItems = [
    {
      icon: "test-tube-empty",
      label: getText("consume.confirm"),
      onPress: () => confirmConsumption(selected).then(endIfDone),
    },
    {
      icon: "delete-outline",
      label: getText("common.delete"),
      isDestructive: true,
      onPress: () => confirmDeletion(selected).then(endIfDone),
    },
  ];
  return (
    <SelectionHeaderBar
      title={title}
      subtitle={box.name}
      selection={selection}
      selectableAliquots={box.aliquots}
      menuAction={{
        icon: "dots-vertical",
        label: getText("selection.more"),
        isDisabled: selected.length === 0,
        onPress: () => openSheet("menu", { title, items: menuItems }),
      }}
    />
  );
}

/** Check out acts on the selected aliquots that are in, and Return on those that are out. */
export function SelectionActionBar({ selected, onDone }) {
  const feedback = useFeedback();
  const { commitReturn } = useAliquotActions();
  const { openMoveSheet } = useMoveActions();
  const inAliquots = selected.filter((aliquot) => aliquot.status === "in");
  const outAliquots = selected.filter((aliquot) => aliquot.status === "out");
  const returns = outAliquots.map((aliquot) => ({ aliquotId: aliquot.id }));
  return (
    <ActionBar>
      <AppButton
        variant="tonal"
        icon="arrow-all"
        label={getText("move.title")}
        isDisabled={selected.length === 0}
        onPress={() => openMoveSheet(selected, { onDone })}
      />
      {outAliquots.length > 0 && (
        <AppButton
          variant={inAliquots.length > 0 ? "tonal" : "filled"}
          icon="tray-arrow-down"
          label={getText("return.count", { count: outAliquots.length })}
          onPress={() => commitReturn(returns).then(onDone, feedback.reportError)}
        />
      )}
      {(inAliquots.length > 0 || selected.length === 0) && (
        <AppButton
          icon="tray-arrow-up"
          label={getText("checkout.count", { count: inAliquots.length })}
          isDisabled={inAliquots.length === 0}
          onPress={() => openSheet("checkout", { aliquots: inAliquots, onDone })}
        />
      )}
    </ActionBar>
  );
}
