import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { RowGroupItem } from "@/components/core/Card";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useStableCallback } from "@/hooks/useStableCallback";
import type { Favourite } from "@/services/favourites/favouritesStore";
import { FavouriteRow } from "./FavouriteRow";

interface FavouriteListProps {
  favourites: readonly Favourite[];
  header: ReactElement;
  onOpen: (favourite: Favourite) => void;
  onDelete: (favourite: Favourite) => void;
}

export function FavouriteList({
  favourites,
  header,
  onOpen,
  onDelete,
}: FavouriteListProps): ReactElement {
  const bottomInset = useBottomInset();
  const openFavourite = useStableCallback(onOpen);
  const deleteFavourite = useStableCallback(onDelete);
  return (
    <FlashList
      data={favourites}
      keyExtractor={(favourite) => favourite.placeId}
      // Otherwise a new or restored first row is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottomInset + 16 }}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <View className="px-4">
          <RowGroupItem isFirst={index === 0} isLast={index === favourites.length - 1}>
            <FavouriteRow favourite={item} onOpen={openFavourite} onDelete={deleteFavourite} />
          </RowGroupItem>
        </View>
      )}
    />
  );
}
