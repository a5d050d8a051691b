import Building from "lucide-react-native/icons/building-2";
import Flag from "lucide-react-native/icons/flag";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/core/AppText";
import { RowGroup } from "@/components/core/Card";
import { IconTile } from "@/components/core/IconTile";
import { ListRow } from "@/components/core/ListRow";
import { useFormatters } from "@/context/SettingsContext";
import type { Manifest } from "@/types/manifest";

export function DatasetCounts({ manifest }: { manifest: Manifest }): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const rows = [
    { key: "placeCount", icon: MapPin, count: manifest.placeCount },
    { key: "townCount", icon: Building, count: manifest.townCount },
    { key: "countryCount", icon: Flag, count: manifest.countries.length },
  ] as const;
  return (
    <RowGroup>
      {rows.map(({ key, icon, count }) => (
        <ListRow
          key={key}
          title={t(`settings.about.${key}`)}
          leading={<IconTile icon={icon} />}
          trailing={<AppText preset="heading">{formatInteger(count)}</AppText>}
        />
      ))}
    </RowGroup>
  );
}
