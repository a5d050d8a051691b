import List from "lucide-react-native/icons/list";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/core/Button";
import { Card } from "@/components/core/Card";
import { StateMessage } from "@/components/core/StateMessage";
import type { DetectedRegion } from "@/hooks/useDetectedRegion";
import { useLocationRemedy } from "@/hooks/useLocationRemedy";

interface RegionRequestProps {
  detection: DetectedRegion;
  onChooseRegion: () => void;
}

/** Says why no region is detected, and offers the picker in every case. */
export function RegionRequest({ detection, onChooseRegion }: RegionRequestProps): ReactElement {
  const { t } = useTranslation();
  const remedy = useLocationRemedy();
  const messageProps = {
    locating: { icon: LocateFixed, title: t("location.locating") },
    loading: { icon: LocateFixed, title: t("common.loading") },
    noPosition: { icon: MapPin, title: t("rules.region.noPosition"), message: remedy?.message },
    failed: { icon: TriangleAlert, title: t("rules.region.failed") },
    located: {
      icon: MapPinOff,
      title: t("rules.region.outside"),
      message: t("rules.region.outsideHint"),
    },
  }[detection.status];
  return (
    <Card>
      <StateMessage {...messageProps}>
        <Button icon={List} label={t("rules.region.choose")} onPress={onChooseRegion} />
        {remedy && <Button variant="secondary" {...remedy.action} />}
        {detection.status === "failed" && (
          <Button variant="secondary" label={t("common.retry")} onPress={() => detection.retry()} />
        )}
      </StateMessage>
    </Card>
  );
}
