import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StackScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/core/Button";
import { RegionList } from "@/components/rules/RegionList";
import type { RegionId } from "@/constants/regions";
import { useSettings } from "@/context/SettingsContext";
import { joinDetails } from "@/services/places/placeText";
import { getRegion } from "@/services/regions/regionNames";

export function TripPickerScreen({ navigation }: StackScreenProps<"TripPicker">): ReactElement {
  const { t } = useTranslation();
  const { language } = useSettings();
  const [regionIds, setRegionIds] = useState<RegionId[]>([]);
  const isEmpty = regionIds.length === 0;

  function toggleRegion(regionId: RegionId): void {
    setRegionIds((ids) =>
      ids.includes(regionId) ? ids.filter((id) => id !== regionId) : [...ids, regionId],
    );
  }

  return (
    <RegionList
      selectedIds={regionIds}
      hint={
        isEmpty
          ? t("rules.trip.pickHint")
          : joinDetails(regionIds.map((id) => getRegion(id).names[language]))
      }
      action={
        <Button
          disabled={isEmpty}
          label={
            isEmpty ? t("rules.trip.showNone") : t("rules.trip.show", { count: regionIds.length })
          }
          onPress={() => navigation.navigate("Trip", { regionIds })}
        />
      }
      onSelect={toggleRegion}
      onBack={navigation.goBack}
    />
  );
}
