import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import Heart from "lucide-react-native/icons/heart";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { IconButton } from "@/components/core/IconButton";
import { SPRING } from "@/constants/theme";
import { useDependencies } from "@/context/DependenciesContext";
import { useStore } from "@/context/StorageContext";
import { useShowToast } from "@/context/ToastContext";
import { useFavouriteRemoval } from "@/hooks/useFavouriteRemoval";
import { FAVOURITES_STORE, MAX_FAVOURITE_COUNT } from "@/services/favourites/favouritesStore";
import {
  addFavourite,
  createFavourite,
  hasCapacityFor,
} from "@/services/favourites/favouriteUpdates";
import type { Place } from "@/types/place";

const PULSE_SCALE = 1.18;
const PULSE_DURATION_MS = 90;

export function FavouriteButton({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const { getCurrentDate } = useDependencies();
  const { value: favourites, store } = useStore(FAVOURITES_STORE);
  const showToast = useShowToast();
  const removeWithUndo = useFavouriteRemoval(store);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const favourite = favourites[place.id];

  function toggleFavourite(): void {
    // Ends the note's draft, and uncovers the toast.
    Keyboard.dismiss();
    if (favourite) {
      removeWithUndo(favourite);
    } else if (hasCapacityFor(favourites, place.id)) {
      void impactAsync(ImpactFeedbackStyle.Light);
      void addFavourite(store, createFavourite(place, getCurrentDate()));
      scale.set(
        withSequence(
          withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }),
          withSpring(1, SPRING),
        ),
      );
    } else {
      showToast({ message: t("saved.limitReached", { limit: MAX_FAVOURITE_COUNT }) });
    }
  }

  return (
    <Animated.View style={pulseStyle}>
      <IconButton
        variant="floating"
        icon={Heart}
        color="accentText"
        isFilled={favourite !== undefined}
        label={t(favourite ? "saved.remove" : "saved.add")}
        onPress={toggleFavourite}
      />
    </Animated.View>
  );
}
