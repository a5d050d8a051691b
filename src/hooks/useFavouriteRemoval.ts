import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useTranslation } from "react-i18next";
import { useShowToast } from "@/context/ToastContext";
import type { Favourite, FavouritesStore } from "@/services/favourites/favouritesStore";
import { addFavourite, removeFavourite } from "@/services/favourites/favouriteUpdates";

/** The returned function removes a favourite and offers Undo in a toast. */
export function useFavouriteRemoval(store: FavouritesStore): (favourite: Favourite) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (favourite) => {
    void impactAsync(ImpactFeedbackStyle.Medium);
    void removeFavourite(store, favourite);
    showToast({
      message: t("saved.removed"),
      action: { label: t("common.undo"), onPress: () => void addFavourite(store, favourite) },
    });
  };
}
