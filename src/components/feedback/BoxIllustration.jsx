import { StyleSheet } from "react-native";

import { BoxThumbnail } from "@/components/boxMap/BoxThumbnail";
import { SurfaceCard } from "@/components/card/SurfaceCard";
import { RADII, SPACING } from "@/constants/theme";
import { listCells } from "@/utils/cell";

const BOX_SIZE = { rows: 5, cols: 5 };
const OCCUPIED_CELL_COUNT = 7;
const ILLUSTRATED_BOX = {
  ...BOX_SIZE,
  aliquots: listCells(BOX_SIZE)
    .slice(0, OCCUPIED_CELL_COUNT)
    .map((cell) => ({ ...cell, colorIndex: 0, status: "in" })),
};

export function BoxIllustration() {
  return (
    <SurfaceCard style={styles.card}>
      <BoxThumbnail box={ILLUSTRATED_BOX} size={132} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.lg, borderRadius: RADII.sheet } });
