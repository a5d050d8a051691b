import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useDependencies } from "@/context/DependenciesContext";
import { useShowToast } from "@/context/ToastContext";
import { getDirectionsUrl, getShareText } from "@/services/places/placeLinks";
import { getPlaceTitle } from "@/services/places/placeText";
import type { Place } from "@/types/place";
import { useOpenUrl } from "./useOpenUrl";

type PlaceTarget = Pick<Place, "name" | "type" | "nearestTown" | "lat" | "lon">;

interface PlaceActions {
  openDirections: (place: PlaceTarget) => void;
  sharePlace: (place: PlaceTarget) => void;
}

export function usePlaceActions(): PlaceActions {
  const { t } = useTranslation();
  const { shareService } = useDependencies();
  const showToast = useShowToast();
  const openUrl = useOpenUrl();
  return {
    openDirections: (place) =>
      openUrl(getDirectionsUrl(place, getPlaceTitle(place, t), Platform.OS)),
    sharePlace: (place) => {
      shareService
        .shareText(getShareText(place, getPlaceTitle(place, t)))
        .catch(() => showToast({ message: t("common.shareFailed") }));
    },
  };
}
