import { StyleSheet, View } from "react-native";

import { AliquotRow } from "@/components/aliquot/AliquotRow";
import { AppButton } from "@/components/button/AppButton";
import { IconTile } from "@/components/card/IconTile";
import { ListRow } from "@/components/card/ListRow";
import { SectionedList } from "@/components/card/SectionedList";
import { NoticeBanner } from "@/components/feedback/NoticeBanner";
import { ActionBar } from "@/components/layout/ActionBar";
import { ModalHeader } from "@/components/layout/ModalHeader";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { READABLE_WIDTH_STYLE } from "@/components/layout/ScrollBody";
import { SIZES, SPACING } from "@/constants/theme";
import { BoxCheckCorrection } from "@/screens/scan/BoxCheckCorrection";
import { formatAliquotTitle, joinDetails } from "@/utils/displayText";
import { getText } from "@/utils/locale";

/** Lists the rows of `buildBoxCheckRows`, each with the action that corrects it. */
export function BoxCheckSummary({ box, rows, progress, onResume, onDone }) {
  const countRows = (category) => rows.filter((row) => row.category === category).length;
  const problemCount = rows.length - countRows("found");

  function renderRow(row) {
    const name = row.barcode ?? formatAliquotTitle(row.aliquot);
    const action = !["found", "missing"].includes(row.category) && (
      <BoxCheckCorrection box={box} row={row} name={name} />
    );
    if (!row.aliquot) {
      const icon = <IconTile icon="barcode" tone="neutral" size={SIZES.touchTarget} />;
      return <ListRow leading={icon} title={name} action={action} />;
    }
    const subtitle = action ? undefined : (row.aliquot.barcode ?? getText("checkBox.noBarcode"));
    return <AliquotRow aliquot={row.aliquot} subtitle={subtitle} chip={null} action={action} />;
  }

  const verdict = (
    <View style={styles.verdict}>
      <NoticeBanner
        tone={problemCount === 0 ? "success" : "warning"}
        icon={problemCount === 0 ? "check-circle-outline" : undefined}
        text={joinDetails(progress, getText("checkBox.problems", { count: problemCount }))}
      />
    </View>
  );

  return (
    <ScreenFrame>
      <ModalHeader title={getText("checkBox.summary")} subtitle={box.name} />
      <View style={styles.list}>
        <SectionedList
          header={verdict}
          items={rows}
          getKey={(row) => row.key}
          getSection={({ category }) => ({
            text: joinDetails(getText(`checkBox.${category}`), countRows(category)),
          })}
          renderItem={renderRow}
        />
      </View>
      <ActionBar>
        <AppButton
          variant="tonal"
          icon="barcode-scan"
          label={getText("checkBox.resume")}
          onPress={onResume}
        />
        <AppButton label={getText("common.done")} onPress={onDone} />
      </ActionBar>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { ...READABLE_WIDTH_STYLE, flex: 1 },
  verdict: { paddingTop: SPACING.md },
});
