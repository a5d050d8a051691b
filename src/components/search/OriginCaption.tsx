import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/core/AppText";
import type { DistanceOrigin } from "@/hooks/useOrigin";

export function OriginCaption({ origin }: { origin: DistanceOrigin }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText preset="caption" color="textMuted" className="px-1 pt-1">
      {t(`location.distancesFrom.${origin.kind}`)}
    </AppText>
  );
}
