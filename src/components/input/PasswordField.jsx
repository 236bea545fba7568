import { useState } from "react";

import { FormTextField } from "@/components/input/TextField";
import { getText } from "@/utils/locale";

export function PasswordField({ label, ...props }) {
  const [isRevealed, setIsRevealed] = useState(false);
  const revealAction = {
    icon: isRevealed ? "eye-off-outline" : "eye-outline",
    label: getText(isRevealed ? "common.hideField" : "common.showField", { label }),
    onPress: () => setIsRevealed(!isRevealed),
  };
  return (
    <FormTextField
      label={label}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      // Spell checking turns on iOS smart punctuation, which would change the password's quotes.
      spellCheck={false}
      action={revealAction}
      {...props}
    />
  );
}
