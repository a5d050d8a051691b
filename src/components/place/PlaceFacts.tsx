import Clock from "lucide-react-native/icons/clock";
import Globe from "lucide-react-native/icons/globe";
import Info from "lucide-react-native/icons/info";
import MapPin from "lucide-react-native/icons/map-pin";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/core/AppText";
import { RowGroup } from "@/components/core/Card";
import { IconTile } from "@/components/core/IconTile";
import { LinkRow } from "@/components/core/LinkRow";
import { ListRow } from "@/components/core/ListRow";
import { isWebUrl } from "@/services/places/placeLinks";
import type { Place } from "@/types/place";
import { formatPhoneNumber } from "@/utils/formatPhoneNumber";
import { CallButton } from "./CallButton";

/** Phones, hours, address, website and source notes; renders nothing when the place has none. */
export function PlaceFacts({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation();
  const { phone, extraPhones, openingHours, notes, attributes } = place;
  const { address, website } = attributes;

  const rows = [
    ...(phone ? [phone, ...extraPhones] : []).map((phoneNumber) => (
      <ListRow
        key={phoneNumber}
        title={t("place.phone")}
        subtitle={formatPhoneNumber(phoneNumber)}
        leading={<IconTile icon={Phone} />}
        trailing={<CallButton name={formatPhoneNumber(phoneNumber)} phoneNumber={phoneNumber} />}
      />
    )),
    openingHours && (
      <ListRow key="hours" title={t("hours.title")} leading={<IconTile icon={Clock} />}>
        <AppText preset="caption" color="textSecondary">
          {openingHours.replace(/;\s*/g, "\n").replace(/,\s*/g, ", ")}
        </AppText>
        <AppText preset="caption" color="textMuted">
          {t("hours.holidays")}
        </AppText>
      </ListRow>
    ),
    address && (
      <ListRow
        key="address"
        title={t("place.address")}
        subtitle={address}
        leading={<IconTile icon={MapPin} />}
      />
    ),
    website && isWebUrl(website) && (
      <LinkRow key="website" icon={Globe} title={t("place.website")} url={website} />
    ),
    notes && (
      <ListRow
        key="notes"
        title={t("place.notes")}
        subtitle={notes}
        leading={<IconTile icon={Info} />}
      />
    ),
  ].filter(Boolean);

  return rows.length > 0 ? <RowGroup>{rows}</RowGroup> : null;
}
