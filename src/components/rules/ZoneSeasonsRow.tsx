import Signpost from "lucide-react-native/icons/signpost";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Badge } from "@/components/core/Badge";
import { IconTile } from "@/components/core/IconTile";
import { ListRow } from "@/components/core/ListRow";
import { useFormatters } from "@/context/SettingsContext";
import { useMonthDay } from "@/hooks/useMonthDay";
import { describeSeasonDates, describeSeasonScopes } from "@/services/rules/factText";
import type { RegionRules } from "@/services/rules/ruleSchema";
import { isInSeason } from "@/services/time/periods";
import { UnconfirmedBadge } from "./UnconfirmedBadge";

export function ZoneSeasonsRow({ seasons }: { seasons: RegionRules["zoneSeasons"] }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const monthDay = useMonthDay();
  const scopeTexts = [...new Set(seasons.map((season) => describeSeasonScopes(season, t)))];
  return (
    <ListRow title={t("rules.season.zonesTitle")} leading={<IconTile icon={Signpost} />}>
      {scopeTexts.map((scopeText) => (
        <View key={scopeText} className="gap-1">
          <AppText preset="caption" color="textMuted">
            {scopeText}
          </AppText>
          {seasons
            .filter((season) => describeSeasonScopes(season, t) === scopeText)
            .map((season) => (
              <View
                key={`${season.start}/${season.end}`}
                className="flex-row flex-wrap items-center gap-x-2"
              >
                <AppText preset="captionStrong" color="textSecondary">
                  {describeSeasonDates(season, t, formatters)}
                </AppText>
                {isInSeason(season, monthDay) && (
                  <Badge tone="danger" label={t("rules.season.zoneActive")} />
                )}
                {season.source === null && <UnconfirmedBadge />}
              </View>
            ))}
        </View>
      ))}
      {seasons.some((season) => season.variesLocally) && (
        <AppText preset="captionStrong" color="warningText">
          {t("rules.season.zonesVary")}
        </AppText>
      )}
    </ListRow>
  );
}
