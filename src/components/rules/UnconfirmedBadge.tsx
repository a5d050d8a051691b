import CircleHelp from "lucide-react-native/icons/circle-question-mark";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/core/Badge";

export function UnconfirmedBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="warning" icon={CircleHelp} label={t("rules.unconfirmed")} />;
}
