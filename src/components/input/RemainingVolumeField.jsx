import { useWatch } from "react-hook-form";

import { NoticeBanner } from "@/components/feedback/NoticeBanner";
import { FormTextField } from "@/components/input/TextField";
import { formatVolume } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { volumeFormSchema } from "@/validation/formSchemas";

/** The form's `volume` on a return, with a note if it exceeds `previousVolume`. */
export function RemainingVolumeField({ form, previousVolume, volumeUnit, autoFocus }) {
  const volumeText = useWatch({ control: form.control, name: "volume" });
  const volume = volumeFormSchema.safeParse({ volume: volumeText }).data?.volume;
  const hasIncreased = previousVolume !== null && volume > previousVolume;
  return (
    <>
      <FormTextField
        form={form}
        name="volume"
        label={getText("return.remainingVolume", { volumeUnit })}
        keyboardType="decimal-pad"
        selectTextOnFocus
        autoFocus={autoFocus}
      />
      {hasIncreased && (
        <NoticeBanner
          tone="warning"
          icon="information-outline"
          text={getText("return.volumeIncreased", {
            volume: formatVolume({ volume: previousVolume, volumeUnit }),
          })}
        />
      )}
    </>
  );
}
