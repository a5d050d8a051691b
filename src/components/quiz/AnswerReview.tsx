import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Card } from "@/components/core/Card";
import { Icon } from "@/components/core/Icon";
import { SectionTitle } from "@/components/core/SectionTitle";
import { TONES } from "@/components/core/tones";
import type { SessionAnswer } from "@/services/quiz/quizSession";

interface ReviewedOptionProps {
  label: string;
  text: string;
  isCorrect: boolean;
}

function ReviewedOption({ label, text, isCorrect }: ReviewedOptionProps): ReactElement {
  const { background, foreground } = isCorrect ? TONES.success : TONES.danger;
  return (
    <View
      accessible
      className={`flex-row items-center gap-2.5 rounded-tile px-3 py-2 ${background}`}
    >
      <Icon icon={isCorrect ? Check : X} color={foreground} size={18} />
      <View className="flex-1">
        <AppText preset="captionStrong" color={foreground}>
          {label}
        </AppText>
        <AppText>{text}</AppText>
      </View>
    </View>
  );
}

interface AnswerReviewProps {
  title: string;
  answers: readonly SessionAnswer[];
}

/** A titled list of answers with their explanations. Renders nothing when `answers` is empty. */
export function AnswerReview({ title, answers }: AnswerReviewProps): ReactElement | null {
  const { t } = useTranslation();
  if (answers.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      {answers.map(({ question, chosenIndex, correct }) => (
        <Card key={question.id} className="gap-2 p-4">
          <AppText preset="bodyStrong">{question.text}</AppText>
          <ReviewedOption
            label={t("quiz.result.yourAnswer")}
            text={question.options[chosenIndex]!}
            isCorrect={correct}
          />
          {!correct && (
            <ReviewedOption
              label={t("quiz.result.correctAnswer")}
              text={question.options[question.correctIndex]!}
              isCorrect
            />
          )}
          <AppText color="textSecondary">{question.explanation}</AppText>
        </Card>
      ))}
    </>
  );
}
