import { subDays } from "date-fns";
import { useState } from "react";

import { AppButton } from "@/components/button/AppButton";
import { ChipGroup } from "@/components/chip/ChipGroup";
import { ChoiceChip } from "@/components/chip/ChoiceChip";
import { CalendarModal } from "@/components/input/DatePickers";
import { SheetFrame } from "@/components/sheet/SheetFrame";
import { EVENT_TYPES } from "@/constants/inventory";
import { useSheet } from "@/contexts/SheetContext";
import { useHolders } from "@/hooks/queries/custodyQueries";
import { useNow } from "@/hooks/store/clockStore";
import { formatCalendarDate } from "@/utils/calendarDate";
import { getText } from "@/utils/locale";
import { formatDateRange, NO_LOG_FILTERS } from "@/utils/logFilters";

const PRESET_DAY_COUNTS = [1, 7, 30];

function buildRange(startDate, endDate) {
  return { startDate: formatCalendarDate(startDate), endDate: formatCalendarDate(endDate) };
}

function DateRangeChips({ range, onChange }) {
  const now = useNow();
  const [isPicking, setIsPicking] = useState(false);
  const presets = [
    { label: getText("log.anyTime"), range: { startDate: null, endDate: null } },
    ...PRESET_DAY_COUNTS.map((count) => ({
      label: getText("log.lastDays", { count }),
      range: buildRange(subDays(now, count - 1), now),
    })),
  ];
  const selectedPreset = presets.find(
    (preset) =>
      preset.range.startDate === range.startDate && preset.range.endDate === range.endDate,
  );

  function confirmRange({ startDate, endDate }) {
    setIsPicking(false);
    if (startDate) onChange(buildRange(startDate, endDate ?? startDate));
  }

  return (
    <ChipGroup label={getText("log.dates")}>
      {presets.map((preset) => (
        <ChoiceChip
          key={preset.label}
          label={preset.label}
          isSelected={preset === selectedPreset}
          onPress={() => onChange(preset.range)}
        />
      ))}
      <ChoiceChip
        icon="calendar"
        label={selectedPreset ? getText("dueDate.pick") : formatDateRange(range, now)}
        isSelected={!selectedPreset}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <CalendarModal
          mode="range"
          onConfirm={confirmRange}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </ChipGroup>
  );
}

export function LogFilterSheet({ initialFilters, onApply }) {
  const { closeSheet } = useSheet();
  const holders = useHolders().data ?? [];
  const [filters, setFilters] = useState(initialFilters);
  const changeFilters = (changes) => setFilters({ ...filters, ...changes });

  function toggleType(type) {
    const otherTypes = filters.types.filter((other) => other !== type);
    changeFilters({ types: filters.types.includes(type) ? otherTypes : [...otherTypes, type] });
  }

  function applyFilters(appliedFilters) {
    onApply(appliedFilters);
    closeSheet();
  }

  return (
    <SheetFrame
      title={getText("log.filter")}
      buttons={[
        <AppButton
          key="clear"
          variant="tonal"
          label={getText("common.clear")}
          onPress={() => applyFilters(NO_LOG_FILTERS)}
        />,
        <AppButton
          key="apply"
          label={getText("log.apply")}
          onPress={() => applyFilters(filters)}
        />,
      ]}
    >
      <ChipGroup label={getText("log.eventType")}>
        {EVENT_TYPES.map((type) => (
          <ChoiceChip
            key={type}
            role="checkbox"
            label={getText(`event.${type}`)}
            isSelected={filters.types.includes(type)}
            onPress={() => toggleType(type)}
          />
        ))}
      </ChipGroup>
      <DateRangeChips range={filters} onChange={changeFilters} />
      <ChipGroup label={getText("field.holder")}>
        {[null, ...holders].map((holder) => (
          <ChoiceChip
            key={holder ?? ""}
            label={holder ?? getText("log.anyone")}
            isSelected={filters.holder === holder}
            onPress={() => changeFilters({ holder })}
          />
        ))}
      </ChipGroup>
    </SheetFrame>
  );
}
