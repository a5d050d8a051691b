import Share from "lucide-react-native/icons/share-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Button } from "@/components/core/Button";
import { Card } from "@/components/core/Card";
import { useDependencies } from "@/context/DependenciesContext";
import { useShowToast } from "@/context/ToastContext";
import { useDistanceOrigin } from "@/hooks/useOrigin";
import type { Favourite } from "@/services/favourites/favouritesStore";
import { createGpx, GPX_FILE_FORMAT } from "@/services/favourites/gpx";

/** The number of favourites, the origin of their distances, and the GPX export. */
export function SavedSummary({ favourites }: { favourites: readonly Favourite[] }): ReactElement {
  const { t } = useTranslation();
  const { shareService } = useDependencies();
  const showToast = useShowToast();
  const origin = useDistanceOrigin();

  function exportFavourites(): void {
    shareService
      .shareFile({ ...GPX_FILE_FORMAT, text: createGpx(favourites, t) })
      .catch(() => showToast({ message: t("common.shareFailed") }));
  }

  return (
    <Card className="flex-row flex-wrap items-center gap-x-3 gap-y-2 px-4 py-3">
      <View className="grow basis-32 gap-0.5">
        <AppText preset="bodyStrong">{t("saved.count", { count: favourites.length })}</AppText>
        <AppText preset="caption" color="textMuted">
          {t(`location.distancesFrom.${origin.kind}`)}
        </AppText>
      </View>
      <Button
        isCompact
        variant="secondary"
        icon={Share}
        label={t("saved.export.button")}
        aria-label={t("saved.export.label")}
        onPress={exportFavourites}
      />
    </Card>
  );
}
