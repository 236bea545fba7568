import { StyleSheet, View } from "react-native";

import { RowGroup } from "@/components/card/RowGroup";
import { AppText } from "@/components/text/AppText";
import { COLLECTION_NAMES } from "@/constants/archive";
import { SPACING } from "@/constants/theme";
import { useHasLargeText } from "@/hooks/lifecycle/useHasLargeText";
import { joinLabelParts } from "@/utils/displayText";
import { getText } from "@/utils/locale";

function TableRow({ heading, values, label, ...textProps }) {
  const hasLargeText = useHasLargeText();
  return (
    <View accessible aria-label={label} style={styles.row}>
      <AppText style={hasLargeText ? styles.stackedHeading : styles.heading}>{heading}</AppText>
      {values.map((value, index) => (
        <AppText key={index} variant="bodyStrong" style={styles.value} {...textProps}>
          {value}
        </AppText>
      ))}
    </View>
  );
}

/** Record counts, with one of `columns` for each `{ title, counts }`. */
export function CountTable({ columns }) {
  const titles = columns.map((column) => column.title);
  return (
    <RowGroup>
      <TableRow values={titles} variant="smallStrong" color="mutedText" />
      {COLLECTION_NAMES.map((name) => {
        const heading = getText(`collection.${name}`);
        const values = columns.map(({ counts }) => counts[name].toLocaleString("en"));
        const label = joinLabelParts(
          heading,
          ...values.map((value, index) => `${titles[index]} ${value}`),
        );
        return <TableRow key={name} heading={heading} values={values} label={label} />;
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  stackedHeading: { width: "100%" },
  heading: { flex: 1.5 },
  value: { flex: 1, textAlign: "right" },
});
