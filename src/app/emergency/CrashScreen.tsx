import { StatusBar } from "expo-status-bar";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useState, type ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/core/AppText";
import { Button } from "@/components/core/Button";
import { Card } from "@/components/core/Card";
import { Sheet } from "@/components/core/Sheet";
import { FirstAidDisclaimer } from "@/components/emergency/FirstAidDisclaimer";
import { GuideContent } from "@/components/emergency/GuideContent";
import { GuideList } from "@/components/emergency/GuideList";
import { PinnedVetRow } from "@/components/emergency/PinnedVetRow";
import { StepCards } from "@/components/emergency/StepCards";
import { useFirstAidContent } from "@/hooks/useFirstAidContent";
import { useMyVet } from "@/hooks/useMyVet";
import type { FirstAidGuideId } from "@/services/firstAid/firstAidContent";

/** The error boundary's fallback. It has no navigation, data or location provider above it. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { guides } = useFirstAidContent();
  const { myVet } = useMyVet();
  const [guideId, setGuideId] = useState<FirstAidGuideId | null>(null);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <StatusBar style="auto" />
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}>
        <View className="gap-3 px-4 pt-4">
          <View className="px-1">
            <AppText role="heading" preset="title">
              {t("emergency.crash.title")}
            </AppText>
            <AppText color="textSecondary">{t("emergency.crash.message")}</AppText>
          </View>
          <Button
            icon={RotateCcw}
            label={t("emergency.crash.restart")}
            onPress={() => resetErrorBoundary()}
          />
          {myVet && (
            <Card>
              <PinnedVetRow
                name={myVet.name}
                details={t("emergency.myVet.title")}
                phoneNumber={myVet.phone}
                place={null}
              />
            </Card>
          )}
          <StepCards onOpenCprGuide={() => setGuideId("noBreathing")} />
          <FirstAidDisclaimer />
          <GuideList onOpenGuide={setGuideId} />
        </View>
      </ScrollView>
      {guideId && (
        <Sheet title={guides[guideId].title} onClose={() => setGuideId(null)}>
          <GuideContent guideId={guideId} />
        </Sheet>
      )}
    </View>
  );
}
