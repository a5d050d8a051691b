import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/core/Notice";
import type { MapBackgroundState } from "@/hooks/useMapBackgroundState";

export function ConnectionNotice({
  background,
}: {
  background: MapBackgroundState;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!background.needsConnection) return null;
  const switchAction = { label: t("map.useOfflineMap"), onPress: background.selectOfflineMap };
  return (
    <Notice
      icon={WifiOff}
      message={t("map.needsConnection")}
      action={background.source === "provider" ? switchAction : undefined}
    />
  );
}
