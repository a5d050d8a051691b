import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RowGroup } from "@/components/core/Card";
import { OriginRow } from "@/components/location/OriginRow";
import { DatasetNotice } from "@/components/place/DatasetNotice";
import { MissingCountriesNotice } from "@/components/place/MissingCountriesNotice";
import { useFormatters } from "@/context/SettingsContext";
import type { EmergencyVetsState } from "@/hooks/useEmergencyVets";
import { useMyVet } from "@/hooks/useMyVet";
import { getPlaceTitle, joinDetails } from "@/services/places/placeText";
import type { Place } from "@/types/place";
import { MyVetRow } from "./MyVetRow";
import { PinnedVetRow } from "./PinnedVetRow";
import { VetStatusRow } from "./VetStatusRow";

interface PinnedVetsProps {
  vets: EmergencyVetsState;
  onOpenPlace: (place: Place) => void;
  onEditMyVet: () => void;
  onChooseTown: () => void;
}

/** Whom to call: the user's own vet and the nearest vets with a phone, each shown once. */
export function PinnedVets({
  vets,
  onOpenPlace,
  onEditMyVet,
  onChooseTown,
}: PinnedVetsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { myVet } = useMyVet();
  const pinnedVets = vets.status === "ready" ? vets.pinnedVets : [];

  return (
    <>
      <RowGroup>
        {myVet && (
          <MyVetRow
            myVet={myVet}
            origin={vets.origin?.coordinates}
            onOpenPlace={onOpenPlace}
            onEdit={onEditMyVet}
          />
        )}
        {pinnedVets
          .filter(({ place }) => place.id !== myVet?.place?.id)
          .map(({ place, distanceM }) => (
            <PinnedVetRow
              key={place.id}
              name={getPlaceTitle(place, t)}
              details={joinDetails([
                t(place.open24h ? "emergency.vets.nearestOpen24h" : "emergency.vets.nearest"),
                formatDistance(distanceM),
              ])}
              phoneNumber={place.phone}
              place={place}
              onPress={() => onOpenPlace(place)}
            />
          ))}
        {pinnedVets.length === 0 && <VetStatusRow vets={vets} onChooseTown={onChooseTown} />}
        {vets.origin && (
          <View className="px-2.5">
            <OriginRow origin={vets.origin} onChooseTown={onChooseTown} />
          </View>
        )}
      </RowGroup>
      <DatasetNotice />
      {vets.status === "ready" && (
        <MissingCountriesNotice countryCodes={vets.failedCountryCodes} onRetry={vets.retry} />
      )}
    </>
  );
}
