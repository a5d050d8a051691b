import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/core/AppText";
import { describeSeasonScopes } from "@/services/rules/factText";
import type { RuleSeason } from "@/services/rules/ruleSchema";

/** Where a season applies, and whether its dates vary by district. */
export function SeasonScope({ season }: { season: RuleSeason }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText preset="caption" color="textMuted">
        {describeSeasonScopes(season, t)}
      </AppText>
      {season.variesLocally && (
        <AppText preset="captionStrong" color="warningText">
          {t("rules.season.variesLocally")}
        </AppText>
      )}
    </>
  );
}
