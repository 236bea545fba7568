import { startOfDay } from "date-fns";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import { ChipGroup } from "@/components/chip/ChipGroup";
import { ChoiceChip } from "@/components/chip/ChoiceChip";
import { CalendarModal, ClockModal } from "@/components/input/DatePickers";
import { FieldMessage } from "@/components/input/FieldMessage";
import { usePermission } from "@/hooks/queries/permissionQueries";
import { useNow } from "@/hooks/store/clockStore";
import { formatClockTime, formatShortDate, formatWeekdayDate } from "@/utils/displayText";
import { buildDueAt, listDuePresets } from "@/utils/dueDate";
import { getText } from "@/utils/locale";

function describeDueDate(dueAt, now, isReminderDenied) {
  const params = { date: formatWeekdayDate(dueAt, now), time: formatClockTime(dueAt) };
  if (new Date(dueAt) <= now) return getText("dueDate.summaryPast", params);
  return getText(isReminderDenied ? "dueDate.summaryWithoutReminder" : "dueDate.summary", params);
}

/** The form's `dueAt`: none, a preset, or a picked day and time. `note` follows the summary. */
export function DueDateField({ form, note }) {
  const now = useNow();
  const isReminderDenied = usePermission("notifications").permission === "denied";
  const [openPicker, setOpenPicker] = useState(null);
  const dueAt = useWatch({ control: form.control, name: "dueAt" });
  const options = [{ name: "none", dueAt: null }, ...listDuePresets(now)];
  const isCustom = !options.some((option) => option.dueAt === dueAt);
  const dueDate = dueAt ? new Date(dueAt) : undefined;
  const summary = dueAt && describeDueDate(dueAt, now, isReminderDenied);

  function confirmPicker(pickedDueAt) {
    setOpenPicker(null);
    if (pickedDueAt) form.setField("dueAt", pickedDueAt);
  }

  return (
    <>
      <ChipGroup label={getText("dueDate.label")}>
        {options.map((option) => (
          <ChoiceChip
            key={option.name}
            label={getText(`dueDate.${option.name}`)}
            isSelected={option.dueAt === dueAt}
            onPress={() => form.setField("dueAt", option.dueAt)}
          />
        ))}
        <ChoiceChip
          icon="calendar"
          label={isCustom ? formatShortDate(dueAt, now) : getText("dueDate.pick")}
          isSelected={isCustom}
          onPress={() => setOpenPicker("date")}
        />
        {isCustom && (
          <ChoiceChip
            role="button"
            icon="clock-outline"
            label={formatClockTime(dueAt)}
            accessibilityLabel={getText("dueDate.changeTime", { time: formatClockTime(dueAt) })}
            isSelected
            onPress={() => setOpenPicker("time")}
          />
        )}
      </ChipGroup>
      <FieldMessage
        errorText={form.errors.dueAt?.message}
        hintText={[summary, note].filter(Boolean).join(" ")}
      />
      {openPicker === "date" && (
        <CalendarModal
          mode="single"
          label={getText("dueDate.label")}
          date={dueDate}
          validRange={{ startDate: startOfDay(now) }}
          onConfirm={({ date }) => confirmPicker(date && buildDueAt(date))}
          onDismiss={() => setOpenPicker(null)}
        />
      )}
      {openPicker === "time" && (
        <ClockModal
          label={getText("dueDate.label")}
          hours={dueDate.getHours()}
          minutes={dueDate.getMinutes()}
          onConfirm={({ hours, minutes }) => confirmPicker(buildDueAt(dueDate, hours, minutes))}
          onDismiss={() => setOpenPicker(null)}
        />
      )}
    </>
  );
}
