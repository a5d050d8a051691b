import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import Eye from "lucide-react-native/icons/eye";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Card } from "@/components/core/Card";
import { IconTile } from "@/components/core/IconTile";
import { TONES, type Tone } from "@/components/core/tones";
import { useFirstAidContent } from "@/hooks/useFirstAidContent";
import type { FirstAidGuideId } from "@/services/firstAid/firstAidContent";
import { CprMetronome } from "./CprMetronome";
import { FirstAidDisclaimer } from "./FirstAidDisclaimer";

const SECTIONS = [
  { name: "signs", icon: Eye, tone: "warning" },
  { name: "actions", icon: Check, tone: "success" },
  { name: "warnings", icon: X, tone: "danger" },
] as const satisfies readonly { name: string; icon: LucideIcon; tone: Tone }[];

const BULLET = "•";

/** Needs neither navigation nor place data, so that the crash screen can show it. */
export function GuideContent({ guideId }: { guideId: FirstAidGuideId }): ReactElement {
  const { t } = useTranslation();
  const guide = useFirstAidContent().guides[guideId];
  return (
    <>
      {guideId === "noBreathing" && <CprMetronome />}
      {SECTIONS.map(({ name, icon, tone }) => (
        <Card key={name} className="gap-2.5 p-4">
          <View className="flex-row items-center gap-3">
            <IconTile icon={icon} tone={tone} />
            <AppText role="heading" preset="heading" className="flex-1">
              {t(`emergency.guides.${name}`)}
            </AppText>
          </View>
          {guide[name].map((sentence, index) => (
            <View key={sentence} accessible className="flex-row gap-3">
              <AppText preset="lead" color={TONES[tone].foreground} className="min-w-5 text-center">
                {name === "actions" ? index + 1 : BULLET}
              </AppText>
              <AppText preset={name === "actions" ? "lead" : "body"} className="flex-1">
                {sentence}
              </AppText>
            </View>
          ))}
        </Card>
      ))}
      <FirstAidDisclaimer />
    </>
  );
}
