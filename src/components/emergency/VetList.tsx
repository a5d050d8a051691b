import ChevronDown from "lucide-react-native/icons/chevron-down";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/core/AppText";
import { Button } from "@/components/core/Button";
import { RowGroup } from "@/components/core/Card";
import { Notice } from "@/components/core/Notice";
import { useFormatters } from "@/context/SettingsContext";
import type { EmergencyVets } from "@/services/emergency/findEmergencyVets";
import { VET_RADIUS_M } from "@/services/emergency/findNearestVets";
import type { Place } from "@/types/place";
import { VetRow } from "./VetRow";

/** All 20 rows at once would put the guides several screens further down. */
const COLLAPSED_ROW_COUNT = 5;

interface VetListProps {
  vets: EmergencyVets;
  onOpenPlace: (place: Place) => void;
}

/** The vets in range, else the nearest beyond it. */
export function VetList({ vets, onOpenPlace }: VetListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasVetsInRange = vets.listedVets.length > 0;
  const allVets = hasVetsInRange ? vets.listedVets : vets.distantVets;
  const shownVets = isExpanded ? allVets : allVets.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = allVets.length - shownVets.length;

  return (
    <>
      {!hasVetsInRange && <Notice icon={MapPinOff} message={t("emergency.vets.noneInRange")} />}
      {allVets.length > 0 && (
        <>
          <AppText preset="caption" color="textSecondary" className="px-1">
            {hasVetsInRange
              ? t("emergency.vets.order")
              : t("emergency.vets.distant", { distance: formatDistance(VET_RADIUS_M) })}
          </AppText>
          <RowGroup>
            {shownVets.map((vet) => (
              <VetRow key={vet.place.id} {...vet} onOpenPlace={onOpenPlace} />
            ))}
            {hiddenCount > 0 && (
              <Button
                variant="text"
                icon={ChevronDown}
                label={t("emergency.vets.showMore", { count: hiddenCount })}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </RowGroup>
          <AppText preset="caption" color="textMuted" className="px-1">
            {t("hours.holidays")}
          </AppText>
        </>
      )}
    </>
  );
}
