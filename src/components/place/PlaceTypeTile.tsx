import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/core/Icon";
import { PLACE_TYPE_FILLS } from "@/constants/theme";
import type { PlaceType } from "@/types/place";
import { PLACE_TYPE_ICONS } from "./placeTypeIcons";

interface PlaceTypeTileProps {
  type: PlaceType;
  isDimmed?: boolean;
}

export function PlaceTypeTile({ type, isDimmed = false }: PlaceTypeTileProps): ReactElement {
  return (
    <View
      className={clsx(
        "h-10 w-10 items-center justify-center rounded-tile",
        isDimmed && "opacity-40",
      )}
      style={{ backgroundColor: PLACE_TYPE_FILLS[type] }}
    >
      <Icon icon={PLACE_TYPE_ICONS[type]} color="onFill" />
    </View>
  );
}
