import { useCallback, useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StackScreenProps } from "@/app/navigation/routes";
import { SearchFrame } from "@/components/search/SearchFrame";
import { TownResultList } from "@/components/search/TownResultList";
import { useLocation } from "@/context/LocationContext";
import { useDebouncedText } from "@/hooks/useDebouncedText";
import { useStableCallback } from "@/hooks/useStableCallback";
import type { Town } from "@/types/geography";

export function TownPickerScreen({ navigation }: StackScreenProps<"TownPicker">): ReactElement {
  const { t } = useTranslation();
  const { position, setChosenTown } = useLocation();
  const [text, setText] = useState("");
  const debouncedText = useDebouncedText(text);
  const [isPositionSelected, setIsPositionSelected] = useState(false);
  const shouldUsePosition = isPositionSelected && position !== null;

  // `chosenTown` is cleared only once a position replaces it, so a failed remedy keeps the origin.
  useEffect(() => {
    if (!shouldUsePosition) return;
    setChosenTown(null);
    navigation.goBack();
  }, [shouldUsePosition, setChosenTown, navigation]);

  const selectTown = useStableCallback((town: Town) => {
    setChosenTown(town);
    navigation.goBack();
  });

  const selectPosition = useCallback(() => setIsPositionSelected(true), []);

  function changeText(nextText: string): void {
    setText(nextText);
    // A late fix must not close the screen while the user types.
    setIsPositionSelected(false);
  }

  return (
    <SearchFrame
      label={t("search.townField")}
      value={text}
      onChangeText={changeText}
      onBack={navigation.goBack}
    >
      <TownResultList
        text={debouncedText}
        onSelectTown={selectTown}
        onSelectPosition={selectPosition}
      />
    </SearchFrame>
  );
}
