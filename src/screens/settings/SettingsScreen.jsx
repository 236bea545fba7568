import { StyleSheet, View } from "react-native";

import { RowGroup } from "@/components/card/RowGroup";
import { ChipGroup } from "@/components/chip/ChipGroup";
import { ChoiceChip } from "@/components/chip/ChoiceChip";
import { StatusChip } from "@/components/chip/StatusChip";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { READABLE_WIDTH_STYLE, ScrollBody } from "@/components/layout/ScrollBody";
import { AppText } from "@/components/text/AppText";
import { SectionLabel } from "@/components/text/SectionLabel";
import { SPACING } from "@/constants/theme";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useOpenArchiveScreen } from "@/hooks/actions/useOpenArchiveScreen";
import { usePlan } from "@/hooks/queries/planQueries";
import { useNow } from "@/hooks/store/clockStore";
import { openSheet } from "@/hooks/store/overlayStore";
import { updateSettings, useSettingsStore } from "@/hooks/store/settingsStore";
import { PlanSection } from "@/screens/settings/PlanSection";
import { SettingsRow } from "@/screens/settings/SettingsRow";
import { formatDateTime, formatHour } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { THEME_NAMES } from "@/validation/settingsSchema";

function Paragraph({ title, text }) {
  return (
    <View style={styles.block}>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="small" color="mutedText">
        {text}
      </AppText>
    </View>
  );
}

function PreferenceSection() {
  const { theme, defaultHolder, reminderHour } = useSettingsStore();
  return (
    <RowGroup>
      <View style={styles.block}>
        <ChipGroup label={getText("settings.appearance")}>
          {THEME_NAMES.map((name) => (
            <ChoiceChip
              key={name}
              label={getText(`settings.theme.${name}`)}
              isSelected={name === theme}
              onPress={() => updateSettings({ theme: name })}
            />
          ))}
        </ChipGroup>
      </View>
      <SettingsRow
        icon="account-outline"
        title={getText("settings.defaultHolder")}
        subtitle={defaultHolder ?? getText("common.notSet")}
        onPress={() => openSheet("defaultHolder")}
      />
      <SettingsRow
        icon="bell-outline"
        title={getText("settings.reminderTime")}
        subtitle={formatHour(reminderHour)}
        onPress={() => openSheet("reminderTime")}
      />
    </RowGroup>
  );
}

function DataSection() {
  const now = useNow();
  const openArchiveScreen = useOpenArchiveScreen();
  const lastExportedAt = useSettingsStore((settings) => settings.lastExportedAt);
  const planChip = !usePlan().isPro && <StatusChip label={getText("plan.proBadge")} />;
  return (
    <RowGroup>
      <Paragraph
        title={getText("settings.deviceOnlyTitle")}
        text={getText("settings.deviceOnlyMessage")}
      />
      <SettingsRow
        icon="archive-arrow-up-outline"
        title={getText("export.title")}
        subtitle={
          lastExportedAt
            ? getText("settings.lastExported", { time: formatDateTime(lastExportedAt, now) })
            : getText("settings.neverExported")
        }
        subtitleColor={lastExportedAt ? "mutedText" : "warning"}
        trailing={planChip}
        onPress={() => openArchiveScreen("Export")}
      />
      <SettingsRow
        icon="archive-arrow-down-outline"
        title={getText("restore.title")}
        trailing={planChip}
        onPress={() => openArchiveScreen("Restore")}
      />
    </RowGroup>
  );
}

export function SettingsScreen() {
  const { device } = useAdapters();
  return (
    <ScreenFrame>
      <ScreenHeader title={getText("tabs.settings")} />
      <ScrollBody contentStyle={styles.content}>
        <SectionLabel text={getText("settings.preferences")} />
        <PreferenceSection />
        <SectionLabel text={getText("settings.data")} />
        <DataSection />
        <SectionLabel text={getText("settings.plan")} />
        <PlanSection />
        <SectionLabel text={getText("settings.about")} />
        <RowGroup>
          <Paragraph
            title={getText("settings.privacyTitle")}
            text={getText("settings.privacyMessage")}
          />
          <Paragraph
            title={getText("settings.noticeTitle")}
            text={getText("settings.noticeMessage")}
          />
        </RowGroup>
        <AppText variant="small" color="mutedText" isCentered style={styles.version}>
          {getText("settings.version", { version: device.appVersion })}
        </AppText>
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...READABLE_WIDTH_STYLE, paddingTop: 0 },
  block: { padding: SPACING.md, gap: SPACING.xs },
  version: { padding: SPACING.lg },
});
