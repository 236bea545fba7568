import { useWatch } from "react-hook-form";

import { ChipGroup } from "@/components/chip/ChipGroup";
import { ChoiceChip } from "@/components/chip/ChoiceChip";
import { BarcodeField } from "@/components/input/BarcodeField";
import { CalendarDateField } from "@/components/input/CalendarDateField";
import { FormTextField } from "@/components/input/TextField";
import { RecordFormScreen } from "@/components/layout/RecordFormScreen";
import { useValidatedForm } from "@/hooks/form/useValidatedForm";
import { useCreateSample, useRecentProjects, useUpdateSample } from "@/hooks/queries/sampleQueries";
import { getText } from "@/utils/locale";
import { sampleSchema } from "@/validation/recordSchemas";

function RecentProjectChips({ form }) {
  const projects = useRecentProjects().data ?? [];
  const currentProject = useWatch({ control: form.control, name: "project" });
  if (projects.length === 0) return null;
  return (
    <ChipGroup isScrollable>
      {projects.map((project) => (
        <ChoiceChip
          key={project}
          label={project}
          isSelected={project === currentProject}
          onPress={() => form.setField("project", project)}
        />
      ))}
    </ChipGroup>
  );
}

/** Takes the `sample` to edit, or a new one's `name` and the route that it should `returnTo`. */
export function SampleFormScreen({ navigation, route }) {
  const { sample, name, returnTo } = route.params;
  const createSample = useCreateSample();
  const updateSample = useUpdateSample();
  const form = useValidatedForm(sampleSchema, {
    name: sample?.name ?? name,
    project: sample?.project ?? "",
    sampleType: sample?.sampleType ?? "",
    source: sample?.source ?? "",
    collectedOn: sample?.collectedOn ?? null,
    barcode: sample?.barcode ?? "",
    notes: sample?.notes ?? "",
  });
  const returnWithSample = ({ id }) =>
    navigation.popTo(returnTo, { createdSampleId: id }, { merge: true });

  return (
    <RecordFormScreen
      title={getText(sample ? "sampleForm.editTitle" : "sampleForm.addTitle")}
      form={form}
      saveRecord={(values) =>
        sample ? updateSample({ sampleId: sample.id, ...values }) : createSample(values)
      }
      navigateAfterSave={returnTo && returnWithSample}
    >
      <FormTextField form={form} name="name" label={getText("field.name")} autoFocus={!sample} />
      <FormTextField form={form} name="project" label={getText("field.project")} />
      <RecentProjectChips form={form} />
      <FormTextField form={form} name="sampleType" label={getText("field.sampleType")} />
      <FormTextField form={form} name="source" label={getText("field.source")} />
      <CalendarDateField form={form} name="collectedOn" label={getText("field.collectedOn")} />
      <BarcodeField form={form} />
      <FormTextField form={form} name="notes" label={getText("field.notes")} multiline />
    </RecordFormScreen>
  );
}
