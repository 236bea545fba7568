import { AppButton } from "@/components/button/AppButton";
import { EmptyListView } from "@/components/feedback/EmptyListView";
import { FormScreenFrame } from "@/components/layout/FormScreenFrame";
import { RecordLoader } from "@/components/layout/RecordLoader";
import { useBoxes } from "@/hooks/queries/boxQueries";
import { useSettingsStore } from "@/hooks/store/settingsStore";
import { IntakeForm } from "@/screens/aliquots/IntakeForm";
import { getText } from "@/utils/locale";
import { countFreeCells } from "@/utils/occupancy";

/** Prefers the most recently opened box with room, then the first with room, then any. */
function findDefaultBox(boxes, recentBoxIds) {
  const recentBoxes = recentBoxIds.flatMap((id) => boxes.filter((box) => box.id === id));
  return [...recentBoxes, ...boxes].find((box) => countFreeCells(box) > 0) ?? boxes[0];
}

function IntakeInDefaultBox({ navigation, params }) {
  const query = useBoxes();
  const recentBoxIds = useSettingsStore((settings) => settings.recentBoxIds);
  const title = getText("intake.title");
  const openFreezers = () => navigation.popTo("Tabs", { screen: "FreezersTab" });
  return (
    <RecordLoader title={title} query={query}>
      {(boxes) =>
        boxes.length > 0 ? (
          <IntakeForm {...params} boxId={findDefaultBox(boxes, recentBoxIds).id} />
        ) : (
          <FormScreenFrame title={title}>
            <EmptyListView
              icon="dots-grid"
              title={getText("intake.noBoxTitle")}
              message={getText("intake.noBoxMessage")}
            >
              <AppButton label={getText("intake.openFreezers")} onPress={openFreezers} />
            </EmptyListView>
          </FormScreenFrame>
        )
      }
    </RecordLoader>
  );
}

/** Every param is an optional preset: `boxId`, `cell`, `sampleId` and `barcode`. */
export function IntakeScreen({ navigation, route: { params } }) {
  if (params.boxId) return <IntakeForm {...params} />;
  return <IntakeInDefaultBox navigation={navigation} params={params} />;
}
