import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { SampleRow } from "@/components/aliquot/SampleRow";
import { AppButton } from "@/components/button/AppButton";
import { SectionedList } from "@/components/card/SectionedList";
import { QueryView } from "@/components/feedback/QueryView";
import { SearchField } from "@/components/input/SearchField";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { SheetFrame } from "@/components/sheet/SheetFrame";
import { SPACING } from "@/constants/theme";
import { useSheet } from "@/contexts/SheetContext";
import { useDebouncedValue } from "@/hooks/form/useDebouncedValue";
import { useSamples } from "@/hooks/queries/sampleQueries";
import { NoSamplesView } from "@/screens/samples/NoSamplesView";
import { getText } from "@/utils/locale";

/** Calls `onSelect(sampleId)`, or `onCreate(name)` with the text typed so far. */
export function SamplePickerSheet({ onSelect, onCreate }) {
  const { closeSheet } = useSheet();
  const [text, setText] = useState("");
  const searchText = useDebouncedValue(text);
  const query = useSamples({ text: searchText, order: "recent" });

  function closeWith(callback, value) {
    closeSheet();
    callback(value);
  }

  const createButton = (
    <AppButton
      variant="tonal"
      icon="plus"
      label={getText("sampleForm.addTitle")}
      onPress={() => closeWith(onCreate, text)}
    />
  );

  return (
    <SheetFrame isFullHeight title={getText("samplePicker.title")}>
      <ScreenFrame>
        <View style={styles.controls}>
          <SearchField label={getText("samples.search")} value={text} onChangeText={setText} />
          {createButton}
        </View>
        <QueryView query={query}>
          {({ items }) => (
            <SectionedList
              items={items}
              pagedQuery={query}
              getSection={() => ({ text: getText("samplePicker.recentFirst") })}
              renderItem={(sample) => (
                <SampleRow
                  sample={sample}
                  detail={sample.project}
                  onPress={() => closeWith(onSelect, sample.id)}
                />
              )}
              emptyView={<NoSamplesView searchText={searchText} />}
            />
          )}
        </QueryView>
      </ScreenFrame>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  controls: { padding: SPACING.md, paddingBottom: 0, gap: SPACING.sm },
});
