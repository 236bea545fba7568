import { StyleSheet, View } from "react-native";

import { ChipGroup } from "@/components/chip/ChipGroup";
import { ChoiceChip } from "@/components/chip/ChoiceChip";
import { SheetFrame } from "@/components/sheet/SheetFrame";
import { AppText } from "@/components/text/AppText";
import { useSheet } from "@/contexts/SheetContext";
import { usePlan } from "@/hooks/queries/planQueries";
import { updateSettings, useSettingsStore } from "@/hooks/store/settingsStore";
import { formatHour } from "@/utils/displayText";
import { getText } from "@/utils/locale";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function ReminderTimeSheet() {
  const { closeSheet } = useSheet();
  const { isPro } = usePlan();
  const reminderHour = useSettingsStore((settings) => settings.reminderHour);

  function selectHour(hour) {
    updateSettings({ reminderHour: hour });
    closeSheet();
  }

  return (
    <SheetFrame title={getText("settings.reminderTime")}>
      <AppText variant="small" color="mutedText">
        {getText(isPro ? "settings.reminderHintPro" : "settings.reminderHintFree")}
      </AppText>
      <ChipGroup>
        {HOURS.map((hour) => (
          <View key={hour} style={styles.hour}>
            <ChoiceChip
              label={formatHour(hour)}
              isSelected={hour === reminderHour}
              onPress={() => selectHour(hour)}
            />
          </View>
        ))}
      </ChipGroup>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ hour: { flexGrow: 1, minWidth: "22%" } });
