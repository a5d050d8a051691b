import Building from "lucide-react-native/icons/building-2";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/core/Button";
import { Card } from "@/components/core/Card";
import { StateMessage } from "@/components/core/StateMessage";
import { useLocationRemedy } from "@/hooks/useLocationRemedy";

interface OriginRequestProps {
  title: string;
  onChooseTown: () => void;
}

/** Asks for a town when there is no position, and says how to get a position. */
export function OriginRequest({ title, onChooseTown }: OriginRequestProps): ReactElement {
  const { t } = useTranslation();
  const remedy = useLocationRemedy();
  return (
    <Card>
      <StateMessage icon={MapPin} title={title} message={remedy?.message ?? t("location.locating")}>
        <Button icon={Building} label={t("location.chooseTown")} onPress={onChooseTown} />
        {remedy && <Button variant="secondary" {...remedy.action} />}
      </StateMessage>
    </Card>
  );
}
