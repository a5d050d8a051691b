import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/core/Button";
import { ButtonRow } from "@/components/core/ButtonRow";
import { LONG_SESSION_LENGTH, SHORT_SESSION_LENGTH } from "@/services/quiz/questionSelection";

interface SessionLengthButtonsProps {
  onStart: (questionCount: number) => void;
}

export function SessionLengthButtons({ onStart }: SessionLengthButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      {[SHORT_SESSION_LENGTH, LONG_SESSION_LENGTH].map((count) => (
        <Button
          key={count}
          variant={count === SHORT_SESSION_LENGTH ? "primary" : "secondary"}
          label={t("quiz.questionCount", { count })}
          onPress={() => onStart(count)}
          className="grow"
        />
      ))}
    </ButtonRow>
  );
}
