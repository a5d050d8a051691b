import type { LucideIcon } from "lucide-react-native";
import Ban from "lucide-react-native/icons/ban";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleHelp from "lucide-react-native/icons/circle-question-mark";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/core/Badge";
import type { Tone } from "@/components/core/tones";
import type { BreedAssessment, BreedStatus } from "@/services/rules/breedStatus";

const STATUS_STYLES: Record<BreedStatus, { tone: Tone; icon: LucideIcon }> = {
  banned: { tone: "dangerSolid", icon: Ban },
  importBanned: { tone: "danger", icon: Ban },
  restricted: { tone: "warning", icon: TriangleAlert },
  notListed: { tone: "success", icon: CircleCheck },
  notConfirmed: { tone: "neutral", icon: CircleHelp },
};

export function BreedStatusBadge({ assessment }: { assessment: BreedAssessment }): ReactElement {
  const { t } = useTranslation();
  const { status, qualifier } = assessment;
  const statusText = t(`rules.dog.status.${status}`);
  const label = qualifier ? t(`rules.dog.${qualifier}`, { status: statusText }) : statusText;
  return <Badge label={label} {...STATUS_STYLES[status]} />;
}
