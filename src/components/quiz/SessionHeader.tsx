import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { IconButton } from "@/components/core/IconButton";
import { ProgressBar } from "./ProgressBar";

interface SessionHeaderProps {
  questionIndex: number;
  questionCount: number;
  onClose: () => void;
}

export function SessionHeader({
  questionIndex,
  questionCount,
  onClose,
}: SessionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const counter = { number: questionIndex + 1, total: questionCount };
  return (
    <View className="flex-row items-center gap-2 py-1 pl-2 pr-5">
      <IconButton icon={X} label={t("common.close")} onPress={onClose} />
      <View className="flex-1 pr-2">
        <ProgressBar ratio={counter.number / counter.total} />
      </View>
      <AppText
        preset="captionStrong"
        color="textSecondary"
        aria-label={t("quiz.session.counterLabel", counter)}
      >
        {t("quiz.session.counter", counter)}
      </AppText>
    </View>
  );
}
