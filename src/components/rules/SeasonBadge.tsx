import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/core/Badge";
import { useMonthDay } from "@/hooks/useMonthDay";
import type { RegionRules } from "@/services/rules/ruleSchema";
import { getSeasonState } from "@/services/rules/seasonState";

export function SeasonBadge({ rules }: { rules: RegionRules }): ReactElement | null {
  const { t } = useTranslation();
  const state = getSeasonState(rules, useMonthDay());
  if (!state) return null;
  return (
    <Badge
      tone={state === "active" ? "dangerSolid" : "neutral"}
      label={t(`rules.season.${state}`)}
    />
  );
}
