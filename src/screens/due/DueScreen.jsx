import { StyleSheet, View } from "react-native";

import { AliquotRow } from "@/components/aliquot/AliquotRow";
import { AppButton } from "@/components/button/AppButton";
import { SectionedList } from "@/components/card/SectionedList";
import { EmptyListView } from "@/components/feedback/EmptyListView";
import { NoticeBanner } from "@/components/feedback/NoticeBanner";
import { QueryView } from "@/components/feedback/QueryView";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { SPACING } from "@/constants/theme";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useSelectedChildParams } from "@/hooks/navigation/useColumn";
import { useScreenNavigation } from "@/hooks/navigation/useScreenNavigation";
import { useDueAliquots } from "@/hooks/queries/aliquotQueries";
import { usePermission } from "@/hooks/queries/permissionQueries";
import { useNow } from "@/hooks/store/clockStore";
import { openSheet } from "@/hooks/store/overlayStore";
import {
  formatAliquotTitle,
  formatClockTime,
  formatOverdueDuration,
  formatPastInstant,
  formatWeekdayDate,
  joinDetails,
} from "@/utils/displayText";
import { getDueGroup } from "@/utils/dueDate";
import { getText } from "@/utils/locale";

const DUE_TEXT_FORMATTERS = {
  overdue: ({ dueAt }, now) => getText("due.late", { duration: formatOverdueDuration(dueAt, now) }),
  today: ({ dueAt }) => formatClockTime(dueAt),
  later: ({ dueAt }, now) => formatWeekdayDate(dueAt, now),
  none: ({ checkedOutAt }, now) =>
    getText("aliquot.outSince", { since: formatPastInstant(checkedOutAt, now) }),
};

function DueRow({ aliquot }) {
  const now = useNow();
  const { openScreen } = useScreenNavigation();
  const selectedId = useSelectedChildParams().aliquotId;
  const group = getDueGroup(aliquot, now);
  return (
    <AliquotRow
      aliquot={aliquot}
      subtitle={joinDetails(DUE_TEXT_FORMATTERS[group](aliquot, now), aliquot.holder)}
      subtitleColor={group === "overdue" ? "danger" : "mutedText"}
      chip={null}
      isHighlighted={aliquot.id === selectedId}
      onPress={() => openScreen("Aliquot", { aliquotId: aliquot.id })}
      action={
        <AppButton
          variant="tonal"
          isCompact
          label={getText("return.title")}
          accessibilityLabel={getText("due.return", { name: formatAliquotTitle(aliquot) })}
          onPress={() => openSheet("return", { aliquot })}
        />
      }
    />
  );
}

function RemindersOffBanner() {
  const { device } = useAdapters();
  const { permission } = usePermission("notifications");
  if (permission !== "denied") return null;
  return (
    <View style={styles.banner}>
      <NoticeBanner
        tone="warning"
        icon="bell-off-outline"
        text={getText("due.remindersOff")}
        action={{ label: getText("tabs.settings"), onPress: device.openSettings }}
      />
    </View>
  );
}

export function DueScreen({ navigation }) {
  const now = useNow();
  const query = useDueAliquots();

  function getSection(aliquot) {
    const group = getDueGroup(aliquot, now);
    return { text: getText(`due.${group}`), color: group === "overdue" ? "danger" : "mutedText" };
  }

  return (
    <ScreenFrame>
      <ScreenHeader title={getText("tabs.due")} />
      <QueryView query={query}>
        {({ items }) => (
          <SectionedList
            header={<RemindersOffBanner />}
            items={items}
            pagedQuery={query}
            getSection={getSection}
            renderItem={(aliquot) => <DueRow aliquot={aliquot} />}
            emptyView={
              <EmptyListView
                icon="snowflake-check"
                tone="success"
                title={getText("due.emptyTitle")}
                message={getText("due.emptyMessage")}
              >
                <AppButton
                  variant="tonal"
                  icon="magnify"
                  label={getText("due.findVial")}
                  onPress={() => navigation.navigate("SearchTab")}
                />
              </EmptyListView>
            }
          />
        )}
      </QueryView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ banner: { paddingTop: SPACING.md } });
