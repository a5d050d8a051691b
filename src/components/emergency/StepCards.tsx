import HeartPulse from "lucide-react-native/icons/heart-pulse";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Button } from "@/components/core/Button";
import { Card } from "@/components/core/Card";
import { useFirstAidContent } from "@/hooks/useFirstAidContent";

/** Index of the step that tells the user to start CPR. */
const CPR_STEP_INDEX = 2;

export function StepCards({ onOpenCprGuide }: { onOpenCprGuide: () => void }): ReactElement {
  const { t } = useTranslation();
  const { steps } = useFirstAidContent();
  return (
    <View className="gap-2">
      {steps.map(({ title, body }, index) => (
        <Card key={title} className="gap-2 px-3.5 py-3">
          <View
            accessible
            aria-label={t("emergency.stepLabel", { number: index + 1, title, body })}
            className="flex-row items-center gap-3"
          >
            <View className="min-h-11 min-w-11 items-center justify-center rounded-full bg-emergencySurface">
              <AppText preset="heading" color="emergencyText">
                {index + 1}
              </AppText>
            </View>
            <View className="flex-1">
              <AppText preset="lead">{title}</AppText>
              <AppText color="textSecondary">{body}</AppText>
            </View>
          </View>
          {index === CPR_STEP_INDEX && (
            <Button
              isCompact
              variant="emergency"
              icon={HeartPulse}
              label={t("emergency.cpr.open")}
              onPress={onOpenCprGuide}
            />
          )}
        </Card>
      ))}
    </View>
  );
}
