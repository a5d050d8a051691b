import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import { TONES, type Tone } from "./tones";

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  /** `disc` is the large round form of dialogs and empty states. */
  shape?: "tile" | "disc";
}

export function IconTile({ icon, tone = "accent", shape = "tile" }: IconTileProps): ReactElement {
  const { background, foreground } = TONES[tone];
  const isDisc = shape === "disc";
  return (
    <View
      className={clsx(
        "items-center justify-center",
        background,
        isDisc ? "h-16 w-16 rounded-full" : "h-10 w-10 rounded-tile",
      )}
    >
      <Icon icon={icon} color={foreground} size={isDisc ? 30 : 20} />
    </View>
  );
}
