import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";
import type { ColorName } from "@/constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { TONES } from "./tones";

const VARIANTS = {
  primary: { background: "bg-buttonFill", foreground: "onFill" },
  secondary: TONES.accent,
  neutral: TONES.neutral,
  danger: TONES.dangerSolid,
  emergency: { background: "bg-emergency", foreground: "onFill" },
  success: { background: "bg-success", foreground: "onFill" },
  text: { background: "", foreground: "accentText" },
} satisfies Record<string, { background: string; foreground: ColorName }>;

const DISABLED_COLORS = { background: "bg-inputFill", foreground: "textMuted" } as const;

interface ButtonProps extends Omit<PressableProps, "children"> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** 44 px high instead of 50, for use inside a row. */
  isCompact?: boolean;
  /** For a button that shares a line of fixed width. */
  maxFontScale?: number;
}

export function Button({
  label,
  variant = "primary",
  icon,
  isCompact = false,
  maxFontScale,
  className,
  ...props
}: ButtonProps): ReactElement {
  const { background, foreground } = props.disabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={clsx(
        "min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-sheet py-2 active:opacity-70",
        isCompact ? "min-h-11" : "min-h-[50px]",
        variant === "text" ? "px-2" : "px-4",
        background,
        className,
      )}
      {...props}
    >
      {icon && <Icon icon={icon} color={foreground} size={18} />}
      <AppText
        preset="button"
        color={foreground}
        maxFontSizeMultiplier={maxFontScale}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
