import {
  DatePickerModal,
  enGB,
  registerTranslation,
  TimePickerModal,
} from "react-native-paper-dates";

import { useAppearance } from "@/contexts/AppearanceContext";
import { getText } from "@/utils/locale";

const LOCALE = "en-GB";
registerTranslation(LOCALE, enGB);

/** Paper's calendar, shown while mounted. */
export function CalendarModal(props) {
  const { isMotionReduced } = useAppearance();
  return (
    <DatePickerModal
      visible
      locale={LOCALE}
      startWeekOnMonday
      emptyLabel={getText("common.pickDate")}
      saveLabel={getText("common.ok")}
      animationType={isMotionReduced ? "none" : "fade"}
      {...props}
    />
  );
}

/** Paper's clock, shown while mounted. */
export function ClockModal(props) {
  const { isMotionReduced } = useAppearance();
  return (
    <TimePickerModal
      visible
      locale={LOCALE}
      use24HourClock
      confirmLabel={getText("common.ok")}
      cancelLabel={getText("common.cancel")}
      animationType={isMotionReduced ? "none" : "fade"}
      {...props}
    />
  );
}
