import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Icon } from "@/components/core/Icon";
import type { OptionStatus } from "@/services/quiz/quizSession";

const OPTION_LETTERS = "ABCD";

const CORRECT_STYLE = {
  container: "border-successText bg-successSurface",
  marker: "bg-success",
  icon: Check,
};

const STATUS_STYLES: Record<
  OptionStatus,
  { container: string; marker: string; icon?: LucideIcon }
> = {
  idle: { container: "border-borderStrong bg-surface", marker: "bg-inputFill" },
  // Neutral, since coral would read as a wrong answer.
  selected: { container: "border-textPrimary bg-inputFill", marker: "bg-textPrimary" },
  chosenCorrect: CORRECT_STYLE,
  missedCorrect: CORRECT_STYLE,
  chosenWrong: { container: "border-dangerText bg-dangerSurface", marker: "bg-danger", icon: X },
};

interface OptionButtonProps {
  text: string;
  displayIndex: number;
  status: OptionStatus;
  /** `radio` when the selection can still change, `button` when a press is final. */
  role: "radio" | "button";
  isDisabled: boolean;
  onPress: () => void;
}

export function OptionButton({
  text,
  displayIndex,
  status,
  role,
  isDisabled,
  onPress,
}: OptionButtonProps): ReactElement {
  const { t } = useTranslation();
  const { container, marker, icon } = STATUS_STYLES[status];
  const isSelected = status === "selected";
  return (
    <Pressable
      role={role}
      aria-label={
        status === "idle" || status === "selected"
          ? text
          : t(`quiz.option.${status}`, { option: text })
      }
      aria-checked={role === "radio" ? isSelected : undefined}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        "min-h-[60px] flex-row items-center gap-3 rounded-card border-2 px-3.5 py-2.5 active:opacity-70",
        container,
      )}
    >
      <View className={clsx("h-8 w-8 items-center justify-center rounded-full", marker)}>
        {icon ? (
          <Icon icon={icon} color="onFill" size={18} />
        ) : (
          <AppText
            preset="captionStrong"
            color={isSelected ? "surface" : "textSecondary"}
            maxFontSizeMultiplier={1.4}
          >
            {OPTION_LETTERS[displayIndex]}
          </AppText>
        )}
      </View>
      <AppText preset="bodyStrong" className="flex-1">
        {text}
      </AppText>
    </Pressable>
  );
}
