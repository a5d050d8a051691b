import ChevronRight from "lucide-react-native/icons/chevron-right";
import Scale from "lucide-react-native/icons/scale";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Icon } from "@/components/core/Icon";
import type { RegionId } from "@/constants/regions";
import { SHADOWS } from "@/constants/theme";
import { useLocation } from "@/context/LocationContext";
import { useSettings } from "@/context/SettingsContext";
import { useRegionIndex } from "@/hooks/useDataFiles";
import { getRegion } from "@/services/regions/regionNames";
import type { Camera } from "@/types/map";
import type { Place } from "@/types/place";
import { RunHereSheet } from "./RunHereSheet";

/** Further out, the view spans too many regions for its centre to stand for it. */
const MIN_REGION_ZOOM = 6;

interface RulesChipProps {
  camera: Camera;
  onOpenRules: (regionId: RegionId) => void;
  onOpenPlace: (place: Place) => void;
}

/** Names the region in view, and opens "Can my dog run here?" with a link to that region's rules. */
export function RulesChip({ camera, onOpenRules, onOpenPlace }: RulesChipProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { refreshPrecisePosition } = useLocation();
  const { data: regionIndex } = useRegionIndex();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const regionId =
    (camera.zoom >= MIN_REGION_ZOOM && regionIndex?.locateCoordinates(camera)?.regionId) || null;

  function openSheet(): void {
    void refreshPrecisePosition();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Pressable
        role="button"
        onPress={openSheet}
        className="min-h-11 max-w-full flex-row items-center gap-1.5 rounded-sheet bg-surface py-1 pl-3.5 pr-2 active:opacity-70"
        style={SHADOWS.floating}
      >
        <Icon icon={Scale} color="accentText" size={16} />
        <AppText
          preset="captionStrong"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className="shrink"
        >
          {regionId
            ? t("zones.chip", { region: getRegion(regionId).names[language] })
            : t("zones.title")}
        </AppText>
        <Icon icon={ChevronRight} color="textMuted" size={16} />
      </Pressable>
      {isSheetOpen && (
        <RunHereSheet
          regionInView={regionId}
          onOpenRules={(openedRegionId) => {
            setIsSheetOpen(false);
            onOpenRules(openedRegionId);
          }}
          onOpenPlace={(place) => {
            setIsSheetOpen(false);
            onOpenPlace(place);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
