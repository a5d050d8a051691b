import Building from "lucide-react-native/icons/building-2";
import type { ReactElement } from "react";
import { IconTile } from "@/components/core/IconTile";
import { ListRow } from "@/components/core/ListRow";
import { DistanceText } from "@/components/place/DistanceText";
import type { Language } from "@/constants/languages";
import { useSettings } from "@/context/SettingsContext";
import { joinDetails } from "@/services/places/placeText";
import { getCountryName, getRegion } from "@/services/regions/regionNames";
import type { NearbyTown } from "@/services/towns/nearestTowns";
import type { Town } from "@/types/geography";

/** District, region and country, which tell namesakes apart. */
function getTownSubtitle({ district, regionId, countryCode }: Town, language: Language): string {
  const region = regionId && getRegion(regionId);
  // `district` may hold the region's name in the local language.
  const isDistrictRegion = region && district && Object.values(region.names).includes(district);
  return joinDetails([
    !isDistrictRegion && district,
    region?.level !== "country" && region?.names[language],
    getCountryName(countryCode, language),
  ]);
}

interface TownRowProps extends NearbyTown {
  onPress: (town: Town) => void;
}

export function TownRow({ town, distanceM, onPress }: TownRowProps): ReactElement {
  const { language } = useSettings();
  return (
    <ListRow
      title={town.name}
      subtitle={getTownSubtitle(town, language)}
      leading={<IconTile icon={Building} />}
      trailing={<DistanceText distanceM={distanceM} />}
      onPress={() => onPress(town)}
    />
  );
}
