import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { READABLE_WIDTH_STYLE } from "@/components/layout/ScrollBody";
import { CameraControls } from "@/components/scanner/CameraControls";
import { CameraNotice } from "@/components/scanner/CameraNotice";
import { ManualCodeEntry } from "@/components/scanner/ManualCodeEntry";
import { Reticle } from "@/components/scanner/Reticle";
import { getResultTone, ScanResult } from "@/components/scanner/ScanResult";
import { useScanQueue } from "@/components/scanner/useScanQueue";
import { CAMERA_COLORS, DARK_COLORS, SIZES, SPACING } from "@/constants/theme";
import { useAdapters } from "@/contexts/AdaptersContext";
import { AppearanceContext, useAppearance } from "@/contexts/AppearanceContext";
import { useIsInForeground } from "@/hooks/lifecycle/appState";
import { useKeepAwake } from "@/hooks/lifecycle/useKeepAwake";
import { usePermission } from "@/hooks/queries/permissionQueries";

const COMPACT_HEIGHT = 340;

/**
 * The one scanner. `onScan(text)` resolves to `{ isAccepted, text }`, which is shown, felt and
 * announced, or to null for a code that it ignores. The camera is mounted only while `isActive` and
 * in the foreground, since a device runs one camera view at a time. `mode` names what `onScan`
 * does, if that can change. `children` are controls for the top edge.
 */
export function Scanner({ isActive, mode, onScan, topInset = 0, style, children }) {
  const { CameraView } = useAdapters().camera;
  const appearance = useAppearance();
  const { permission, requestPermission } = usePermission("camera");
  const [switches, setSwitches] = useState({ isTorchOn: false, isZoomed: false, isTyping: false });
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [viewSize, setViewSize] = useState(null);

  const isInUse = useIsInForeground() && isActive;
  // A failure is often temporary, such as another app holding the camera, so each use tries again.
  if (isUnavailable && !isInUse) setIsUnavailable(false);

  const cameraState = isUnavailable ? "unavailable" : permission;
  const hasCamera = cameraState === "granted";
  const hasNotice = cameraState !== undefined && !hasCamera;
  const isRunning = isInUse && hasCamera;
  const { lastResult, enqueueCode, handleCameraCode } = useScanQueue(onScan, {
    isActive: isRunning,
    mode,
  });
  // Scanning needs no touches, so the idle timer would lock the phone in mid-batch.
  useKeepAwake(isRunning);
  const isCompact = viewSize !== null && viewSize.height < COMPACT_HEIGHT;

  return (
    <AppearanceContext value={{ ...appearance, colors: DARK_COLORS }}>
      <View
        testID="scanner"
        onLayout={(event) => setViewSize(event.nativeEvent.layout)}
        style={[styles.scanner, style]}
      >
        {isRunning && viewSize && (
          <CameraView
            isTorchOn={switches.isTorchOn}
            isZoomed={switches.isZoomed}
            onCode={(code) => handleCameraCode(code, viewSize)}
            onUnavailable={() => setIsUnavailable(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        {hasCamera && viewSize && (
          <Reticle
            viewSize={viewSize}
            color={lastResult ? DARK_COLORS[getResultTone(lastResult)] : CAMERA_COLORS.foreground}
          />
        )}
        <View style={[styles.overlay, { marginTop: topInset }]}>
          {children}
          <View
            style={[
              styles.messages,
              hasCamera && styles.overCamera,
              hasCamera && isCompact && styles.besideControls,
            ]}
          >
            {(hasNotice || switches.isTyping) && (
              <ManualCodeEntry
                isActive={isActive}
                autoFocus={switches.isTyping}
                onSubmit={enqueueCode}
              />
            )}
            {lastResult && (
              <View style={hasCamera && styles.belowReticle}>
                <ScanResult result={lastResult} />
              </View>
            )}
          </View>
          {hasCamera && (
            <CameraControls switches={switches} isVertical={isCompact} onChange={setSwitches} />
          )}
          {hasNotice && (
            <CameraNotice
              state={cameraState}
              hasIcon={!isCompact}
              onRequestPermission={requestPermission}
              onRetry={() => setIsUnavailable(false)}
            />
          )}
        </View>
      </View>
    </AppearanceContext>
  );
}

const styles = StyleSheet.create({
  scanner: { backgroundColor: CAMERA_COLORS.background, overflow: "hidden" },
  messages: { gap: SPACING.sm },
  overCamera: { flex: 1 },
  belowReticle: { marginTop: "auto" },
  besideControls: { marginRight: SIZES.button + SPACING.sm },
  overlay: { ...READABLE_WIDTH_STYLE, flex: 1, padding: SPACING.md, gap: SPACING.sm },
});
