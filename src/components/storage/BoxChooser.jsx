import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { SectionedList } from "@/components/card/SectionedList";
import { StatusChip } from "@/components/chip/StatusChip";
import { EmptyListView } from "@/components/feedback/EmptyListView";
import { QueryView } from "@/components/feedback/QueryView";
import { SearchField } from "@/components/input/SearchField";
import { BoxRow } from "@/components/storage/BoxRow";
import { SPACING } from "@/constants/theme";
import { useBoxes, useRecentBoxes } from "@/hooks/queries/boxQueries";
import { formatSlotPath, joinLabelParts } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { countFreeCells } from "@/utils/occupancy";
import { formatBoxPath } from "@/utils/path";
import { buildSearchText, splitSearchWords } from "@/utils/text";

function filterBoxes(boxes, text) {
  const words = splitSearchWords(text);
  return boxes.filter((box) => {
    const searchText = buildSearchText(formatBoxPath(box), box.barcode);
    return words.every((word) => searchText.includes(word));
  });
}

function getSection({ box, isRecent }) {
  return isRecent ? { text: getText("box.recent") } : { key: box.freezerId, text: box.freezerName };
}

/** Recent boxes, then all in freezer order. Those with `requiredCount` free cells stand out. */
export function BoxChooser({ requiredCount, onChoose }) {
  const query = useBoxes();
  const recentBoxes = useRecentBoxes().data ?? [];
  const [text, setText] = useState("");

  function listItems(boxes) {
    if (text.trim() !== "") return filterBoxes(boxes, text).map((box) => ({ box }));
    return [
      ...recentBoxes.map((box) => ({ box, isRecent: true })),
      ...boxes.map((box) => ({ box })),
    ];
  }

  function renderItem({ box }) {
    const freeCount = countFreeCells(box);
    const freeText =
      freeCount === 0 ? getText("box.full") : getText("count.free", { count: freeCount });
    return (
      <BoxRow
        box={box}
        subtitle={formatSlotPath(box)}
        label={joinLabelParts(box.name, formatSlotPath(box), freeText)}
        trailing={
          <StatusChip tone={freeCount >= requiredCount ? "success" : "neutral"} label={freeText} />
        }
        onPress={() => onChoose(box.id)}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={getText("position.findBox")} value={text} onChangeText={setText} />
      </View>
      <QueryView query={query}>
        {(boxes) => (
          <SectionedList
            items={listItems(boxes)}
            getKey={({ box, isRecent }) => (isRecent ? `recent ${box.id}` : box.id)}
            getSection={getSection}
            renderItem={renderItem}
            emptyView={
              <EmptyListView
                icon="dots-grid"
                title={getText("position.noBoxesTitle")}
                message={getText("position.noBoxesMessage")}
              />
            }
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ search: { padding: SPACING.md, paddingBottom: 0 } });
