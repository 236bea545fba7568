import { StyleSheet, View } from "react-native";

import { AppButton } from "@/components/button/AppButton";
import { SectionedList } from "@/components/card/SectionedList";
import { ChipGroup } from "@/components/chip/ChipGroup";
import { ChoiceChip } from "@/components/chip/ChoiceChip";
import { EventCard } from "@/components/custody/EventCard";
import { EmptyListView } from "@/components/feedback/EmptyListView";
import { QueryView } from "@/components/feedback/QueryView";
import { SearchField } from "@/components/input/SearchField";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { SPACING } from "@/constants/theme";
import { useDebouncedValue } from "@/hooks/form/useDebouncedValue";
import { useSelectedChildParams } from "@/hooks/navigation/useColumn";
import { useRouteState } from "@/hooks/navigation/useRouteState";
import { useScreenNavigation } from "@/hooks/navigation/useScreenNavigation";
import { useCustodyLog } from "@/hooks/queries/custodyQueries";
import { useNow } from "@/hooks/store/clockStore";
import { openSheet } from "@/hooks/store/overlayStore";
import { formatDayHeading } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { listActiveFilters, NO_LOG_FILTERS } from "@/utils/logFilters";

export function CustodyLogScreen() {
  const now = useNow();
  const selectedId = useSelectedChildParams().aliquotId;
  const { openScreen, closeScreen } = useScreenNavigation();
  const [text, setText] = useRouteState("text", "");
  const [filters, setFilters] = useRouteState("filters", NO_LOG_FILTERS);
  const searchText = useDebouncedValue(text);
  const query = useCustodyLog({ ...filters, text: searchText });
  const activeFilters = listActiveFilters(filters, now);
  const isFiltered = searchText !== "" || activeFilters.length > 0;

  function clearFilters() {
    setText("");
    setFilters(NO_LOG_FILTERS);
  }

  // A deleted aliquot has no screen, so its events narrow the log to its history instead.
  function openEvent({ aliquotId, aliquotName, isDeleted }) {
    if (!isDeleted) {
      openScreen("Aliquot", { aliquotId });
      return;
    }
    setText("");
    setFilters({ ...NO_LOG_FILTERS, aliquotId, aliquotName });
  }

  const filterAction = {
    icon: "filter-variant",
    label: getText("log.filter"),
    onPress: () => openSheet("logFilter", { initialFilters: filters, onApply: setFilters }),
  };
  const emptyView = isFiltered ? (
    <EmptyListView
      icon="magnify"
      title={getText("search.noMatches")}
      message={getText("log.noMatchesMessage")}
    >
      <AppButton variant="tonal" label={getText("log.clearFilters")} onPress={clearFilters} />
    </EmptyListView>
  ) : (
    <EmptyListView
      icon="history"
      title={getText("log.emptyTitle")}
      message={getText("log.emptyMessage")}
    >
      <AppButton variant="tonal" label={getText("intake.openFreezers")} onPress={closeScreen} />
    </EmptyListView>
  );

  return (
    <ScreenFrame>
      <ScreenHeader title={getText("log.title")} actions={[filterAction]} />
      <View style={styles.controls}>
        <SearchField label={getText("log.search")} value={text} onChangeText={setText} />
        {activeFilters.length > 0 && (
          <ChipGroup isScrollable>
            {activeFilters.map(({ label, removal }) => (
              <ChoiceChip
                key={label}
                role="button"
                icon="close"
                label={label}
                accessibilityLabel={getText("log.removeFilter", { label })}
                isSelected
                onPress={() => setFilters({ ...filters, ...removal })}
              />
            ))}
          </ChipGroup>
        )}
      </View>
      <QueryView query={query} placeholderHeights={[110, 110, 110]}>
        {({ items }) => (
          <SectionedList
            items={items}
            pagedQuery={query}
            getSection={(event) => ({ text: formatDayHeading(event.at, now) })}
            renderItem={(event) => (
              <EventCard
                event={event}
                isInLog
                isSelected={event.aliquotId === selectedId}
                onPress={() => openEvent(event)}
              />
            )}
            isSeparateCard
            emptyView={emptyView}
          />
        )}
      </QueryView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { padding: SPACING.md, paddingBottom: SPACING.xs, gap: SPACING.sm },
});
