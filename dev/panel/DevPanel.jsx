import { useState } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";

import { refetchPermission } from "@/hooks/queries/permissionQueries";

import { eraseInventory, loadDemoInventory, loadLargeInventory } from "../loadInventory";
import { PanelButton, PanelInput, PanelSection, PanelText } from "./controls";
import { WatchSection } from "./WatchSection";

const PERMISSIONS = ["undetermined", "granted", "denied"];
const INVENTORY_LOADERS = {
  "Demo lab": loadDemoInventory,
  "Large inventory": loadLargeInventory,
  Empty: eraseInventory,
};

function InventorySection({ adapters }) {
  const [status, setStatus] = useState("Replaces the current inventory.");

  function loadInventory(name) {
    setStatus(`Loading: ${name}`);
    INVENTORY_LOADERS[name](adapters).then(
      () => setStatus(`Loaded: ${name}`),
      (error) => setStatus(error.message),
    );
  }

  return (
    <PanelSection title="Inventory">
      {Object.keys(INVENTORY_LOADERS).map((name) => (
        <PanelButton key={name} label={name} onPress={() => loadInventory(name)} />
      ))}
      <PanelText>{status}</PanelText>
    </PanelSection>
  );
}

function PermissionButtons({ adapters, adapterName }) {
  function setPermission(permission) {
    adapters[adapterName].setPermission(permission);
    refetchPermission(adapterName);
  }
  return PERMISSIONS.map((permission) => (
    <PanelButton key={permission} label={permission} onPress={() => setPermission(permission)} />
  ));
}

function CameraSection({ adapters }) {
  const [code, setCode] = useState("0364418207");
  const showCode = () => adapters.camera.showCode(code);
  return (
    <PanelSection title="Camera">
      <PanelInput
        label="Code for the camera"
        value={code}
        onChangeText={setCode}
        onSubmitEditing={showCode}
      />
      <PanelButton label="Show code" onPress={showCode} />
      <PanelButton label="No camera" onPress={adapters.camera.failToStart} />
      <PermissionButtons adapters={adapters} adapterName="camera" />
    </PanelSection>
  );
}

function BillingSection({ billing }) {
  const [switches, setSwitches] = useState(billing.getSwitches);

  function toggleSwitch(name) {
    billing.setSwitches({ [name]: !switches[name] });
    setSwitches(billing.getSwitches());
  }

  return (
    <PanelSection title="Store">
      {Object.keys(switches).map((name) => (
        <PanelButton
          key={name}
          label={name}
          isOn={switches[name]}
          onPress={() => toggleSwitch(name)}
        />
      ))}
      <PanelButton label="Approve pending" onPress={billing.approvePendingPurchase} />
    </PanelSection>
  );
}

function NotificationSection({ adapters }) {
  const { notifications } = adapters;
  const [next] = notifications.getScheduled();
  return (
    <PanelSection title="Notifications">
      <PermissionButtons adapters={adapters} adapterName="notifications" />
      {next && (
        <PanelButton
          label={`Tap "${next.title}"`}
          onPress={() => notifications.tapNotification(next.id)}
        />
      )}
    </PanelSection>
  );
}

/** A handle on the right edge that opens the controls of whichever adapters are fakes. */
export function DevPanel({ adapters }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View testID="devPanel" style={styles.anchor}>
      <Pressable
        role="button"
        aria-label="Dev panel"
        hitSlop={8}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <Text style={styles.handleText}>{isOpen ? "›" : "‹"}</Text>
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <InventorySection adapters={adapters} />
          {adapters.camera.showCode && <CameraSection adapters={adapters} />}
          <BillingSection billing={adapters.billing} />
          {adapters.notifications.getScheduled && <NotificationSection adapters={adapters} />}
          <WatchSection wearable={adapters.watch.wearable} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    top: "30%",
    right: 0,
    flexDirection: "row",
    alignItems: "flex-start",
    pointerEvents: "box-none",
  },
  handle: {
    width: 12,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: "#8A5300",
  },
  handleText: { color: "#FFFFFF" },
  panel: { width: 280, maxHeight: 420, backgroundColor: "#1B2024" },
  content: { padding: 10, gap: 12 },
});
