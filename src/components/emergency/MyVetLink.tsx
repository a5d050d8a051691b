import Star from "lucide-react-native/icons/star";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/core/Card";
import { NavigationRow } from "@/components/core/NavigationRow";
import { Notice } from "@/components/core/Notice";
import { useMyVet } from "@/hooks/useMyVet";

/** Opens the form, once the stored vet has been read. */
export function MyVetLink({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { myVet, status, retryRead } = useMyVet();
  if (status === "loading") return null;
  return (
    <>
      {status === "readFailed" && !myVet && (
        <Notice
          icon={TriangleAlert}
          message={t("emergency.myVet.readFailed")}
          action={{ label: t("common.retry"), onPress: retryRead }}
        />
      )}
      <RowGroup>
        <NavigationRow
          icon={Star}
          tone="emergency"
          title={t(myVet ? "emergency.myVet.edit" : "emergency.myVet.add")}
          subtitle={myVet?.name ?? t("emergency.myVet.purpose")}
          onPress={onPress}
        />
      </RowGroup>
    </>
  );
}
