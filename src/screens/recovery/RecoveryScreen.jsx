import { AppButton } from "@/components/button/AppButton";
import { EmptyListView } from "@/components/feedback/EmptyListView";
import { HeaderBar } from "@/components/layout/HeaderBar";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useFeedback } from "@/hooks/actions/useFeedback";
import { useOpenArchiveScreen } from "@/hooks/actions/useOpenArchiveScreen";
import { connectDatabase, connectEmptyDatabase } from "@/hooks/lifecycle/databaseLifecycle";
import { useDatabaseStore } from "@/hooks/store/databaseStore";
import { showDialog } from "@/hooks/store/overlayStore";
import { getText } from "@/utils/locale";

const STATES = {
  DATABASE_NEWER: { textKey: "recovery.newer", icon: "update", tone: "primary" },
  DATABASE_DAMAGED: { textKey: "recovery.damaged", icon: "database-alert-outline", tone: "danger" },
  STORAGE_FULL: { textKey: "recovery.full", icon: "harddisk-remove", tone: "warning" },
  STORAGE_FAILED: { textKey: "recovery.failed", icon: "database-off-outline", tone: "warning" },
};

/** Shown in place of the app when its database cannot be used. The file is never overwritten. */
export function RecoveryScreen() {
  const { sqlite } = useAdapters();
  const feedback = useFeedback();
  const openArchiveScreen = useOpenArchiveScreen();
  const errorCode = useDatabaseStore((state) => state.error?.code);
  const { textKey, icon, tone } = STATES[errorCode] ?? STATES.STORAGE_FAILED;

  async function retryOpening() {
    await connectDatabase(sqlite);
    if (useDatabaseStore.getState().error) feedback.reportRefusal(getText("recovery.stillFailing"));
  }

  async function startEmpty() {
    const isConfirmed = await showDialog({
      title: getText("recovery.startEmptyTitle"),
      message: getText("recovery.startEmptyMessage"),
      confirmLabel: getText("recovery.startEmpty"),
      isDestructive: true,
    });
    if (isConfirmed) await connectEmptyDatabase(sqlite);
  }

  return (
    <ScreenFrame>
      <HeaderBar title={getText("common.appName")} />
      <ScrollBody>
        <EmptyListView
          icon={icon}
          tone={tone}
          title={getText(`${textKey}.title`)}
          message={getText(`${textKey}.message`)}
        >
          <AppButton label={getText("common.retry")} onPress={retryOpening} />
          {errorCode === "DATABASE_DAMAGED" && (
            <>
              <AppButton
                variant="tonal"
                label={getText("freezers.restore")}
                onPress={() => openArchiveScreen("Restore")}
              />
              <AppButton
                variant="text"
                isCompact
                label={getText("recovery.startEmpty")}
                onPress={startEmpty}
              />
            </>
          )}
        </EmptyListView>
      </ScrollBody>
    </ScreenFrame>
  );
}
