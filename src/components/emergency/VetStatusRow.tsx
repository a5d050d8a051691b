import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import PhoneOff from "lucide-react-native/icons/phone-off";
import Search from "lucide-react-native/icons/search";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/core/Button";
import { ButtonRow } from "@/components/core/ButtonRow";
import { IconTile } from "@/components/core/IconTile";
import { ListRow } from "@/components/core/ListRow";
import type { EmergencyVetsState } from "@/hooks/useEmergencyVets";
import { useLocationRemedy } from "@/hooks/useLocationRemedy";

/** A short form of `OriginRequest`, which leaves room for the steps on a small phone. */
function OriginPrompt({ onChooseTown }: { onChooseTown: () => void }): ReactElement {
  const { t } = useTranslation();
  const remedy = useLocationRemedy();
  return (
    <View>
      <ListRow
        title={t("emergency.vets.needsOrigin")}
        subtitle={remedy?.message ?? t("location.locating")}
        leading={<IconTile icon={MapPin} tone="emergency" />}
      />
      <View className="px-3.5 pb-3.5">
        <ButtonRow>
          <Button
            isCompact
            variant="emergency"
            className="grow"
            label={t("location.chooseTown")}
            onPress={onChooseTown}
          />
          {remedy && <Button isCompact variant="neutral" className="grow" {...remedy.action} />}
        </ButtonRow>
      </View>
    </View>
  );
}

interface VetStatusRowProps {
  vets: EmergencyVetsState;
  onChooseTown: () => void;
}

/** Says why no nearby vet is pinned. */
export function VetStatusRow({ vets, onChooseTown }: VetStatusRowProps): ReactElement {
  const { t } = useTranslation();
  switch (vets.status) {
    case "noOrigin":
      return <OriginPrompt onChooseTown={onChooseTown} />;
    case "loading":
      return (
        <ListRow
          title={t("emergency.vets.loading")}
          leading={<IconTile icon={Search} tone="neutral" />}
        />
      );
    case "failed":
      return (
        <ListRow
          title={t("emergency.vets.failed")}
          leading={<IconTile icon={TriangleAlert} tone="warning" />}
          trailing={
            <Button
              isCompact
              variant="emergency"
              className="max-w-[45%]"
              label={t("common.retry")}
              onPress={vets.retry}
            />
          }
        />
      );
    case "ready": {
      const hasVets = vets.listedVets.length > 0;
      return (
        <ListRow
          title={t(hasVets ? "emergency.vets.noneWithPhone" : "emergency.vets.noneInRange")}
          leading={<IconTile icon={hasVets ? PhoneOff : MapPinOff} tone="warning" />}
        />
      );
    }
  }
}
