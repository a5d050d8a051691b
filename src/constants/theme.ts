import type { PlaceType } from "../types/place";

/** The design tokens. tailwind.config.ts turns them into NativeWind classes. */

const LIGHT_COLORS = {
  /** Too light to sit behind small white text. */
  brand: "#FF6B4A",
  buttonFill: "#C8371A",
  accentText: "#C8371A",
  accentSurface: "#FFF1EF",
  background: "#FAFAFA",
  surface: "#FFFFFF",
  inputFill: "#F3F4F6",
  border: "#F0F0F0",
  borderStrong: "#D1D5DB",
  textPrimary: "#111111",
  textSecondary: "#4B5563",
  textMuted: "#676E7B",
  /** Text and icons on any fill. */
  onFill: "#FFFFFF",
  emergency: "#B4123C",
  emergencyText: "#B4123C",
  emergencySurface: "#FFE4E9",
  success: "#15803D",
  successText: "#15803D",
  successSurface: "#E8FAEE",
  danger: "#B91C1C",
  dangerText: "#B91C1C",
  dangerSurface: "#FEECEC",
  warningText: "#92400E",
  warningSurface: "#FEF3C7",
  disabledFill: "#B4BAC5",
  toast: "#1F2937",
  toastAction: "#FF9A8B",
  scrim: "#00000080",
  headerControl: "#00000033",
  userPosition: "#2F7BFF",
  clusterText: "#111111",
  mapLand: "#F2EFE9",
  mapWater: "#B4D9EE",
  mapBorder: "#B8AFA3",
  mapGrid: "#FFFFFF",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  accentText: "#FF8A70",
  accentSurface: "#3A2420",
  background: "#141110",
  surface: "#221D1B",
  inputFill: "#2E2826",
  border: "#332C2A",
  borderStrong: "#4D4441",
  textPrimary: "#F5F1EF",
  textSecondary: "#D0C8C4",
  textMuted: "#A8A29E",
  emergencyText: "#FF8FA8",
  emergencySurface: "#401722",
  successText: "#6EDB96",
  successSurface: "#15301F",
  dangerText: "#FC9B9B",
  dangerSurface: "#3D1A1A",
  warningText: "#FBCB6B",
  warningSurface: "#3A2C10",
  disabledFill: "#6B625E",
  toast: "#2B3648",
  scrim: "#000000A6",
  mapLand: "#25282D",
  mapWater: "#16324A",
  mapBorder: "#59616D",
  mapGrid: "#33383F",
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type ColorScheme = keyof typeof COLORS;

export const GRADIENTS = {
  brand: [LIGHT_COLORS.buttonFill, LIGHT_COLORS.brand],
  emergency: ["#9F1239", "#D81E48"],
  raisedButton: [LIGHT_COLORS.brand, "#DC3B1B"],
} as const;

/** Fills behind a white icon. */
export const PLACE_TYPE_FILLS: Record<PlaceType, string> = {
  offLeash: "#15803D",
  dogBeach: "#0E7490",
  activity: "#7C3AED",
  vet: "#B4123C",
  shelterCare: "#A21CAF",
  dogFriendly: "#92400E",
  wasteBags: "#475569",
  water: "#2563EB",
  leashZone: "#B45309",
  noDogZone: "#1F2937",
  wildlifeSanctuary: "#0F766E",
  dogZone: "#4D7C0F",
};

/** Lines and icons drawn straight onto the map or a surface. */
export const PLACE_TYPE_STROKES: Record<ColorScheme, Record<PlaceType, string>> = {
  light: PLACE_TYPE_FILLS,
  dark: {
    offLeash: "#4ADE80",
    dogBeach: "#38C6E4",
    activity: "#B79BFB",
    vet: "#FF8FA8",
    shelterCare: "#E88BF5",
    dogFriendly: "#E0A878",
    wasteBags: "#A9B6C8",
    water: "#7FB0FF",
    leashZone: "#F5A53B",
    noDogZone: "#E5E7EB",
    wildlifeSanctuary: "#4FD1C0",
    dogZone: "#A3D957",
  },
};

/** One family per weight, because Android ignores `fontWeight` for fonts loaded at run time. */
export const FONT_FAMILIES = {
  display: "Baloo2_700Bold",
  regular: "Mulish_500Medium",
  strong: "Mulish_700Bold",
  heavy: "Mulish_800ExtraBold",
} as const;

export const RADII = { tile: 12, card: 18, sheet: 26 } as const;

export const SHADOWS = {
  card: { boxShadow: "0px 2px 8px rgba(17, 17, 17, 0.07)" },
  floating: { boxShadow: "0px 4px 14px rgba(17, 17, 17, 0.16)" },
  marker: { boxShadow: "0px 1px 4px rgba(17, 17, 17, 0.3)" },
} as const;

/** Reanimated skips springs when the system's reduce-motion setting is on. */
export const SPRING = { duration: 280, dampingRatio: 0.9 } as const;
