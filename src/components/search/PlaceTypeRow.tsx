import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/core/Icon";
import { ListRow } from "@/components/core/ListRow";
import { PlaceTypeTile } from "@/components/place/PlaceTypeTile";
import type { PlaceType } from "@/types/place";

interface PlaceTypeRowProps {
  type: PlaceType;
  /** Receives the type's full name, as the new search text. */
  onPress: (typeName: string) => void;
}

export function PlaceTypeRow({ type, onPress }: PlaceTypeRowProps): ReactElement {
  const { t } = useTranslation();
  const typeName = t(`placeTypes.${type}.plural`);
  return (
    <ListRow
      title={typeName}
      subtitle={t("search.showNearest")}
      leading={<PlaceTypeTile type={type} />}
      trailing={<Icon icon={ChevronRight} color="textMuted" size={18} />}
      onPress={() => onPress(typeName)}
    />
  );
}
