import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Toggle } from "@/components/core/Toggle";
import { PlaceTypeTile } from "@/components/place/PlaceTypeTile";
import type { PlaceType } from "@/types/place";

interface FilterRowProps {
  type: PlaceType;
  /** Null while a country in view is missing. */
  count: number | null;
  isEnabled: boolean;
  onToggle: () => void;
}

export function FilterRow({ type, count, isEnabled, onToggle }: FilterRowProps): ReactElement {
  const { t } = useTranslation();
  const getCountText = () => {
    if (count === null) return t("filter.countUnknown");
    return count === 0 ? t("filter.noneInView") : t("filter.inView", { count });
  };
  return (
    <Pressable
      role="switch"
      aria-checked={isEnabled}
      onPress={onToggle}
      className="min-h-[50px] flex-row items-center gap-3 px-5 py-1 active:bg-inputFill"
    >
      <PlaceTypeTile type={type} isDimmed={count === 0} />
      <View className="flex-1">
        <AppText preset="bodyStrong">{t(`placeTypes.${type}.plural`)}</AppText>
        <AppText preset="caption" color="textMuted">
          {getCountText()}
        </AppText>
      </View>
      <Toggle isOn={isEnabled} isGreyed={count === 0} />
    </Pressable>
  );
}
