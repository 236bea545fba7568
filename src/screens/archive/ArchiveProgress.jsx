import { useEffect } from "react";
import { AccessibilityInfo, ActivityIndicator } from "react-native";

import { AppButton } from "@/components/button/AppButton";
import { ListRow } from "@/components/card/ListRow";
import { RowGroup } from "@/components/card/RowGroup";
import { NoticeBanner } from "@/components/feedback/NoticeBanner";
import { FormScreenFrame } from "@/components/layout/FormScreenFrame";
import { AppIcon } from "@/components/text/AppIcon";
import { useColors } from "@/contexts/AppearanceContext";
import { getText } from "@/utils/locale";

function StepMark({ isDone, isCurrent }) {
  const colors = useColors();
  // The native indicator keeps moving while the cipher blocks the JavaScript thread.
  if (isCurrent) return <ActivityIndicator size={24} color={colors.primary} aria-hidden />;
  return (
    <AppIcon
      name={isDone ? "check-circle" : "circle-outline"}
      color={isDone ? "success" : "outline"}
    />
  );
}

/** The named `steps` of a `useArchiveTask` task, with its Cancel button. */
export function ArchiveProgress({ title, steps, task }) {
  const currentIndex = steps.indexOf(task.step);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(getText(`archiveStep.${task.step}`));
  }, [task.step]);
  return (
    <FormScreenFrame
      title={title}
      buttons={
        <AppButton variant="tonal" label={getText("common.cancel")} onPress={task.cancelTask} />
      }
    >
      <RowGroup>
        {steps.map((step, index) => (
          <ListRow
            key={step}
            title={getText(`archiveStep.${step}`)}
            titleColor={index > currentIndex ? "mutedText" : "text"}
            leading={<StepMark isDone={index < currentIndex} isCurrent={index === currentIndex} />}
          />
        ))}
      </RowGroup>
      <NoticeBanner tone="primary" icon="timer-sand" text={getText("archiveStep.hint")} />
    </FormScreenFrame>
  );
}
