import EyeOff from "lucide-react-native/icons/eye-off";
import Siren from "lucide-react-native/icons/siren";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { useDebounce } from "use-debounce";
import type { TabScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/core/Button";
import { Notice } from "@/components/core/Notice";
import { ClusterListSheet } from "@/components/map/ClusterListSheet";
import { ConnectionNotice } from "@/components/map/ConnectionNotice";
import { FilterHandle } from "@/components/map/FilterHandle";
import { FilterSheet } from "@/components/map/FilterSheet";
import { LocateControl } from "@/components/map/LocateControl";
import { MapCanvas } from "@/components/map/MapCanvas";
import { MapTopBar } from "@/components/map/MapTopBar";
import { QuickFilterChips } from "@/components/map/QuickFilterChips";
import { DatasetNotice } from "@/components/place/DatasetNotice";
import { MissingCountriesNotice } from "@/components/place/MissingCountriesNotice";
import { RulesChip } from "@/components/zones/RulesChip";
import { SHADOWS } from "@/constants/theme";
import { useRepositories } from "@/context/DataContext";
import { useLocation } from "@/context/LocationContext";
import { useShowToast } from "@/context/ToastContext";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useMapBackgroundState } from "@/hooks/useMapBackgroundState";
import { useMapCamera } from "@/hooks/useMapCamera";
import { useMapContent } from "@/hooks/useMapContent";
import { useMapFilters } from "@/hooks/useMapFilters";
import { useStableCallback } from "@/hooks/useStableCallback";
import { getCameraBounds } from "@/services/map/camera";
import type { MapMarker } from "@/services/map/clusters";
import { getEnabledTypes } from "@/services/places/placeTypes";
import type { PlaceRef } from "@/services/places/pointsFile";
import type { Place } from "@/types/place";

const CAMERA_DEBOUNCE_MS = 300;
const CONTROL_GAP = 6;
const CONTROL_ROW_HEIGHT = 50;

export function MapScreen({ navigation, route }: TabScreenProps<"Map">): ReactElement {
  const { t } = useTranslation();
  const size = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const controlsBottom = useBottomInset() + CONTROL_GAP;
  const showToast = useShowToast();
  const { places } = useRepositories();
  const { position } = useLocation();

  const background = useMapBackgroundState();
  const { mapRef, camera, onCameraChange, moveCamera, followPosition, stopFollowing } =
    useMapCamera(route.params?.camera);
  const [debouncedCamera] = useDebounce(camera, CAMERA_DEBOUNCE_MS);
  const { filters, quickFilter, toggleQuickFilter, updateFilters } = useMapFilters();
  const content = useMapContent(camera, size, filters);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [listedPlaces, setListedPlaces] = useState<Place[] | null>(null);
  const openFilter = () => setIsFilterOpen(true);

  function openPlace(place: Place): void {
    setListedPlaces(null);
    navigation.navigate("PlaceDetail", { place });
  }

  async function openRefs(refs: PlaceRef[]): Promise<void> {
    const { items, failedCountryCodes } = await places.getPlaces(refs);
    if (failedCountryCodes.length > 0) showToast({ message: t("map.placeFailed") });
    else if (items.length === 1) openPlace(items[0]!);
    else setListedPlaces(items);
  }

  const onMarkerPress = useStableCallback((marker: MapMarker) => {
    if (marker.kind === "place") return void openRefs([marker]);
    const expansion = content.getExpansion(marker);
    if (expansion.kind === "zoom") moveCamera(expansion.camera);
    else void openRefs(expansion.refs);
  });

  return (
    <View className="flex-1 bg-mapLand">
      <View className="absolute inset-0" onTouchStart={stopFollowing}>
        <MapCanvas
          ref={mapRef}
          isInteractive
          background={background}
          initialCamera={camera}
          size={size}
          markers={content.markers}
          outlines={content.outlines}
          userPosition={position}
          bottomInset={controlsBottom + CONTROL_ROW_HEIGHT}
          onCameraChange={onCameraChange}
          onMarkerPress={onMarkerPress}
        />
      </View>
      <FilterHandle onOpen={openFilter} />

      <View pointerEvents="box-none" className="absolute inset-x-0" style={{ top: insets.top + 8 }}>
        <MapTopBar
          onOpenSearch={() => navigation.navigate("Search")}
          onOpenSettings={() => navigation.navigate("Settings")}
          onOpenFilter={openFilter}
        />
        <QuickFilterChips selectedFilter={quickFilter} onToggle={toggleQuickFilter} />
        <View pointerEvents="box-none" className="gap-1.5 px-4">
          <ConnectionNotice background={background} />
          <MissingCountriesNotice
            countryCodes={content.failedCountryCodes}
            onRetry={content.retry}
          />
          <DatasetNotice />
          {getEnabledTypes(filters).length === 0 && (
            <Notice
              icon={EyeOff}
              message={t("map.allTypesHidden")}
              action={{ label: t("common.change"), onPress: openFilter }}
            />
          )}
        </View>
      </View>

      <View
        pointerEvents="box-none"
        className="absolute inset-x-4 items-end gap-3"
        style={{ bottom: controlsBottom }}
      >
        <LocateControl onLocate={followPosition} />
        <View pointerEvents="box-none" className="flex-row items-end gap-2 self-stretch">
          <View pointerEvents="box-none" className="flex-1 items-start">
            <RulesChip
              camera={debouncedCamera}
              onOpenRules={(regionId) => navigation.navigate("RegionRules", { regionId })}
              onOpenPlace={openPlace}
            />
          </View>
          <Button
            variant="emergency"
            maxFontScale={1.3}
            icon={Siren}
            label={t("tabs.Emergency")}
            style={SHADOWS.floating}
            onPress={() => navigation.navigate("Emergency")}
          />
        </View>
      </View>

      {isFilterOpen && (
        <FilterSheet
          bounds={getCameraBounds(debouncedCamera, size)}
          filters={filters}
          onChange={updateFilters}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
      {listedPlaces && (
        <ClusterListSheet
          places={listedPlaces}
          onOpenPlace={openPlace}
          onClose={() => setListedPlaces(null)}
        />
      )}
    </View>
  );
}
