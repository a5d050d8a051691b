import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/core/AppText";
import { RowGroup } from "@/components/core/Card";
import { IconTile } from "@/components/core/IconTile";
import { ListRow } from "@/components/core/ListRow";
import { useLocation } from "@/context/LocationContext";
import { useLocationRemedy } from "@/hooks/useLocationRemedy";

/** Without a position, the row states the cause, and a press also starts the remedy. */
export function CurrentLocationRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { position, status } = useLocation();
  const remedy = useLocationRemedy();
  return (
    <RowGroup className="mt-1">
      <ListRow
        title={t("location.use")}
        subtitle={position ? null : (remedy?.message ?? t("location.locating"))}
        leading={<IconTile icon={LocateFixed} />}
        onPress={() => {
          onPress();
          remedy?.action.onPress();
        }}
      >
        {remedy && status !== "notAsked" && (
          <AppText preset="captionStrong" color="accentText">
            {remedy.action.label}
          </AppText>
        )}
      </ListRow>
    </RowGroup>
  );
}
