import { useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useWatch } from "react-hook-form";

import { ChipGroup } from "@/components/chip/ChipGroup";
import { ChoiceChip } from "@/components/chip/ChoiceChip";
import { SelectField } from "@/components/input/SelectField";
import { useOpenCreateForm } from "@/hooks/actions/useOpenCreateForm";
import { useSample, useSamples } from "@/hooks/queries/sampleQueries";
import { openSheet } from "@/hooks/store/overlayStore";
import { getText } from "@/utils/locale";

const RECENT_SAMPLE_COUNT = 4;

/**
 * The form's `sampleId`: a recent sample in one tap, any other from a list, or a new one. The
 * sample form returns to this screen with the new id in the route param `createdSampleId`.
 */
export function SampleField({ form, onChosen }) {
  const route = useRoute();
  const openCreateForm = useOpenCreateForm();
  const sampleId = useWatch({ control: form.control, name: "sampleId" });
  const sample = useSample(sampleId).data;
  const recentSamples = useSamples({ text: "", order: "recent" }).data?.items ?? [];
  const createdSampleId = route.params?.createdSampleId;

  const selectSample = (id) => form.setField("sampleId", id);
  const openSampleForm = (name) => openCreateForm("sample", { name, returnTo: route.name });

  const handleSampleCreated = useEffectEvent(selectSample);
  useEffect(() => {
    if (createdSampleId) handleSampleCreated(createdSampleId);
  }, [createdSampleId]);

  return (
    <>
      <SelectField
        label={getText("field.sample")}
        valueText={sample?.name}
        placeholder={getText("samplePicker.title")}
        icon="menu-down"
        errorText={form.errors.sampleId?.message}
        onPress={() =>
          openSheet("samplePicker", { onSelect: selectSample, onCreate: openSampleForm })
        }
      />
      {!sampleId && (
        <ChipGroup isScrollable>
          <ChoiceChip
            role="button"
            icon="plus"
            label={getText("samplePicker.new")}
            accessibilityLabel={getText("sampleForm.addTitle")}
            onPress={() => openSampleForm("")}
          />
          {recentSamples.slice(0, RECENT_SAMPLE_COUNT).map(({ id, name }) => (
            <ChoiceChip
              key={id}
              role="button"
              label={name}
              onPress={() => {
                selectSample(id);
                onChosen?.();
              }}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
