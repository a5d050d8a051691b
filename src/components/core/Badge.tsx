import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { TONES, type Tone } from "./tones";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = "accent", icon }: BadgeProps): ReactElement {
  const { background, foreground } = TONES[tone];
  return (
    <View
      className={clsx(
        "max-w-full flex-row items-center gap-1.5 self-start rounded-card px-3 py-1",
        background,
      )}
    >
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <AppText preset="captionStrong" color={foreground} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
