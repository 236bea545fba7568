import { useState, useSyncExternalStore } from "react";

import { PanelButton, PanelInput, PanelSection, PanelText } from "./controls";

/** The wrist side of the fake watch. */
export function WatchSection({ wearable }) {
  const { isOffline, aliquots, queue, rejections } = useSyncExternalStore(
    wearable.subscribe,
    wearable.getState,
  );
  const [barcode, setBarcode] = useState("");
  return (
    <PanelSection title="Watch">
      <PanelButton
        label="watch offline"
        isOn={isOffline}
        onPress={() => wearable.setOffline(!isOffline)}
      />
      <PanelText>{`${queue.length} queued`}</PanelText>
      {rejections.map(({ id, title, rejectionReason }) => (
        <PanelButton
          key={id}
          label={`Rejected: ${title} (${rejectionReason})`}
          onPress={() => wearable.dismissRejection(id)}
        />
      ))}
      <PanelInput label="Code on the watch" value={barcode} onChangeText={setBarcode} />
      <PanelButton label="Check out code" onPress={() => wearable.checkOutAliquot({ barcode })} />
      <PanelButton label="Return code" onPress={() => wearable.returnAliquot({ barcode })} />
      {aliquots.map(({ id, name, status, isQueued }) => {
        const sendAction = status === "out" ? wearable.returnAliquot : wearable.checkOutAliquot;
        const label = `${status === "out" ? "Return" : "Check out"} ${name}${isQueued ? " (queued)" : ""}`;
        return <PanelButton key={id} label={label} onPress={() => sendAction({ aliquotId: id })} />;
      })}
    </PanelSection>
  );
}
