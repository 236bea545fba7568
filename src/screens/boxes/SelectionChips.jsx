import { StyleSheet, View } from "react-native";

import { ChipGroup } from "@/components/chip/ChipGroup";
import { ChoiceChip } from "@/components/chip/ChoiceChip";
import { SPACING } from "@/constants/theme";
import { getText } from "@/utils/locale";

/** Each of `groups` is `{ id, name, accessibilityLabel?, aliquots }`; its chip toggles them all. */
export function SelectionChips({ label, groups, selected, onToggle }) {
  return (
    <View style={styles.chips}>
      <ChipGroup label={label} isScrollable>
        {groups.map(({ id, name, accessibilityLabel, aliquots }) => (
          <ChoiceChip
            key={id}
            role="checkbox"
            label={name}
            accessibilityLabel={accessibilityLabel}
            isSelected={aliquots.every((aliquot) => selected.includes(aliquot))}
            onPress={() => onToggle(aliquots)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

/** The columns of `box` that hold aliquots, for the list, which has no column numbers to tap. */
export function ColumnChips({ box, ...chipProps }) {
  const columns = Array.from({ length: box.cols }, (_, col) => ({
    id: col,
    name: String(col + 1),
    accessibilityLabel: getText("box.selectColumn", { name: col + 1 }),
    aliquots: box.aliquots.filter((aliquot) => aliquot.col === col),
  }));
  return (
    <SelectionChips
      label={getText("field.cols")}
      groups={columns.filter((column) => column.aliquots.length > 0)}
      {...chipProps}
    />
  );
}

const styles = StyleSheet.create({ chips: { paddingTop: SPACING.md } });
