import { StyleSheet, View } from "react-native";

import { SampleRow } from "@/components/aliquot/SampleRow";
import { AppButton } from "@/components/button/AppButton";
import { FLOATING_ACTIONS_CLEARANCE, FloatingActions } from "@/components/button/FloatingActions";
import { SectionedList } from "@/components/card/SectionedList";
import { QueryView } from "@/components/feedback/QueryView";
import { SearchField } from "@/components/input/SearchField";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { SPACING } from "@/constants/theme";
import { useOpenCreateForm } from "@/hooks/actions/useOpenCreateForm";
import { useDebouncedValue } from "@/hooks/form/useDebouncedValue";
import { useSelectedChildParams } from "@/hooks/navigation/useColumn";
import { useRouteState } from "@/hooks/navigation/useRouteState";
import { useScreenNavigation } from "@/hooks/navigation/useScreenNavigation";
import { useSamples } from "@/hooks/queries/sampleQueries";
import { NoSamplesView } from "@/screens/samples/NoSamplesView";
import { getText } from "@/utils/locale";
import { buildSortKey } from "@/utils/text";

function getProjectSection({ project }) {
  return { key: buildSortKey(project), text: project ?? getText("samples.noProject") };
}

export function SamplesScreen() {
  const { openScreen } = useScreenNavigation();
  const openCreateForm = useOpenCreateForm();
  const selectedId = useSelectedChildParams().sampleId;
  const [text, setText] = useRouteState("text", "");
  const searchText = useDebouncedValue(text);
  const query = useSamples({ text: searchText, order: "project" });
  const addAction = {
    icon: "plus",
    label: getText("samples.add"),
    onPress: () => openCreateForm("sample", { name: text }),
  };

  const emptyView = (
    <NoSamplesView searchText={searchText}>
      <AppButton {...addAction} />
    </NoSamplesView>
  );

  return (
    <ScreenFrame>
      <ScreenHeader title={getText("samples.title")} />
      <View style={styles.search}>
        <SearchField label={getText("samples.search")} value={text} onChangeText={setText} />
      </View>
      <QueryView query={query}>
        {({ items }) => (
          <SectionedList
            items={items}
            pagedQuery={query}
            getSection={getProjectSection}
            renderItem={(sample) => (
              <SampleRow
                sample={sample}
                detail={sample.sampleType}
                hasChevron
                isHighlighted={sample.id === selectedId}
                onPress={() => openScreen("Sample", { sampleId: sample.id })}
              />
            )}
            emptyView={emptyView}
            contentStyle={styles.content}
          />
        )}
      </QueryView>
      {query.data?.items.length > 0 && <FloatingActions primary={addAction} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACING.md, paddingBottom: SPACING.xs },
  content: { paddingBottom: FLOATING_ACTIONS_CLEARANCE },
});
