import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useTranslation } from "react-i18next";
import { useStore } from "@/context/StorageContext";
import { useShowToast } from "@/context/ToastContext";
import { FAVOURITES_STORE, type Favourite } from "@/services/favourites/favouritesStore";
import { addFavourite, removeFavourite } from "@/services/favourites/favouriteUpdates";

/** The returned function removes a favourite and offers Undo in a toast. */
export function useFavouriteRemoval(): (favourite: Favourite) => void {
  const { t } = useTranslation();
  const { store } = useStore(FAVOURITES_STORE);
  const showToast = useShowToast();
  return (favourite) => {
    void impactAsync(ImpactFeedbackStyle.Medium);
    void removeFavourite(store, favourite);
    showToast({
      message: t("saved.removed"),
      action: { label: t("saved.undo"), onPress: () => void addFavourite(store, favourite) },
    });
  };
}
