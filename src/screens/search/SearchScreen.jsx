import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { SelectionHeaderBar } from "@/components/aliquot/SelectionHeaderBar";
import { AppButton } from "@/components/button/AppButton";
import { ChipGroup } from "@/components/chip/ChipGroup";
import { ChoiceChip } from "@/components/chip/ChoiceChip";
import { QueryView } from "@/components/feedback/QueryView";
import { SearchField } from "@/components/input/SearchField";
import { ActionBar } from "@/components/layout/ActionBar";
import { HeaderBar } from "@/components/layout/HeaderBar";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { SPACING } from "@/constants/theme";
import { useDebouncedValue } from "@/hooks/form/useDebouncedValue";
import { useAliquotSelection } from "@/hooks/navigation/useAliquotSelection";
import { useAliquotsByIds, useRecentAliquots } from "@/hooks/queries/aliquotQueries";
import { useInventorySearch } from "@/hooks/queries/searchQueries";
import { openSheet } from "@/hooks/store/overlayStore";
import { SearchResults } from "@/screens/search/SearchResults";
import { getText } from "@/utils/locale";

const STATUS_FILTERS = [null, "in", "out", "overdue", "consumed"];

function SearchHeader({ selection, selectableAliquots }) {
  if (!selection.isSelecting) {
    const selectAction = {
      icon: "checkbox-multiple-marked-circle-outline",
      label: getText("selection.start"),
      onPress: () => {
        Keyboard.dismiss();
        selection.startSelection();
      },
    };
    return (
      <HeaderBar
        title={getText("tabs.search")}
        actions={[selectableAliquots.length > 0 && selectAction]}
      />
    );
  }
  return (
    <SelectionHeaderBar
      title={getText("selection.count", { count: selection.selectedIds.length })}
      selection={selection}
      selectableAliquots={selectableAliquots}
    />
  );
}

function CheckoutBar({ selection }) {
  const query = useAliquotsByIds(selection.selectedIds);
  // The watch can check out an aliquot while it is selected.
  const aliquots = query.data?.filter((aliquot) => aliquot.status === "in") ?? [];
  const count = aliquots.length;
  const openCheckout = () =>
    openSheet("checkout", {
      aliquots,
      hasPickList: true,
      onDone: selection.endSelection,
    });
  return (
    <ActionBar>
      <AppButton
        icon="tray-arrow-up"
        label={getText("checkout.count", { count })}
        isDisabled={count === 0 || query.isPlaceholderData}
        onPress={openCheckout}
      />
    </ActionBar>
  );
}

/**
 * Returns the `searchQuery` and the `resultKey` of the result that it holds. Both are null until the
 * first result: a loading query keeps its previous one, which after a cleared field is unrelated.
 */
function useSearchResult({ text, status }) {
  const hasCriteria = text !== "" || status !== null;
  const query = useInventorySearch({ text, status }, { isEnabled: hasCriteria });
  const [resultKey, setResultKey] = useState(null);
  const criteriaKey = hasCriteria ? `${text} ${status}` : null;
  const isLoading = hasCriteria && (query.isPending || query.isPlaceholderData);
  if (!isLoading && resultKey !== criteriaKey) setResultKey(criteriaKey);
  return { searchQuery: resultKey === null ? null : query, resultKey };
}

export function SearchScreen() {
  const selection = useAliquotSelection();
  const [text, setText] = useState("");
  const [status, setStatus] = useState(null);
  const searchText = useDebouncedValue(text).trim();
  const { searchQuery, resultKey } = useSearchResult({ text: searchText, status });
  const recentQuery = useRecentAliquots();
  const aliquots = (searchQuery ? searchQuery.data?.items : recentQuery.data) ?? [];

  return (
    <ScreenFrame>
      <SearchHeader
        selection={selection}
        selectableAliquots={aliquots.filter((aliquot) => aliquot.status === "in")}
      />
      <View style={styles.controls}>
        <SearchField label={getText("search.field")} value={text} onChangeText={setText} />
        <ChipGroup isScrollable>
          {STATUS_FILTERS.map((filter) => (
            <ChoiceChip
              key={filter}
              label={getText(filter ? `status.${filter}` : "search.all")}
              isSelected={filter === status}
              onPress={() => setStatus(filter)}
            />
          ))}
        </ChipGroup>
      </View>
      <QueryView query={searchQuery ?? recentQuery}>
        {() => (
          <SearchResults
            // A new result starts at the top of its own list.
            key={resultKey}
            aliquots={aliquots}
            searchQuery={searchQuery}
            selection={selection}
          />
        )}
      </QueryView>
      {selection.isSelecting && <CheckoutBar selection={selection} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { padding: SPACING.md, paddingBottom: SPACING.xs, gap: SPACING.sm },
});
