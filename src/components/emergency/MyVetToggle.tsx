import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/core/Card";
import { IconTile } from "@/components/core/IconTile";
import { ListRow } from "@/components/core/ListRow";
import { Toggle } from "@/components/core/Toggle";
import { useMyVet } from "@/hooks/useMyVet";
import { getPlaceTitle } from "@/services/places/placeText";
import type { Place } from "@/types/place";

/** Marks a vet as the user's own; renders nothing for other place types. */
export function MyVetToggle({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation();
  const { myVet, status, replaceMyVet } = useMyVet();
  // Until the store is read, the switch would replace a stored vet without naming it.
  if (place.type !== "vet" || (status !== "ready" && !myVet)) return null;

  const { id, lat, lon, phone } = place;
  const isMyVet = myVet?.place?.id === id;
  const markedVet = { name: getPlaceTitle(place, t), phone, place: { id, lat, lon } };
  return (
    <RowGroup>
      <ListRow
        role="switch"
        aria-checked={isMyVet}
        title={t("emergency.myVet.title")}
        subtitle={
          myVet && !isMyVet
            ? t("emergency.myVet.replaces", { name: myVet.name })
            : t("emergency.myVet.purpose")
        }
        leading={<IconTile icon={Star} tone="emergency" />}
        trailing={<Toggle isOn={isMyVet} />}
        onPress={() => replaceMyVet(isMyVet ? undefined : markedVet)}
      />
    </RowGroup>
  );
}
