import { StyleSheet } from "react-native";

import { AliquotRow } from "@/components/aliquot/AliquotRow";
import { SampleBadge } from "@/components/aliquot/SampleBadge";
import { AppButton } from "@/components/button/AppButton";
import { LabeledValue } from "@/components/card/LabeledValue";
import { RecordHeading } from "@/components/card/RecordHeading";
import { SectionedList } from "@/components/card/SectionedList";
import { StatRow } from "@/components/card/StatRow";
import { SurfaceCard } from "@/components/card/SurfaceCard";
import { EmptyListView } from "@/components/feedback/EmptyListView";
import { QueryView } from "@/components/feedback/QueryView";
import { ActionBar } from "@/components/layout/ActionBar";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";
import { useConfirmedDeletion } from "@/hooks/actions/useConfirmedDeletion";
import { useCloseWhenDeleted } from "@/hooks/navigation/useCloseWhenDeleted";
import { useScreenNavigation } from "@/hooks/navigation/useScreenNavigation";
import { useDeleteSample, useSample } from "@/hooks/queries/sampleQueries";
import { parseCalendarDate } from "@/utils/calendarDate";
import { formatLongDate, formatVolume, joinDetails } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { sumVolumes } from "@/utils/volume";

function describeVolumeLeft(storedAliquots) {
  if (storedAliquots.length === 0) return getText("dueDate.none");
  const total = sumVolumes(storedAliquots);
  if (!total) return getText("aliquot.unknownVolume");
  const isPartial = storedAliquots.some((aliquot) => aliquot.volume === null);
  return isPartial
    ? getText("sample.atLeast", { volume: formatVolume(total) })
    : formatVolume(total);
}

function SampleSummaryCard({ sample, storedAliquots }) {
  const outCount = storedAliquots.filter((aliquot) => aliquot.status === "out").length;
  const collectedOn = sample.collectedOn && formatLongDate(parseCalendarDate(sample.collectedOn));
  const stats = [
    { label: getText("status.in"), value: String(storedAliquots.length - outCount) },
    { label: getText("status.out"), value: String(outCount) },
    { label: getText("sample.volumeLeft"), value: describeVolumeLeft(storedAliquots) },
  ];
  return (
    <SurfaceCard style={styles.card}>
      <RecordHeading
        badge={<SampleBadge name={sample.name} colorIndex={sample.colorIndex} size={56} />}
        title={sample.name}
        subtitle={joinDetails(sample.project ?? getText("samples.noProject"), sample.sampleType)}
        barcode={sample.barcode}
      />
      <LabeledValue label={getText("field.source")} value={sample.source} />
      <LabeledValue label={getText("field.collectedOn")} value={collectedOn} />
      {sample.notes && <AppText selectable>{sample.notes}</AppText>}
      <StatRow stats={stats} />
    </SurfaceCard>
  );
}

export function SampleScreen({ navigation, route }) {
  const { sampleId } = route.params;
  const query = useSample(sampleId);
  const sample = query.data;
  const { openScreen } = useScreenNavigation();
  const deleteSample = useDeleteSample();
  const confirmDeletion = useConfirmedDeletion();
  const storedAliquots = sample?.aliquots.filter(({ status }) => status !== "consumed") ?? [];
  const consumedAliquots = sample?.aliquots.filter(({ status }) => status === "consumed") ?? [];
  useCloseWhenDeleted(query);

  const editAction = {
    icon: "pencil-outline",
    label: getText("sampleForm.editTitle"),
    onPress: () => navigation.navigate("SampleForm", { sample }),
  };
  const deleteAction = {
    icon: "delete-outline",
    label: getText("sample.delete"),
    onPress: () =>
      confirmDeletion({
        name: sample.name,
        message: getText("sample.deleteMessage", { count: consumedAliquots.length }),
        storedAliquotCount: storedAliquots.length,
        deleteRecord: () => deleteSample({ sampleId }),
      }),
  };

  const renderAliquot = (aliquot) => (
    <AliquotRow
      aliquot={aliquot}
      title={joinDetails(
        getText("sample.aliquotNumber", aliquot),
        aliquot.boxId && formatVolume(aliquot),
      )}
      onPress={() => openScreen("Aliquot", { aliquotId: aliquot.id })}
    />
  );

  return (
    <ScreenFrame>
      <ScreenHeader
        title={getText("field.sample")}
        actions={sample ? [editAction, deleteAction] : []}
      />
      <QueryView query={query} placeholderHeights={[200, 64, 64]}>
        {() => (
          <>
            <SectionedList
              header={<SampleSummaryCard sample={sample} storedAliquots={storedAliquots} />}
              items={[...storedAliquots, ...consumedAliquots]}
              getSection={({ status }) => ({
                text: getText(status === "consumed" ? "status.consumed" : "sample.aliquots"),
              })}
              renderItem={renderAliquot}
              emptyView={
                <EmptyListView
                  icon="test-tube-empty"
                  title={getText("sample.emptyTitle")}
                  message={getText("sample.emptyMessage")}
                />
              }
            />
            <ActionBar>
              <AppButton
                icon="plus"
                label={getText("intake.title")}
                onPress={() => navigation.navigate("Intake", { sampleId })}
              />
            </ActionBar>
          </>
        )}
      </QueryView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
});
