import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "@/context/SettingsContext";
import { useMyVetPlace } from "@/hooks/useMyVetPlace";
import type { MyVet } from "@/services/emergency/myVetStore";
import { joinDetails } from "@/services/places/placeText";
import type { Coordinates } from "@/types/geometry";
import type { Place } from "@/types/place";
import { getDistanceM } from "@/utils/distance";
import { formatPhoneNumber } from "@/utils/formatPhoneNumber";
import { PinnedVetRow } from "./PinnedVetRow";

interface MyVetRowProps {
  myVet: MyVet;
  origin: Coordinates | undefined;
  onOpenPlace: (place: Place) => void;
  onEdit: () => void;
}

export function MyVetRow({ myVet, origin, onOpenPlace, onEdit }: MyVetRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const place = useMyVetPlace(myVet);
  const phoneNumber = myVet.phone ?? place?.phone ?? null;
  const distanceText = origin && myVet.place && formatDistance(getDistanceM(origin, myVet.place));
  return (
    <PinnedVetRow
      name={myVet.name}
      details={joinDetails([
        t("emergency.myVet.title"),
        distanceText ?? (phoneNumber && formatPhoneNumber(phoneNumber)),
      ])}
      phoneNumber={phoneNumber}
      place={place}
      onPress={place ? () => onOpenPlace(place) : onEdit}
    />
  );
}
