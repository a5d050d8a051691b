import { useIsFocused } from "@react-navigation/native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { memo, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { TabScreenProps } from "@/app/navigation/routes";
import { Card } from "@/components/core/Card";
import { GradientHeader } from "@/components/core/GradientHeader";
import { HeaderFrame } from "@/components/core/HeaderFrame";
import { HeaderScreen } from "@/components/core/HeaderScreen";
import { Notice } from "@/components/core/Notice";
import { SkeletonRows } from "@/components/core/SkeletonRows";
import { LoadError } from "@/components/core/StateMessage";
import { FavouriteList } from "@/components/saved/FavouriteList";
import { MissingPlaceDialog, type MissingPlace } from "@/components/saved/MissingPlaceDialog";
import { SavedEmptyState } from "@/components/saved/SavedEmptyState";
import { SavedSummary } from "@/components/saved/SavedSummary";
import { useStore } from "@/context/StorageContext";
import { useFetchFavouriteLookup } from "@/hooks/useFavouriteLookup";
import { useFavouriteRemoval } from "@/hooks/useFavouriteRemoval";
import {
  FAVOURITES_STORE,
  sortFavourites,
  type Favourite,
  type Favourites,
  type FavouritesStore,
} from "@/services/favourites/favouritesStore";
import type { StoreSnapshot } from "@/services/storage/persistentStore";

interface SavedContentProps extends StoreSnapshot<Favourites> {
  store: FavouritesStore;
  navigation: TabScreenProps<"Saved">["navigation"];
  isFocused: boolean;
}

function SavedContent({ value, status, store, navigation }: SavedContentProps): ReactElement {
  const { t } = useTranslation();
  const favourites = useMemo(() => sortFavourites(value), [value]);
  const fetchLookup = useFetchFavouriteLookup();
  const removeWithUndo = useFavouriteRemoval(store);
  const [missingPlace, setMissingPlace] = useState<MissingPlace | null>(null);

  const headerProps = {
    title: t("saved.title"),
    subtitle: t("saved.subtitle"),
    onOpenSettings: () => navigation.navigate("Settings"),
  };

  async function openFavourite(favourite: Favourite): Promise<void> {
    const lookup = await fetchLookup(favourite);
    if (!navigation.isFocused()) return;
    setMissingPlace(lookup.status === "found" ? null : { favourite, status: lookup.status });
    if (lookup.status === "found") navigation.navigate("PlaceDetail", { place: lookup.place });
  }

  if (status === "loading" || favourites.length === 0) {
    return (
      <HeaderScreen {...headerProps} isOverlapped={status !== "ready"}>
        {status === "loading" && <SkeletonRows />}
        {status === "ready" && <SavedEmptyState onExploreMap={() => navigation.navigate("Map")} />}
        {status === "readFailed" && (
          <Card>
            <LoadError title={t("saved.readFailed")} onRetry={store.synchronize} />
          </Card>
        )}
      </HeaderScreen>
    );
  }

  const header = (
    <>
      <GradientHeader {...headerProps} />
      <View className="gap-3 px-4 pb-3">
        {status === "readFailed" && (
          <Notice
            icon={TriangleAlert}
            message={t("saved.readIncomplete")}
            action={{ label: t("common.retry"), onPress: store.synchronize }}
          />
        )}
        <SavedSummary favourites={favourites} />
      </View>
    </>
  );

  return (
    <HeaderFrame>
      <FavouriteList
        favourites={favourites}
        header={header}
        onOpen={openFavourite}
        onDelete={removeWithUndo}
      />
      {missingPlace && (
        <MissingPlaceDialog
          {...missingPlace}
          onRetry={openFavourite}
          onDelete={removeWithUndo}
          onClose={() => setMissingPlace(null)}
        />
      )}
    </HeaderFrame>
  );
}

/** Each keystroke in a note updates the store; the covered list skips those updates. */
const FocusedSavedContent = memo(SavedContent, (_previous, next) => !next.isFocused);

export function SavedScreen({ navigation }: TabScreenProps<"Saved">): ReactElement {
  const storeState = useStore(FAVOURITES_STORE);
  const isFocused = useIsFocused();
  return <FocusedSavedContent {...storeState} navigation={navigation} isFocused={isFocused} />;
}
