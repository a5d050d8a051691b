import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/core/AppText";
import { IconButton } from "@/components/core/IconButton";
import { FavouriteButton } from "@/components/saved/FavouriteButton";
import { getPlaceTitle } from "@/services/places/placeText";
import type { Place } from "@/types/place";

interface PlaceTopBarProps {
  place: Place;
  /** Set once text would scroll beneath the buttons. */
  isOpaque: boolean;
  onBack: () => void;
}

export function PlaceTopBar({ place, isOpaque, onBack }: PlaceTopBarProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      pointerEvents={isOpaque ? "auto" : "box-none"}
      className="absolute inset-x-0 top-0 flex-row items-center justify-between gap-3 px-4 pb-2"
      style={{ paddingTop: insets.top + 8 }}
    >
      {isOpaque && <View className="absolute inset-0 border-b border-border bg-background" />}
      <IconButton variant="floating" icon={ArrowLeft} label={t("common.back")} onPress={onBack} />
      {isOpaque && (
        <AppText aria-hidden preset="lead" numberOfLines={1} className="flex-1 text-center">
          {getPlaceTitle(place, t)}
        </AppText>
      )}
      <FavouriteButton place={place} />
    </View>
  );
}
