import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/core/Button";
import { IconTile } from "@/components/core/IconTile";
import { ListRow } from "@/components/core/ListRow";
import { useLocation } from "@/context/LocationContext";
import { useLocationRemedy } from "@/hooks/useLocationRemedy";

export function LocationStatusRow(): ReactElement {
  const { t } = useTranslation();
  const { position } = useLocation();
  const remedy = useLocationRemedy();

  if (!remedy) {
    return (
      <ListRow
        title={t(position ? "settings.location.available" : "location.locating")}
        subtitle={t("settings.location.usage")}
        leading={<IconTile icon={LocateFixed} tone={position ? "success" : "neutral"} />}
      />
    );
  }
  return (
    <>
      <ListRow
        title={t("settings.location.unavailable")}
        subtitle={remedy.message}
        leading={<IconTile icon={LocateOff} tone="warning" />}
      />
      <View className="px-4 pb-4">
        <Button isCompact variant="secondary" {...remedy.action} />
      </View>
    </>
  );
}
