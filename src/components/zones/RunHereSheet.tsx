import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Button } from "@/components/core/Button";
import { Card, RowGroup } from "@/components/core/Card";
import { NoGuaranteeFooter } from "@/components/core/NoGuaranteeFooter";
import { Notice } from "@/components/core/Notice";
import { SectionTitle } from "@/components/core/SectionTitle";
import { Sheet } from "@/components/core/Sheet";
import { StateMessage } from "@/components/core/StateMessage";
import { DatasetNotice } from "@/components/place/DatasetNotice";
import { RegionRulesRow } from "@/components/place/RegionRulesRow";
import { LeashSummary } from "@/components/rules/LeashSummary";
import type { RegionId } from "@/constants/regions";
import { useLocation } from "@/context/LocationContext";
import { useFormatters, useSettings } from "@/context/SettingsContext";
import { useRegionIndex } from "@/hooks/useDataFiles";
import { useLocationRemedy } from "@/hooks/useLocationRemedy";
import type { Position } from "@/services/location/locationService";
import { getRegion } from "@/services/regions/regionNames";
import type { Place } from "@/types/place";
import { RunHereAnswer } from "./RunHereAnswer";

interface RunHereSheetProps {
  regionInView: RegionId | null;
  onOpenRules: (regionId: RegionId) => void;
  onOpenPlace: (place: Place) => void;
  onClose: () => void;
}

function PositionRequest(): ReactElement {
  const { t } = useTranslation();
  const remedy = useLocationRemedy();
  return (
    <Card>
      <StateMessage
        icon={MapPin}
        title={t("zones.needsPosition")}
        message={remedy?.message ?? t("location.locating")}
      >
        {remedy && <Button {...remedy.action} />}
      </StateMessage>
    </Card>
  );
}

function AccuracyRow({ position }: { position: Position }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { refreshPrecisePosition } = useLocation();
  return (
    <View className="-my-2 flex-row items-center gap-2 pl-1">
      <AppText preset="caption" color="textMuted" className="flex-1">
        {position.accuracyM !== null &&
          t("zones.accuracy", { distance: formatDistance(Math.max(10, position.accuracyM)) })}
      </AppText>
      <Button
        isCompact
        variant="text"
        label={t("zones.refresh")}
        onPress={refreshPrecisePosition}
      />
    </View>
  );
}

export function RunHereSheet({
  regionInView,
  onOpenRules,
  onOpenPlace,
  onClose,
}: RunHereSheetProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { status, position: lastPosition } = useLocation();
  const { data: regionIndex, isError, refetch } = useRegionIndex();
  // Unless `status` is `ready`, `lastPosition` may be stale.
  const position = status === "ready" ? lastPosition : null;
  const regionId = position && regionIndex?.locateCoordinates(position)?.regionId;

  const regionRule = regionId ? (
    <>
      <SectionTitle
        title={t("zones.regionRule", { region: getRegion(regionId).names[language] })}
      />
      <LeashSummary regionId={regionId} />
      <RowGroup>
        <RegionRulesRow regionId={regionId} onPress={onOpenRules} />
      </RowGroup>
    </>
  ) : (
    <>
      {regionIndex && <Notice tone="neutral" icon={MapPinOff} message={t("zones.noRegion")} />}
      {isError && (
        <Notice
          icon={TriangleAlert}
          message={t("rules.region.failed")}
          action={{ label: t("common.retry"), onPress: refetch }}
        />
      )}
    </>
  );

  return (
    <Sheet title={t("zones.title")} onClose={onClose}>
      {regionInView && regionInView !== regionId && (
        <RowGroup>
          <RegionRulesRow regionId={regionInView} onPress={onOpenRules} />
        </RowGroup>
      )}
      {position ? (
        <>
          <AccuracyRow position={position} />
          <DatasetNotice />
          <RunHereAnswer position={position} regionRule={regionRule} onOpenPlace={onOpenPlace} />
        </>
      ) : (
        <PositionRequest />
      )}
      <NoGuaranteeFooter />
    </Sheet>
  );
}
