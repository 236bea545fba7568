import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { RowGroupItem } from "@/components/card/RowGroup";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { SectionLabel } from "@/components/text/SectionLabel";
import { SPACING } from "@/constants/theme";

// New rows at the top, such as the latest event or scan, must appear rather than scroll out of view.
const NO_SCROLL_ANCHORING = { disabled: true };

function buildRows(items, getSection, getKey) {
  const sections = items.map(getSection);
  const sectionKeys = sections.map((section) => section?.key ?? section?.text);
  return items.flatMap((item, index) => {
    const isFirst = index === 0 || sectionKeys[index] !== sectionKeys[index - 1];
    const isLast = index === items.length - 1 || sectionKeys[index] !== sectionKeys[index + 1];
    const row = { type: "item", key: getKey(item), item, isFirst, isLast };
    const section = sections[index];
    return isFirst && section
      ? [{ type: "heading", key: `heading ${row.key}`, section }, row]
      : row;
  });
}

/**
 * A virtualized list of `items`, which must already be in section order. `getSection` returns
 * SectionLabel's props and an optional `key`. Rows of a section share a card, unless each `isSeparateCard`.
 * `pagedQuery` loads its next page at the end, and the list opens scrolled to `initialItem`.
 */
export function SectionedList({
  items,
  renderItem,
  getSection = () => null,
  getKey = (item) => item.id,
  isSeparateCard = false,
  pagedQuery,
  initialItem,
  header,
  footer,
  emptyView,
  contentStyle,
}) {
  const rows = buildRows(items, getSection, getKey);

  function renderRow({ item: row }) {
    if (row.type === "heading") {
      const { key, ...labelProps } = row.section;
      return <SectionLabel {...labelProps} />;
    }
    if (isSeparateCard) return <View style={styles.separateCard}>{renderItem(row.item)}</View>;
    return (
      <RowGroupItem isFirst={row.isFirst} isLast={row.isLast}>
        {renderItem(row.item)}
      </RowGroupItem>
    );
  }

  function loadNextPage() {
    if (pagedQuery?.hasNextPage) pagedQuery.fetchNextPage({ cancelRefetch: false });
  }

  if (rows.length === 0 && emptyView) {
    return (
      <ScrollBody contentStyle={[styles.emptyContent, contentStyle]}>
        {header}
        {emptyView}
      </ScrollBody>
    );
  }
  return (
    <FlashList
      data={rows}
      initialScrollIndex={initialItem && rows.findIndex((row) => row.item === initialItem)}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
      ListFooterComponent={footer || null}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...styles.content, ...contentStyle }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg },
  emptyContent: { paddingTop: 0 },
  separateCard: { paddingBottom: SPACING.sm },
});
