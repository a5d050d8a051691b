import ChevronRight from "lucide-react-native/icons/chevron-right";
import PawPrint from "lucide-react-native/icons/paw-print";
import SearchX from "lucide-react-native/icons/search-x";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Icon } from "@/components/core/Icon";
import { ListRow } from "@/components/core/ListRow";
import { Notice } from "@/components/core/Notice";
import { StateMessage } from "@/components/core/StateMessage";
import type { RegionId } from "@/constants/regions";
import { useSettings } from "@/context/SettingsContext";
import { useDogBreed } from "@/hooks/useDogBreed";
import { assessBreed } from "@/services/rules/breedStatus";
import { filterByName } from "@/services/rules/nameFilter";
import {
  createRegionOptions,
  groupByCountry,
  type RegionOption,
} from "@/services/rules/regionOptions";
import { BreedStatusBadge } from "./BreedStatusBadge";
import { PickerList } from "./PickerList";
import { StopNumber } from "./StopNumber";

interface RegionListProps {
  /** Turns the rows into checkboxes, numbered in this order. */
  selectedIds?: readonly RegionId[];
  hint?: string;
  action?: ReactNode;
  onSelect: (regionId: RegionId) => void;
  onBack: () => void;
}

/** All regions by country, searchable, each with the status of the owner's breed. */
export function RegionList({
  selectedIds,
  hint,
  action,
  onSelect,
  onBack,
}: RegionListProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { dog } = useDogBreed();
  const [searchText, setSearchText] = useState("");
  const options = useMemo(() => createRegionOptions(language), [language]);

  function renderRow({ regionId, name }: RegionOption): ReactElement {
    const selectedIndex = selectedIds?.indexOf(regionId) ?? -1;
    return (
      <ListRow
        title={name}
        role={selectedIds ? "checkbox" : "button"}
        aria-checked={selectedIds && selectedIndex >= 0}
        trailing={
          selectedIds ? (
            <StopNumber stopNumber={selectedIndex >= 0 ? selectedIndex + 1 : null} />
          ) : (
            <Icon icon={ChevronRight} color="textMuted" size={18} />
          )
        }
        onPress={() => onSelect(regionId)}
      >
        {dog && <BreedStatusBadge assessment={assessBreed(dog.breed, regionId)} />}
      </ListRow>
    );
  }

  return (
    <PickerList
      searchLabel={t("rules.region.search")}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      onBack={onBack}
      sections={groupByCountry(filterByName(options, searchText))}
      getKey={(option) => option.regionId}
      renderRow={renderRow}
      header={
        <View className="gap-2 pb-2">
          {hint && (
            <AppText preset="caption" color="textMuted" className="px-1">
              {hint}
            </AppText>
          )}
          {dog && (
            <Notice
              icon={PawPrint}
              tone="accent"
              message={t("rules.dog.statusFor", { breed: dog.name })}
            />
          )}
        </View>
      }
      emptyMessage={
        <StateMessage
          icon={SearchX}
          title={t("rules.region.notFound")}
          message={t("rules.region.notFoundHint")}
        />
      }
      action={action}
    />
  );
}
