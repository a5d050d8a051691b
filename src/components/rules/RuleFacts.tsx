import BadgeCheck from "lucide-react-native/icons/badge-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/core/Card";
import { describeCompetenceProof } from "@/services/rules/factText";
import type { NationalRules, RegionRules } from "@/services/rules/ruleSchema";
import { getBreedingSeason } from "@/services/rules/seasonState";
import { BreedListRow } from "./BreedListRow";
import { FactRow } from "./FactRow";
import { ForestRow, LeashRow } from "./LeashRows";
import { SeasonCard } from "./SeasonCard";
import { SeasonRow } from "./SeasonRow";
import { ZoneSeasonsRow } from "./ZoneSeasonsRow";

interface RuleFactsProps {
  rules: RegionRules;
  nationalRules: NationalRules | null;
}

/** The rules at a glance. A season with dates gets a card of its own. */
export function RuleFacts({ rules, nationalRules }: RuleFactsProps): ReactElement {
  const { t } = useTranslation();
  const season = getBreedingSeason(rules);
  const nationalBreeds = nationalRules?.breeds;
  const hasNationalList =
    nationalBreeds &&
    (nationalBreeds.value === "unknown" || nationalBreeds.value.groups.length > 0);
  return (
    <>
      {season && <SeasonCard rules={rules} season={season} />}
      <RowGroup>
        <LeashRow rules={rules} />
        <ForestRow rules={rules} />
        {!season && <SeasonRow rules={rules} />}
        {rules.zoneSeasons.length > 0 && <ZoneSeasonsRow seasons={rules.zoneSeasons} />}
        <BreedListRow title={t("rules.breeds.title")} breeds={rules.breeds} />
        {hasNationalList && (
          <BreedListRow title={t("rules.breeds.nationalTitle")} breeds={nationalBreeds} />
        )}
        <FactRow
          icon={BadgeCheck}
          title={t("rules.competence.title")}
          fact={describeCompetenceProof(rules, t)}
        />
      </RowGroup>
    </>
  );
}
