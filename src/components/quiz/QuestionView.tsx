import * as Haptics from "expo-haptics";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ScrollView, View, type LayoutChangeEvent } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { AppText } from "@/components/core/AppText";
import { Badge } from "@/components/core/Badge";
import {
  getCurrentAnswer,
  getOptionStatus,
  type QuizSession,
  type SessionQuestion,
} from "@/services/quiz/quizSession";
import { FeedbackPanel } from "./FeedbackPanel";
import { OptionButton } from "./OptionButton";

interface QuestionViewProps {
  session: QuizSession;
  question: SessionQuestion;
  onSelect: (optionIndex: number) => void;
}

/** The feedback is part of the scrolling content, so it never covers an option. */
export function QuestionView({ session, question, onSelect }: QuestionViewProps): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const answer = getCurrentAnswer(session);
  const isExam = session.mode === "exam";

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(question.text);
  }, [question]);

  function selectOption(optionIndex: number): void {
    if (isExam) void Haptics.selectionAsync();
    onSelect(optionIndex);
  }

  /** The scroll view clamps the offset, so content that fits does not move. */
  function scrollToFeedback({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced });
  }

  return (
    <ScrollView ref={scrollViewRef} contentContainerClassName="grow">
      <View className="grow gap-4 px-4 pb-4 pt-2">
        <View className="gap-2 px-1">
          <Badge label={t(`quiz.areas.${question.area}`)} />
          <AppText role="heading" preset="heading">
            {question.text}
          </AppText>
        </View>
        <View role={isExam ? "radiogroup" : undefined} className="gap-2.5">
          {question.optionOrder.map((optionIndex, displayIndex) => (
            <OptionButton
              key={optionIndex}
              text={question.options[optionIndex]!}
              displayIndex={displayIndex}
              status={getOptionStatus(session, optionIndex)}
              role={isExam ? "radio" : "button"}
              isDisabled={answer !== undefined}
              onPress={() => selectOption(optionIndex)}
            />
          ))}
        </View>
      </View>
      {answer && <FeedbackPanel answer={answer} onLayout={scrollToFeedback} />}
    </ScrollView>
  );
}
