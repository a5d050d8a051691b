import Scale from "lucide-react-native/icons/scale";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Card, RowGroup } from "@/components/core/Card";
import { NavigationRow } from "@/components/core/NavigationRow";
import type { RegionId } from "@/constants/regions";
import { useSettings } from "@/context/SettingsContext";
import { useDogBreed } from "@/hooks/useDogBreed";
import { useRegionLabel } from "@/hooks/useRegionLabel";
import { getRegion } from "@/services/regions/regionNames";
import { assessBreed } from "@/services/rules/breedStatus";
import { getNationalRules, getRegionRules, getRuleText } from "@/services/rules/ruleContent";
import { selectRuleLanguage } from "@/services/rules/ruleLanguages";
import { BreedStatusDetails } from "./BreedStatusDetails";
import { LeashSummary } from "./LeashSummary";
import { StopNumber } from "./StopNumber";
import { VisitorsNote } from "./VisitorsNote";

interface TripStopProps {
  regionId: RegionId;
  stopNumber: number;
  onOpenRules: () => void;
}

/** What a visitor needs to know about one region of a trip. */
export function TripStop({ regionId, stopNumber, onOpenRules }: TripStopProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const { dog } = useDogBreed();
  const { name, countryName } = useRegionLabel(regionId);
  const rules = getRegionRules(regionId);
  const nationalRules = getNationalRules(getRegion(regionId).countryCode);
  const language = selectRuleLanguage(rules.localLanguages, settings.language);
  const assessment = dog && assessBreed(dog.breed, regionId);
  const isListedNationally = assessment?.listings.some((listing) => listing.isNational);

  return (
    <View className="gap-3 pt-3">
      <View className="flex-row items-center gap-3 px-1">
        <StopNumber stopNumber={stopNumber} />
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <AppText role="heading" preset="heading" className="shrink">
            {name}
          </AppText>
          {countryName && (
            <AppText preset="caption" color="textMuted">
              {countryName}
            </AppText>
          )}
        </View>
      </View>
      <Card className="gap-3 p-4">
        {assessment && <BreedStatusDetails assessment={assessment} />}
        <VisitorsNote
          title={t("rules.text.visitors")}
          text={getRuleText(rules, language).visitors}
          language={language}
        />
        {nationalRules && isListedNationally && (
          <VisitorsNote
            title={t("rules.text.nationalVisitors")}
            text={getRuleText(nationalRules, language).visitors}
            language={language}
          />
        )}
      </Card>
      <LeashSummary regionId={regionId} />
      <RowGroup>
        <NavigationRow
          icon={Scale}
          title={t("rules.trip.allRules", { region: name })}
          onPress={onOpenRules}
        />
      </RowGroup>
    </View>
  );
}
