import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { useSettings } from "@/context/SettingsContext";
import { getBreedNames } from "@/services/rules/breedNames";
import type { BreedAssessment } from "@/services/rules/breedStatus";
import { describeBreedGroup } from "@/services/rules/factText";
import { BreedStatusBadge } from "./BreedStatusBadge";

/** A breed's status in one region, with the measures or doubts behind it. */
export function BreedStatusDetails({ assessment }: { assessment: BreedAssessment }): ReactElement {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { listings, relatedBreedIds, doubt } = assessment;
  return (
    <View className="gap-1.5">
      <BreedStatusBadge assessment={assessment} />
      {listings.map((listing, listingIndex) => {
        const measures = describeBreedGroup(listing, t);
        return (
          <AppText key={listingIndex} preset="captionStrong">
            {listing.isNational ? t("rules.dog.national", { measures }) : measures}
          </AppText>
        );
      })}
      {listings.length > 0 && (
        <AppText preset="caption" color="textSecondary">
          {t("rules.dog.visitorsHint")}
        </AppText>
      )}
      {relatedBreedIds.length > 0 && (
        <AppText preset="caption" color="textSecondary">
          {t("rules.dog.related", { breeds: getBreedNames(relatedBreedIds, language).join(", ") })}
        </AppText>
      )}
      {doubt && (
        <AppText preset="caption" color="textSecondary">
          {t(`rules.dog.doubt.${doubt}`)}
        </AppText>
      )}
    </View>
  );
}
