import { useState } from "react";
import { useWatch } from "react-hook-form";

import { IconAction } from "@/components/button/IconAction";
import { CalendarModal } from "@/components/input/DatePickers";
import { SelectField } from "@/components/input/SelectField";
import { useNow } from "@/hooks/store/clockStore";
import { formatCalendarDate, parseCalendarDate } from "@/utils/calendarDate";
import { formatLongDate } from "@/utils/displayText";
import { getText } from "@/utils/locale";

/** An optional past date. The form holds it as YYYY-MM-DD, or null. */
export function CalendarDateField({ form, name, label }) {
  const now = useNow();
  const [isPicking, setIsPicking] = useState(false);
  const value = useWatch({ control: form.control, name });
  const date = value ? parseCalendarDate(value) : undefined;

  function confirmDate(selection) {
    setIsPicking(false);
    if (selection.date) form.setField(name, formatCalendarDate(selection.date));
  }

  return (
    <>
      <SelectField
        label={label}
        valueText={date && formatLongDate(date)}
        placeholder={getText("common.notSet")}
        icon="calendar"
        onPress={() => setIsPicking(true)}
      >
        {date && (
          <IconAction
            icon="close-circle"
            color="mutedText"
            label={getText("common.clearField", { label })}
            onPress={() => form.setField(name, null)}
          />
        )}
      </SelectField>
      {isPicking && (
        <CalendarModal
          mode="single"
          label={label}
          date={date}
          validRange={{ endDate: now }}
          onConfirm={confirmDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
