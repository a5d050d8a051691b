import * as Haptics from "expo-haptics";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View, type ViewProps } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Icon } from "@/components/core/Icon";
import { SHADOWS } from "@/constants/theme";
import type { SessionAnswer } from "@/services/quiz/quizSession";

interface FeedbackPanelProps extends Pick<ViewProps, "onLayout"> {
  answer: SessionAnswer;
}

/** Shows whether `answer` is correct, and signals it by haptics and to screen readers on mount. */
export function FeedbackPanel({ answer, onLayout }: FeedbackPanelProps): ReactElement {
  const { t } = useTranslation();
  const { correct, question } = answer;
  const title = t(correct ? "quiz.session.correct" : "quiz.session.wrong");
  const color = correct ? "successText" : "dangerText";

  useEffect(() => {
    const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
    void Haptics.notificationAsync(correct ? Success : Failure);
    AccessibilityInfo.announceForAccessibility(`${title}\n${question.explanation}`);
  }, [correct, title, question]);

  return (
    <View
      onLayout={onLayout}
      className="gap-1.5 rounded-t-sheet bg-surface px-5 pb-1 pt-5"
      style={SHADOWS.floating}
    >
      <View className="flex-row items-center gap-2">
        <Icon icon={correct ? CircleCheck : CircleX} color={color} size={24} />
        <AppText role="heading" preset="heading" color={color} className="flex-1">
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{question.explanation}</AppText>
    </View>
  );
}
