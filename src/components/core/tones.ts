import type { ColorName } from "@/constants/theme";

/** Soft backgrounds, each with a foreground that has a contrast of at least 4.5:1 on it. */
export const TONES = {
  accent: { background: "bg-accentSurface", foreground: "accentText" },
  neutral: { background: "bg-inputFill", foreground: "textSecondary" },
  success: { background: "bg-successSurface", foreground: "successText" },
  warning: { background: "bg-warningSurface", foreground: "warningText" },
  danger: { background: "bg-dangerSurface", foreground: "dangerText" },
  dangerSolid: { background: "bg-danger", foreground: "onFill" },
  emergency: { background: "bg-emergencySurface", foreground: "emergencyText" },
} satisfies Record<string, { background: string; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
