import SearchX from "lucide-react-native/icons/search-x";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SkeletonRows } from "@/components/core/SkeletonRows";
import { LoadError, StateMessage } from "@/components/core/StateMessage";
import { DatasetNotice } from "@/components/place/DatasetNotice";
import { MissingCountriesNotice } from "@/components/place/MissingCountriesNotice";
import { useDistanceOrigin } from "@/hooks/useOrigin";
import { usePlaceSearch } from "@/hooks/usePlaceSearch";
import { usePlaceTypeMatches } from "@/hooks/usePlaceTypeMatches";
import { useTownSearch } from "@/hooks/useTownSearch";
import type { Town } from "@/types/geography";
import type { Place } from "@/types/place";
import { OriginCaption } from "./OriginCaption";
import { PlaceTypeRow } from "./PlaceTypeRow";
import { ResultList, type ResultSection } from "./ResultList";
import { createPlaceRows, createTownSection } from "./resultSections";

interface TextResultListProps {
  text: string;
  onChangeText: (text: string) => void;
  onSelectTown: (town: Town) => void;
  onSelectPlace: (place: Place) => void;
}

/** Towns and places are separate queries, so that towns never wait for a country's files. */
export const TextResultList = memo(function TextResultList({
  text,
  onChangeText,
  onSelectTown,
  onSelectPlace,
}: TextResultListProps): ReactElement {
  const { t } = useTranslation();
  const origin = useDistanceOrigin();
  const { exactType, suggestedTypes } = usePlaceTypeMatches(text);
  const towns = useTownSearch(text, origin.coordinates);
  const places = usePlaceSearch(text, exactType, origin.coordinates);
  const { type, nearestOfType, nameMatches, failedCountryCodes = [] } = places.result ?? {};

  const sections: ResultSection[] = [
    {
      key: "types",
      rows: suggestedTypes.map((suggestedType) => ({
        key: suggestedType,
        element: <PlaceTypeRow type={suggestedType} onPress={onChangeText} />,
      })),
    },
    {
      key: "nearestOfType",
      title: type ? t("search.nearestOfType", { type: t(`placeTypes.${type}.plural`) }) : undefined,
      rows: createPlaceRows(nearestOfType, onSelectPlace),
    },
    createTownSection(towns.result, t, onSelectTown),
    { key: "places", title: t("search.places"), rows: createPlaceRows(nameMatches, onSelectPlace) },
  ];
  const hasRows = sections.some((section) => section.rows.length > 0);
  const isComplete =
    places.result !== undefined &&
    places.result.matchedText === towns.result?.matchedText &&
    failedCountryCodes.length === 0;

  function retrySearch(): void {
    towns.retry();
    places.retry();
  }

  return (
    <ResultList
      scrollResetKey={text}
      sections={sections}
      header={
        <>
          <DatasetNotice />
          <MissingCountriesNotice countryCodes={failedCountryCodes} onRetry={places.retry} />
          {hasRows && <OriginCaption origin={origin} />}
        </>
      }
      footer={
        <>
          {(towns.isLoading || places.isLoading) && <SkeletonRows />}
          {(towns.isError || places.isError) && (
            <LoadError
              title={t(towns.isError ? "search.townsFailed" : "common.placesFailed")}
              onRetry={retrySearch}
            />
          )}
          {isComplete && !hasRows && (
            <StateMessage icon={SearchX} title={t("search.nothingFound")} />
          )}
        </>
      }
    />
  );
});
