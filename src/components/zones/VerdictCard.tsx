import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import Ban from "lucide-react-native/icons/ban";
import Dog from "lucide-react-native/icons/dog";
import Lasso from "lucide-react-native/icons/lasso";
import LocateOff from "lucide-react-native/icons/locate-off";
import Signpost from "lucide-react-native/icons/signpost";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Icon } from "@/components/core/Icon";
import { TONES, type Tone } from "@/components/core/tones";
import type { Verdict } from "@/services/zones/verdict";

const VERDICT_STYLES: Record<Verdict, { icon: LucideIcon; tone: Tone }> = {
  ban: { icon: Ban, tone: "danger" },
  possibleBan: { icon: Ban, tone: "danger" },
  leash: { icon: Lasso, tone: "warning" },
  possibleLeash: { icon: Lasso, tone: "warning" },
  offLeash: { icon: Dog, tone: "success" },
  possibleOffLeash: { icon: Signpost, tone: "warning" },
  regionRule: { icon: Signpost, tone: "neutral" },
  tooCoarse: { icon: LocateOff, tone: "neutral" },
  dataMissing: { icon: TriangleAlert, tone: "neutral" },
};

export function VerdictCard({ verdict }: { verdict: Verdict }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = VERDICT_STYLES[verdict];
  const { background, foreground } = TONES[tone];
  return (
    <View
      aria-live="polite"
      className={clsx("flex-row items-center gap-3.5 rounded-card p-4", background)}
    >
      <View className="h-14 w-14 items-center justify-center rounded-full bg-surface">
        <Icon icon={icon} color={foreground} size={28} />
      </View>
      <View className="flex-1">
        <AppText role="heading" preset="heading" color={foreground}>
          {t(`zones.verdicts.${verdict}.title`)}
        </AppText>
        <AppText>{t(`zones.verdicts.${verdict}.message`)}</AppText>
      </View>
    </View>
  );
}
