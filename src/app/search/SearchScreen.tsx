import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import type { StackScreenProps } from "@/app/navigation/routes";
import { SegmentedControl } from "@/components/core/SegmentedControl";
import { NearbyTab } from "@/components/search/NearbyTab";
import { SearchFrame } from "@/components/search/SearchFrame";
import { TextResultList } from "@/components/search/TextResultList";
import { useDebouncedText } from "@/hooks/useDebouncedText";
import { useStableCallback } from "@/hooks/useStableCallback";
import { TOWN_ZOOM } from "@/services/map/camera";
import type { Town } from "@/types/geography";
import type { Place } from "@/types/place";

const SEARCH_TABS = ["text", "nearby"] as const;

type SearchTab = (typeof SEARCH_TABS)[number];

export function SearchScreen({ navigation }: StackScreenProps<"Search">): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const debouncedText = useDebouncedText(text);
  const [tab, setTab] = useState<SearchTab>("text");

  const changeText = useStableCallback((nextText: string) => {
    setText(nextText);
    setTab("text");
  });

  function selectTab(nextTab: SearchTab): void {
    if (nextTab === "nearby") Keyboard.dismiss();
    setTab(nextTab);
  }

  const showTown = useStableCallback(({ lat, lon }: Town) => {
    const camera = { lat, lon, zoom: TOWN_ZOOM };
    navigation.popTo("Tabs", { screen: "Map", params: { camera } });
  });

  const openPlace = useStableCallback((place: Place) => {
    Keyboard.dismiss();
    navigation.navigate("PlaceDetail", { place });
  });

  return (
    <SearchFrame
      label={t("map.searchPlaceholder")}
      value={text}
      onChangeText={changeText}
      onBack={navigation.goBack}
    >
      <View className="px-4 pb-2">
        <SegmentedControl
          label={t("search.title")}
          options={SEARCH_TABS.map((value) => ({ value, label: t(`search.tabs.${value}`) }))}
          selectedValue={tab}
          onSelect={selectTab}
        />
      </View>
      {tab === "text" ? (
        <TextResultList
          text={debouncedText}
          onChangeText={changeText}
          onSelectTown={showTown}
          onSelectPlace={openPlace}
        />
      ) : (
        <NearbyTab
          onChooseTown={() => navigation.navigate("TownPicker")}
          onSelectPlace={openPlace}
          onOpenMap={navigation.goBack}
        />
      )}
    </SearchFrame>
  );
}
