import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { TONES, type Tone } from "./tones";

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown };
}

/** A tinted line of information, with at most one action. */
export function Notice({ icon, message, tone = "warning", action }: NoticeProps): ReactElement {
  const { background, foreground } = TONES[tone];
  return (
    <View
      aria-live="polite"
      className={clsx("flex-row items-center gap-2.5 rounded-tile px-3", background)}
    >
      <Icon icon={icon} color={foreground} size={18} />
      <AppText preset="captionStrong" color={foreground} className="shrink grow py-2.5">
        {message}
      </AppText>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[40%] items-center justify-center active:opacity-70"
        >
          <AppText preset="captionStrong" color={foreground} className="text-center underline">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
