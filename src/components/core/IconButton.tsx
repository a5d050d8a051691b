import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { SHADOWS, type ColorName } from "@/constants/theme";
import { Icon } from "./Icon";

const VARIANT_CLASSES = {
  plain: "h-11 w-11",
  floating: "h-[52px] w-[52px] bg-surface",
  header: "h-11 w-11 bg-headerControl",
};

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color,
  isFilled,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={clsx(
        "items-center justify-center rounded-full active:opacity-70",
        VARIANT_CLASSES[variant],
      )}
      style={variant === "floating" ? SHADOWS.floating : undefined}
    >
      <Icon
        icon={icon}
        color={variant === "header" ? "onFill" : color}
        size={22}
        isFilled={isFilled}
      />
    </Pressable>
  );
}
