import { AppIcon } from "@/components/text/AppIcon";

/** The visible state of a row that is a radio button or a checkbox. */
export function RadioMark({ isChecked }) {
  return (
    <AppIcon
      name={isChecked ? "check-circle" : "checkbox-blank-circle-outline"}
      color={isChecked ? "primary" : "outline"}
    />
  );
}
