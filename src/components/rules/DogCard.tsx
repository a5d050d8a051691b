import PawPrint from "lucide-react-native/icons/paw-print";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { RowGroup } from "@/components/core/Card";
import { NavigationRow } from "@/components/core/NavigationRow";
import { Notice } from "@/components/core/Notice";
import { SkeletonRows } from "@/components/core/SkeletonRows";
import type { RegionId } from "@/constants/regions";
import { useDogBreed } from "@/hooks/useDogBreed";
import { assessBreed } from "@/services/rules/breedStatus";
import { BreedStatusDetails } from "./BreedStatusDetails";
import { ChangeRow } from "./ChangeRow";

interface DogCardProps {
  /** Adds the breed's status in this region. */
  regionId?: RegionId;
  onChooseBreed: () => void;
}

/** The owner's breed, or the invitation to set one. */
export function DogCard({ regionId, onChooseBreed }: DogCardProps): ReactElement {
  const { t } = useTranslation();
  const { dog, isLoading, hasReadFailed, retryRead } = useDogBreed();
  if (isLoading) return <SkeletonRows rowCount={1} />;
  if (!dog && hasReadFailed) {
    return (
      <Notice
        icon={TriangleAlert}
        message={t("rules.dog.readFailed")}
        action={{ label: t("common.retry"), onPress: retryRead }}
      />
    );
  }
  if (!dog) {
    return (
      <RowGroup>
        <NavigationRow
          icon={PawPrint}
          title={t("rules.dog.set")}
          subtitle={t("rules.dog.setHint")}
          onPress={onChooseBreed}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <ChangeRow
        icon={PawPrint}
        title={dog.name}
        subtitle={t("rules.dog.title")}
        changeLabel={t("rules.dog.change")}
        onChange={onChooseBreed}
      />
      <View className="gap-1.5 px-4 py-3">
        {regionId && <BreedStatusDetails assessment={assessBreed(dog.breed, regionId)} />}
        <AppText preset="caption" color="textMuted">
          {t("rules.breeds.crosses")}
        </AppText>
      </View>
    </RowGroup>
  );
}
