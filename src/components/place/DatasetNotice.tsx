import DatabaseZap from "lucide-react-native/icons/database-zap";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/core/Badge";
import { Notice } from "@/components/core/Notice";
import { useManifest } from "@/hooks/useDataFiles";

/** Says when the build's places are unreadable, absent or samples; else renders nothing. */
export function DatasetNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { data: manifest, isError, refetch } = useManifest();
  if (isError) {
    return (
      <Notice
        icon={TriangleAlert}
        message={t("common.placesFailed")}
        action={{ label: t("common.retry"), onPress: refetch }}
      />
    );
  }
  if (manifest?.placeCount === 0)
    return <Notice icon={DatabaseZap} message={t("common.noPlaceData")} />;
  if (manifest?.isSample)
    return <Badge tone="warning" icon={FlaskConical} label={t("common.samplePlaces")} />;
  return null;
}
