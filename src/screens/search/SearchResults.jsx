import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";

import { AliquotRow } from "@/components/aliquot/AliquotRow";
import { SampleRow } from "@/components/aliquot/SampleRow";
import { AppButton } from "@/components/button/AppButton";
import { SectionedList } from "@/components/card/SectionedList";
import { EmptyListView } from "@/components/feedback/EmptyListView";
import { BoxRow } from "@/components/storage/BoxRow";
import { useSelectedChildParams } from "@/hooks/navigation/useColumn";
import { useScreenNavigation } from "@/hooks/navigation/useScreenNavigation";
import { setScanMode } from "@/hooks/store/scanListStore";
import { formatSlotPath } from "@/utils/displayText";
import { getText } from "@/utils/locale";

const COLLAPSED_ROW_COUNT = 2;

function describeAliquotResults(aliquots, searchQuery) {
  if (!searchQuery) return getText("search.recent");
  return getText(searchQuery.hasNextPage ? "search.atLeast" : "count.aliquots", {
    count: aliquots.length,
  });
}

function describeMatches({ box, sample, aliquot }, aliquotHeading) {
  if (aliquot.length > 0) return aliquotHeading;
  const names = [...box, ...sample].map((record) => record.name);
  return names.length > 0 ? names.join(", ") : getText("search.noMatches");
}

function NoResults({ isSearching }) {
  const navigation = useNavigation();

  function openScanner() {
    setScanMode("lookUp");
    navigation.navigate("ScanTab");
  }

  return (
    <EmptyListView
      icon="magnify"
      title={getText(isSearching ? "search.noMatches" : "search.emptyTitle")}
      message={getText(isSearching ? "search.noMatchesMessage" : "search.emptyMessage")}
    >
      <AppButton icon="barcode-scan" label={getText("search.scan")} onPress={openScanner} />
    </EmptyListView>
  );
}

/** Matching boxes and samples, then `aliquots`. Without `searchQuery` these are the recent ones. */
export function SearchResults({ aliquots, searchQuery, selection }) {
  const { openScreen } = useScreenNavigation();
  const selectedParams = useSelectedChildParams();
  const [expandedKinds, setExpandedKinds] = useState([]);
  const matches = selection.isSelecting ? null : searchQuery?.data;
  const records = { box: matches?.boxes ?? [], sample: matches?.samples ?? [], aliquot: aliquots };
  const aliquotHeading = describeAliquotResults(aliquots, searchQuery);

  const hasResult = Boolean(searchQuery) && !searchQuery.isPlaceholderData;
  const announcement = hasResult ? describeMatches(records, aliquotHeading) : null;
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  const isCollapsed = (kind) =>
    kind !== "aliquot" &&
    records[kind].length > COLLAPSED_ROW_COUNT &&
    !expandedKinds.includes(kind);
  const items = Object.keys(records).flatMap((kind) =>
    records[kind]
      .slice(0, isCollapsed(kind) ? COLLAPSED_ROW_COUNT : undefined)
      .map((record) => ({ id: record.id, kind, record })),
  );

  function getSection({ kind }) {
    if (kind === "aliquot") return { text: aliquotHeading };
    const text = getText(`search.${kind}Heading`);
    const expandButton = isCollapsed(kind) && (
      <AppButton
        variant="text"
        isCompact
        label={getText("search.showMore", { count: records[kind].length - COLLAPSED_ROW_COUNT })}
        onPress={() => setExpandedKinds([...expandedKinds, kind])}
      />
    );
    return { text, children: expandButton };
  }

  function openRecord(screenName, params) {
    // On a tablet the field stays on screen, and its keyboard would cover the record's actions.
    Keyboard.dismiss();
    openScreen(screenName, params);
  }

  function renderAliquot(aliquot) {
    if (!selection.isSelecting) {
      const openAliquot = () => openRecord("Aliquot", { aliquotId: aliquot.id });
      return (
        <AliquotRow
          aliquot={aliquot}
          isHighlighted={aliquot.id === selectedParams.aliquotId}
          onPress={openAliquot}
        />
      );
    }
    const isChecked = selection.selectedIds.includes(aliquot.id);
    const isSelectable = isChecked || aliquot.status === "in";
    return (
      <AliquotRow
        aliquot={aliquot}
        isChecked={isChecked}
        isDisabled={!isSelectable}
        {...(isSelectable && { hasCheckMark: true, trailing: null })}
        onPress={() => selection.toggleAliquots([aliquot])}
      />
    );
  }

  function renderItem({ id, kind, record }) {
    if (kind === "aliquot") return renderAliquot(record);
    if (kind === "box") {
      return (
        <BoxRow
          box={record}
          subtitle={formatSlotPath(record)}
          hasChevron
          isHighlighted={id === selectedParams.boxId}
          onPress={() => openRecord("Box", { boxId: id })}
        />
      );
    }
    return (
      <SampleRow
        sample={record}
        detail={record.project}
        badgeSize={44}
        hasChevron
        isHighlighted={id === selectedParams.sampleId}
        onPress={() => openRecord("Sample", { sampleId: id })}
      />
    );
  }

  return (
    <SectionedList
      items={items}
      pagedQuery={searchQuery}
      getSection={getSection}
      renderItem={renderItem}
      emptyView={<NoResults isSearching={Boolean(searchQuery)} />}
    />
  );
}
