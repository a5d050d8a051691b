import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapIcon from "lucide-react-native/icons/map";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/core/Card";
import { InfoRow } from "./InfoRow";

const NOTICES = [
  { key: "collection", icon: ShieldCheck, tone: "success" },
  { key: "position", icon: LocateFixed, tone: "success" },
  { key: "tiles", icon: MapIcon, tone: "neutral" },
] as const;

export function PrivacyNotices(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {NOTICES.map(({ key, icon, tone }) => (
        <InfoRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`settings.about.${key}Title`)}
          text={t(`settings.about.${key}`)}
        />
      ))}
    </RowGroup>
  );
}
