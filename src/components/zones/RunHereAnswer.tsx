import { useQuery } from "@tanstack/react-query";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/core/AppText";
import { Button } from "@/components/core/Button";
import { RowGroup } from "@/components/core/Card";
import { SectionTitle } from "@/components/core/SectionTitle";
import { SkeletonRows } from "@/components/core/SkeletonRows";
import { LoadError } from "@/components/core/StateMessage";
import { MissingCountriesNotice } from "@/components/place/MissingCountriesNotice";
import { PlaceRow } from "@/components/place/PlaceRow";
import { useRepositories } from "@/context/DataContext";
import { useCurrentDate } from "@/hooks/useCurrentDate";
import { usePlaceActions } from "@/hooks/usePlaceActions";
import type { Position } from "@/services/location/locationService";
import { findSurroundings } from "@/services/zones/surroundings";
import { getVerdict } from "@/services/zones/verdict";
import type { Place } from "@/types/place";
import { VerdictCard } from "./VerdictCard";
import { ZoneRow } from "./ZoneRow";

interface RunHereAnswerProps {
  position: Position;
  /** Shown after the zones, and also when the places fail to load. */
  regionRule: ReactNode;
  onOpenPlace: (place: Place) => void;
}

export function RunHereAnswer({
  position,
  regionRule,
  onOpenPlace,
}: RunHereAnswerProps): ReactElement {
  const { t } = useTranslation();
  const { places } = useRepositories();
  const { openDirections } = usePlaceActions();
  const date = useCurrentDate();
  const { data, isError, refetch } = useQuery({
    queryKey: ["surroundings", position],
    queryFn: () => findSurroundings(places, position),
  });

  if (!data) {
    return (
      <>
        {isError ? (
          <LoadError title={t("common.placesFailed")} onRetry={refetch} />
        ) : (
          <SkeletonRows rowCount={2} />
        )}
        {regionRule}
      </>
    );
  }

  const { zones, pointRestrictions, nearestOffLeashArea, failedCountryCodes } = data;
  return (
    <>
      <VerdictCard verdict={getVerdict(data, date)} />
      <MissingCountriesNotice countryCodes={failedCountryCodes} onRetry={refetch} />
      {zones.length > 0 && (
        <>
          <SectionTitle title={t("zones.zonesHere")} />
          <RowGroup>
            {zones.map((zone) => (
              <ZoneRow key={zone.place.id} zone={zone} date={date} onPress={onOpenPlace} />
            ))}
          </RowGroup>
        </>
      )}
      {pointRestrictions.length > 0 && (
        <>
          <SectionTitle title={t("zones.pointRestrictions")} />
          <AppText preset="caption" color="textMuted" className="px-1">
            {t("zones.pointRestrictionsHint")}
          </AppText>
          <RowGroup>
            {pointRestrictions.map((nearby) => (
              <PlaceRow key={nearby.place.id} {...nearby} onPress={onOpenPlace} />
            ))}
          </RowGroup>
        </>
      )}
      {regionRule}
      {nearestOffLeashArea && (
        <>
          <SectionTitle title={t("zones.nearestOffLeash")} />
          <RowGroup>
            <PlaceRow {...nearestOffLeashArea} onPress={onOpenPlace} />
          </RowGroup>
          <Button
            icon={Navigation}
            label={t("place.directions")}
            onPress={() => openDirections(nearestOffLeashArea.place)}
          />
        </>
      )}
    </>
  );
}
