import SearchX from "lucide-react-native/icons/search-x";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { StackScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/core/Button";
import { RowGroupItem } from "@/components/core/Card";
import { StateMessage } from "@/components/core/StateMessage";
import { BreedOptionRow } from "@/components/rules/BreedOptionRow";
import { PickerList } from "@/components/rules/PickerList";
import { useSettings } from "@/context/SettingsContext";
import { useDogBreed } from "@/hooks/useDogBreed";
import { createBreedOptions } from "@/services/rules/breedOptions";
import type { DogBreed } from "@/services/rules/dogStore";
import { filterByName } from "@/services/rules/nameFilter";

export function BreedPickerScreen({ navigation }: StackScreenProps<"BreedPicker">): ReactElement {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { dog, setBreed } = useDogBreed();
  const [searchText, setSearchText] = useState("");
  const options = useMemo(() => createBreedOptions(language), [language]);

  function selectBreed(breed: DogBreed | null): void {
    setBreed(breed);
    navigation.goBack();
  }

  function renderRow(breed: DogBreed, name: string): ReactElement {
    return (
      <BreedOptionRow
        name={name}
        isSelected={dog?.breed === breed}
        onPress={() => selectBreed(breed)}
      />
    );
  }

  return (
    <PickerList
      searchLabel={t("rules.dog.search")}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      onBack={navigation.goBack}
      sections={[{ title: null, items: filterByName(options, searchText) }]}
      getKey={(option) => option.breedId}
      renderRow={({ breedId, name }) => renderRow(breedId, name)}
      header={
        <View className="gap-3 pb-3">
          {dog && (
            <Button
              variant="secondary"
              isCompact
              label={t("rules.dog.clear", { breed: dog.name })}
              onPress={() => selectBreed(null)}
            />
          )}
          <RowGroupItem isFirst isLast>
            {renderRow("other", t("rules.dog.other"))}
          </RowGroupItem>
        </View>
      }
      emptyMessage={
        <StateMessage
          icon={SearchX}
          title={t("rules.dog.notFound")}
          message={t("rules.dog.notFoundHint")}
        />
      }
    />
  );
}
