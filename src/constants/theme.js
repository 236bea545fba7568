export const LIGHT_COLORS = {
  background: "#F3F6F8",
  surface: "#FFFFFF",
  text: "#11181C",
  mutedText: "#5A666E",
  divider: "#DFE5E9",
  outline: "#87939B",
  primary: "#0A7499",
  onPrimary: "#FFFFFF",
  primaryContainer: "#E3F3F9",
  success: "#1E7438",
  successContainer: "#E4F5E8",
  warning: "#8A5300",
  warningContainer: "#FFF2D9",
  danger: "#C62F21",
  dangerContainer: "#FDECEA",
  neutral: "#4B565D",
  neutralContainer: "#E9EEF1",
  samples: ["#0A7499", "#6B4FC4", "#1B7A5A", "#A15C00", "#3C5FC9", "#A83E8C", "#55707F", "#66741A"],
  onSample: "#FFFFFF",
};

export const DARK_COLORS = {
  background: "#121212",
  surface: "#1E1E1E",
  text: "#E8EBED",
  mutedText: "#A3ACB2",
  divider: "#31363A",
  outline: "#737C82",
  primary: "#4CC3EA",
  onPrimary: "#06222C",
  primaryContainer: "#12333F",
  success: "#72D28C",
  successContainer: "#17321F",
  warning: "#F5BD5B",
  warningContainer: "#3A2C10",
  danger: "#FF8A7E",
  dangerContainer: "#3D1D1A",
  neutral: "#B9C1C6",
  neutralContainer: "#2B2F32",
  samples: ["#4CC3EA", "#B39DF5", "#5FD0A5", "#F0B155", "#8FAAFF", "#EE94D4", "#A5BCC9", "#C0D163"],
  onSample: "#0B1418",
};

/** Controls that are drawn over the camera image look the same in both themes. */
export const CAMERA_COLORS = {
  background: "#0F1519",
  scrim: "rgba(0, 0, 0, 0.6)",
  mask: "rgba(0, 0, 0, 0.3)",
  foreground: "#FFFFFF",
};

export const BACKDROP_COLOR = "rgba(0, 0, 0, 0.5)";

/** A tone names a pair of colors: `colors[tone]` on `colors[tone + "Container"]`. */
export const STATUS_TONES = {
  in: "success",
  out: "warning",
  overdue: "danger",
  consumed: "neutral",
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADII = { chip: 8, input: 10, card: 12, button: 14, floatingButton: 18, sheet: 20 };
export const SIZES = { touchTarget: 44, button: 50, floatingButton: 56, readableWidth: 600 };
/** Paper draws a text input's outline this far below its top, to make room for the label. */
export const FIELD_OUTLINE_OFFSET = 6;
export const SHADOWS = {
  card: "0 1px 2px rgba(17, 24, 28, 0.08)",
  floating: "0 2px 6px rgba(0, 0, 0, 0.25)",
};
export const TRANSITION_DURATION_MS = 200;

export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  mono: "JetBrainsMono_400Regular",
  monoBold: "JetBrainsMono_700Bold",
};

export const TEXT_STYLES = {
  headline: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 18 },
};

/** The toast is dark in both themes, and sits above the tab bar and action bars. */
export const TOAST_STYLE = {
  background: "#2B3338",
  text: "#FFFFFF",
  action: "#7FD6F3",
  bottomMargin: 112,
  durationMs: 3500,
  actionDurationMs: 6000,
};
