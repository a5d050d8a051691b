import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Card } from "@/components/core/Card";
import { useFormatters } from "@/context/SettingsContext";
import { describeSeasonDates } from "@/services/rules/factText";
import type { RegionRules, RuleSeason } from "@/services/rules/ruleSchema";
import { MonthStrip } from "./MonthStrip";
import { SeasonBadge } from "./SeasonBadge";
import { SeasonScope } from "./SeasonScope";
import { UnconfirmedBadge } from "./UnconfirmedBadge";

interface SeasonCardProps {
  rules: RegionRules;
  season: RuleSeason;
}

export function SeasonCard({ rules, season }: SeasonCardProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <Card className="gap-1 px-4 pb-2.5 pt-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <AppText role="heading" preset="bodyStrong">
          {t("rules.season.title")}
        </AppText>
        <SeasonBadge rules={rules} />
      </View>
      <AppText preset="heading">{describeSeasonDates(season, t, formatters)}</AppText>
      <SeasonScope season={season} />
      {rules.breedingSeason.source === null && <UnconfirmedBadge />}
      <MonthStrip season={season} />
    </Card>
  );
}
