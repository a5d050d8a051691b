import Navigation from "lucide-react-native/icons/navigation";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/core/Button";
import { ButtonRow } from "@/components/core/ButtonRow";
import { CallButton } from "@/components/place/CallButton";
import { useFormatters } from "@/context/SettingsContext";
import { usePlaceActions } from "@/hooks/usePlaceActions";
import type { NearbyPlace } from "@/services/places/nearestPlaces";
import { getPlaceTitle, joinDetails } from "@/services/places/placeText";
import type { Place } from "@/types/place";
import { VetSummary } from "./VetSummary";

interface VetRowProps extends NearbyPlace {
  onOpenPlace: (place: Place) => void;
}

export function VetRow({ place, distanceM, onOpenPlace }: VetRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { openDirections } = usePlaceActions();
  const name = getPlaceTitle(place, t);
  return (
    <View className="gap-2.5 p-3.5">
      <VetSummary
        name={name}
        details={joinDetails([formatDistance(distanceM), place.name !== "" && place.nearestTown])}
        phoneNumber={place.phone}
        place={place}
        onPress={() => onOpenPlace(place)}
      />
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          className="grow"
          icon={Navigation}
          label={t("place.directions")}
          aria-label={t("emergency.vets.directionsLabel", { name })}
          onPress={() => openDirections(place)}
        />
        <CallButton className="grow" name={name} phoneNumber={place.phone} />
      </ButtonRow>
    </View>
  );
}
