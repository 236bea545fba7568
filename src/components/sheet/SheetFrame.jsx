import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ReduceMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ButtonRow } from "@/components/button/ButtonRow";
import { NoticeBanner } from "@/components/feedback/NoticeBanner";
import { SheetHeader } from "@/components/sheet/SheetHeader";
import { RADII, SIZES, SPACING, TRANSITION_DURATION_MS } from "@/constants/theme";
import { useAppearance, useColors } from "@/contexts/AppearanceContext";
import { SheetContext, useSheet } from "@/contexts/SheetContext";
import { confirmDiscard } from "@/hooks/form/discardGuard";
import { useBackButton } from "@/hooks/navigation/useBackButton";

const FULL_HEIGHT = ["100%"];
const ANIMATION = { duration: TRANSITION_DURATION_MS };

function SheetBackdrop(props) {
  const { requestClose } = useSheet();
  // `pressBehavior` 0 keeps the sheet at its index, which leaves closing to `requestClose`.
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior={0}
      onPress={requestClose}
    />
  );
}

// The library's own background and handle are screen-reader stops that do nothing here.
function SheetBackground({ style }) {
  const colors = useColors();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle() {
  const colors = useColors();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.divider }]} />
    </View>
  );
}

/**
 * A bottom sheet that fits its content and scrolls. With `isFullHeight` it fills the screen, and
 * its children scroll themselves. While `isDirty`, dismissing it asks first.
 */
export function SheetFrame({
  isFullHeight = false,
  isDirty = false,
  errorText,
  buttons,
  children,
  ...headerProps
}) {
  const { isMotionReduced } = useAppearance();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sheet = useSheet();
  const sheetRef = useRef(null);

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) sheet.closeSheet();
  }

  useBackButton(sheet.isTopmost, requestClose);
  useEffect(() => {
    if (sheet.isClosing) sheetRef.current.forceClose();
  }, [sheet.isClosing]);

  const topInset = insets.top + SPACING.md;
  // After a rotation the library ignores a new position of 0, which would leave the sheet off screen.
  const maxFittedHeight = height - topInset - 1;

  const header = <SheetHeader {...headerProps} onClose={requestClose} />;
  const footer = (
    <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
      <NoticeBanner text={errorText} />
      {buttons && <ButtonRow>{buttons}</ButtonRow>}
    </View>
  );

  return (
    <SheetContext value={{ ...sheet, requestClose }}>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={headerProps.title}
        animationConfigs={ANIMATION}
        overrideReduceMotion={isMotionReduced ? ReduceMotion.Always : ReduceMotion.Never}
        snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
        enableDynamicSizing={!isFullHeight}
        maxDynamicContentSize={maxFittedHeight}
        enableContentPanningGesture={!isFullHeight}
        enablePanDownToClose={!isDirty}
        keyboardBehavior={isFullHeight ? "extend" : "interactive"}
        keyboardBlurBehavior="restore"
        topInset={topInset}
        onClose={sheet.removeSheet}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={{ marginHorizontal: Math.max(0, (width - SIZES.readableWidth) / 2) }}
      >
        {isFullHeight ? (
          <View style={styles.fill}>
            {header}
            <View style={styles.fill}>{children}</View>
            {footer}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {header}
            <View style={styles.body}>{children}</View>
            {footer}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.sm },
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handleArea: { alignItems: "center", padding: SPACING.sm },
  handle: { width: 36, height: 4, borderRadius: 2 },
});
