import { AppButton } from "@/components/button/AppButton";
import { SectionedList } from "@/components/card/SectionedList";
import { EventCard } from "@/components/custody/EventCard";
import { QueryView } from "@/components/feedback/QueryView";
import { ActionBar } from "@/components/layout/ActionBar";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useAliquotActions } from "@/hooks/actions/useAliquotActions";
import { useMoveActions } from "@/hooks/actions/useMoveActions";
import { useCloseWhenDeleted } from "@/hooks/navigation/useCloseWhenDeleted";
import { useScreenNavigation } from "@/hooks/navigation/useScreenNavigation";
import { useAliquot } from "@/hooks/queries/aliquotQueries";
import { useAliquotEvents } from "@/hooks/queries/custodyQueries";
import { openSheet } from "@/hooks/store/overlayStore";
import { AliquotSummaryCard } from "@/screens/aliquots/AliquotSummaryCard";
import { getText } from "@/utils/locale";

// The actions of each status. The last button is the main one.
const BUTTON_ACTIONS = {
  in: ["move", "checkout"],
  out: ["dueDate", "return"],
  consumed: ["putBack"],
};
const MENU_ACTIONS = {
  in: ["sample", "consume", "delete"],
  out: ["sample", "move", "consume", "delete"],
  consumed: ["sample", "delete"],
};

function useActionsByName(aliquot) {
  const { openScreen } = useScreenNavigation();
  const { openMoveSheet } = useMoveActions();
  const { confirmConsumption, confirmDeletion } = useAliquotActions();
  const buildAction = (icon, labelKey, onPress) => ({ icon, label: getText(labelKey), onPress });
  const openReturnSheet = () => openSheet("return", { aliquot });
  return {
    checkout: buildAction("tray-arrow-up", "checkout.title", () =>
      openSheet("checkout", { aliquots: [aliquot] }),
    ),
    return: buildAction("tray-arrow-down", "return.title", openReturnSheet),
    putBack: buildAction("undo", "return.putBack", openReturnSheet),
    move: buildAction("arrow-all", "move.title", () => openMoveSheet([aliquot])),
    dueDate: buildAction("calendar-clock", "dueDate.title", () =>
      openSheet("dueDate", { aliquot }),
    ),
    edit: buildAction("pencil-outline", "editAliquot.title", () =>
      openSheet("editAliquot", { aliquot }),
    ),
    sample: buildAction("test-tube", "aliquot.showSample", () =>
      openScreen("Sample", { sampleId: aliquot.sampleId }),
    ),
    consume: buildAction("test-tube-empty", "consume.confirm", () => confirmConsumption([aliquot])),
    delete: {
      ...buildAction("delete-outline", "common.delete", () => confirmDeletion([aliquot])),
      isDestructive: true,
    },
  };
}

export function AliquotScreen({ route }) {
  const { aliquotId } = route.params;
  const query = useAliquot(aliquotId);
  const eventsQuery = useAliquotEvents(aliquotId);
  const aliquot = query.data;
  const actions = useActionsByName(aliquot);
  useCloseWhenDeleted(query);

  return (
    <ScreenFrame>
      <ScreenHeader
        title={getText("aliquot.screenTitle")}
        actions={[aliquot && actions.edit]}
        menuItems={aliquot && MENU_ACTIONS[aliquot.status].map((name) => actions[name])}
      />
      <QueryView
        query={eventsQuery.isError ? eventsQuery : query}
        placeholderHeights={[260, 88, 88]}
      >
        {() => (
          <>
            <SectionedList
              header={<AliquotSummaryCard aliquot={aliquot} />}
              items={eventsQuery.data?.items ?? []}
              pagedQuery={eventsQuery}
              getSection={() => ({ text: getText("aliquot.custody") })}
              renderItem={(event) => <EventCard event={event} />}
              isSeparateCard
            />
            <ActionBar>
              {BUTTON_ACTIONS[aliquot.status].map((name, index, names) => (
                <AppButton
                  key={name}
                  variant={index === names.length - 1 ? "filled" : "tonal"}
                  {...actions[name]}
                />
              ))}
            </ActionBar>
          </>
        )}
      </QueryView>
    </ScreenFrame>
  );
}
