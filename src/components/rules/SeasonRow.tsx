import Bird from "lucide-react-native/icons/bird";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "@/context/SettingsContext";
import { describeBreedingSeason } from "@/services/rules/factText";
import type { RegionRules } from "@/services/rules/ruleSchema";
import { getBreedingSeason } from "@/services/rules/seasonState";
import { FactRow } from "./FactRow";
import { SeasonBadge } from "./SeasonBadge";
import { SeasonScope } from "./SeasonScope";

export function SeasonRow({ rules }: { rules: RegionRules }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const season = getBreedingSeason(rules);
  return (
    <FactRow
      icon={Bird}
      title={t("rules.season.title")}
      fact={describeBreedingSeason(rules, t, formatters)}
    >
      {season && <SeasonScope season={season} />}
      <SeasonBadge rules={rules} />
    </FactRow>
  );
}
