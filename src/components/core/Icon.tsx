import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  color = "textPrimary",
  size = 20,
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Glyph
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : "none"}
      strokeWidth={2.1}
      style={{ flexShrink: 0 }}
    />
  );
}
