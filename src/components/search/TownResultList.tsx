import SearchX from "lucide-react-native/icons/search-x";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SkeletonRows } from "@/components/core/SkeletonRows";
import { LoadError, StateMessage } from "@/components/core/StateMessage";
import { useDistanceOrigin } from "@/hooks/useOrigin";
import { useTownSearch } from "@/hooks/useTownSearch";
import type { Town } from "@/types/geography";
import { CurrentLocationRow } from "./CurrentLocationRow";
import { OriginCaption } from "./OriginCaption";
import { ResultList } from "./ResultList";
import { createTownSection } from "./resultSections";

interface TownResultListProps {
  text: string;
  onSelectTown: (town: Town) => void;
  onSelectPosition: () => void;
}

export const TownResultList = memo(function TownResultList({
  text,
  onSelectTown,
  onSelectPosition,
}: TownResultListProps): ReactElement {
  const { t } = useTranslation();
  const origin = useDistanceOrigin();
  const towns = useTownSearch(text, origin.coordinates);
  const isEmpty = towns.result?.items.length === 0;
  return (
    <ResultList
      scrollResetKey={text}
      sections={[createTownSection(towns.result, t, onSelectTown)]}
      header={
        <>
          {/* Above the keyboard, a small phone has no room for both this row and the matches. */}
          {text === "" && <CurrentLocationRow onPress={onSelectPosition} />}
          {!isEmpty && <OriginCaption origin={origin} />}
        </>
      }
      footer={
        <>
          {towns.isLoading && <SkeletonRows />}
          {towns.isError && <LoadError title={t("search.townsFailed")} onRetry={towns.retry} />}
          {isEmpty && <StateMessage icon={SearchX} title={t("search.noTownFound")} />}
        </>
      }
    />
  );
});
