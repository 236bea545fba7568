import { MD3DarkTheme, MD3LightTheme } from "react-native-paper";

import { BACKDROP_COLOR, FONTS } from "@/constants/theme";

function buildPaperFonts(baseFonts) {
  return Object.fromEntries(
    Object.entries(baseFonts).map(([variant, font]) => [
      variant,
      {
        ...font,
        fontFamily: font.fontWeight === "500" ? FONTS.semibold : FONTS.regular,
        fontWeight: "normal",
        letterSpacing: 0,
      },
    ]),
  );
}

/** Maps the app's tokens onto every color role that Paper's inputs, dialogs and pickers use. */
export function buildPaperTheme({ colors, isDark, isMotionReduced }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const elevationLevels = Object.keys(baseTheme.colors.elevation);
  return {
    ...baseTheme,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: buildPaperFonts(baseTheme.fonts),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiaryContainer: colors.primaryContainer,
      onTertiaryContainer: colors.primary,
      background: colors.surface,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.neutralContainer,
      onSurfaceVariant: colors.mutedText,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.danger,
      backdrop: BACKDROP_COLOR,
      elevation: Object.fromEntries(elevationLevels.map((level) => [level, colors.surface])),
    },
  };
}
