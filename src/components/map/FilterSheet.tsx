import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button } from "@/components/core/Button";
import { ButtonRow } from "@/components/core/ButtonRow";
import { SideSheet } from "@/components/core/SideSheet";
import { MissingCountriesNotice } from "@/components/place/MissingCountriesNotice";
import { useCountryPoints } from "@/hooks/useCountryFiles";
import { countPlacesByType } from "@/services/map/clusters";
import { createRecordByType } from "@/services/places/placeTypes";
import type { Bounds } from "@/types/geometry";
import { PLACE_TYPES, type PlaceFilters } from "@/types/place";
import { FilterRow } from "./FilterRow";

interface FilterSheetProps {
  bounds: Bounds;
  filters: PlaceFilters;
  onChange: (changes: Partial<PlaceFilters>) => void;
  onClose: () => void;
}

export function FilterSheet({
  bounds,
  filters,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const points = useCountryPoints(bounds);
  const counts = points.isComplete ? countPlacesByType(points.items, bounds) : null;
  const setAllFilters = (isEnabled: boolean) => onChange(createRecordByType(() => isEnabled));
  return (
    <SideSheet title={t("filter.title")} subtitle={t("filter.subtitle")} onClose={onClose}>
      <ScrollView>
        <View className="px-5">
          <MissingCountriesNotice countryCodes={points.failedCountryCodes} onRetry={points.retry} />
        </View>
        {PLACE_TYPES.map((type) => (
          <FilterRow
            key={type}
            type={type}
            count={counts && counts[type]}
            isEnabled={filters[type]}
            onToggle={() => onChange({ [type]: !filters[type] })}
          />
        ))}
      </ScrollView>
      <View className="px-5 pt-2">
        <ButtonRow>
          <Button
            variant="secondary"
            className="grow"
            label={t("filter.hideAll")}
            onPress={() => setAllFilters(false)}
          />
          <Button
            className="grow"
            label={t("filter.showAll")}
            onPress={() => setAllFilters(true)}
          />
        </ButtonRow>
      </View>
    </SideSheet>
  );
}
