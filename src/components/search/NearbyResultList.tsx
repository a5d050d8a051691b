import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/core/Button";
import { SkeletonRows } from "@/components/core/SkeletonRows";
import { StateMessage } from "@/components/core/StateMessage";
import { OriginRow } from "@/components/location/OriginRow";
import { DatasetNotice } from "@/components/place/DatasetNotice";
import { MissingCountriesNotice } from "@/components/place/MissingCountriesNotice";
import { useManifest } from "@/hooks/useDataFiles";
import { useNearbyPlaces } from "@/hooks/useNearbyPlaces";
import type { NearbyOrigin } from "@/hooks/useOrigin";
import type { Place } from "@/types/place";
import { ResultList } from "./ResultList";
import { createPlaceRows } from "./resultSections";

interface NearbyResultListProps {
  origin: NearbyOrigin;
  onChooseTown: () => void;
  onSelectPlace: (place: Place) => void;
  onOpenMap: () => void;
}

export function NearbyResultList({
  origin,
  onChooseTown,
  onSelectPlace,
  onOpenMap,
}: NearbyResultListProps): ReactElement {
  const { t } = useTranslation();
  const { data: places, isPending, refetch } = useNearbyPlaces(origin.coordinates);
  // `DatasetNotice` explains a manifest that failed or has no places.
  const manifest = useManifest();
  const hasPlaceData = Boolean(manifest.data?.placeCount);
  const isEmpty = places?.items.length === 0 && places.failedCountryCodes.length === 0;
  return (
    <ResultList
      scrollResetKey={origin.kind === "town" ? origin.coordinates.id : origin.kind}
      sections={[
        {
          key: "places",
          title: t("search.nearestPlaces"),
          rows: createPlaceRows(places?.items, onSelectPlace),
        },
      ]}
      header={
        <>
          <DatasetNotice />
          <MissingCountriesNotice
            countryCodes={places?.failedCountryCodes ?? []}
            onRetry={refetch}
          />
          <OriginRow origin={origin} onChooseTown={onChooseTown} />
        </>
      }
      footer={
        <>
          {isPending && !manifest.isError && <SkeletonRows rowCount={6} />}
          {isEmpty && hasPlaceData && (
            <StateMessage
              icon={EyeOff}
              title={t("search.noNearbyPlaces")}
              message={t("search.changeFilter")}
            >
              <Button label={t("search.backToMap")} onPress={onOpenMap} />
            </StateMessage>
          )}
        </>
      }
    />
  );
}
