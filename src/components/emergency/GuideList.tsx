import type { LucideIcon } from "lucide-react-native";
import Bandage from "lucide-react-native/icons/bandage";
import Bone from "lucide-react-native/icons/bone";
import Bug from "lucide-react-native/icons/bug";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Skull from "lucide-react-native/icons/skull";
import ThermometerSun from "lucide-react-native/icons/thermometer-sun";
import Waves from "lucide-react-native/icons/waves-horizontal";
import Worm from "lucide-react-native/icons/worm";
import Zap from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/core/Card";
import { NavigationRow } from "@/components/core/NavigationRow";
import { SectionTitle } from "@/components/core/SectionTitle";
import { useFirstAidContent } from "@/hooks/useFirstAidContent";
import { FIRST_AID_GUIDE_IDS, type FirstAidGuideId } from "@/services/firstAid/firstAidContent";

const GUIDE_ICONS: Record<FirstAidGuideId, LucideIcon> = {
  noBreathing: HeartPulse,
  heatstroke: ThermometerSun,
  poisoning: Skull,
  bloat: CircleAlert,
  choking: Bone,
  bleeding: Bandage,
  seizure: Zap,
  snakeBite: Worm,
  caterpillars: Bug,
  algae: Waves,
};

interface GuideListProps {
  onOpenGuide: (guideId: FirstAidGuideId) => void;
}

export function GuideList({ onOpenGuide }: GuideListProps): ReactElement {
  const { t } = useTranslation();
  const { guides } = useFirstAidContent();
  return (
    <>
      <SectionTitle title={t("emergency.guides.title")} />
      <RowGroup>
        {FIRST_AID_GUIDE_IDS.map((guideId) => (
          <NavigationRow
            key={guideId}
            icon={GUIDE_ICONS[guideId]}
            tone="emergency"
            title={guides[guideId].title}
            onPress={() => onOpenGuide(guideId)}
          />
        ))}
      </RowGroup>
    </>
  );
}
