import Bot from "lucide-react-native/icons/bot";
import Signpost from "lucide-react-native/icons/signpost";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/core/Card";
import { InfoRow } from "./InfoRow";

export function ContentNotices(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <InfoRow
        icon={Signpost}
        tone="warning"
        title={t("common.noGuarantee")}
        text={t("settings.about.noGuaranteeDetails")}
      />
      <InfoRow
        icon={Bot}
        tone="warning"
        title={t("settings.about.authorshipTitle")}
        text={t("settings.about.authorship")}
      />
    </RowGroup>
  );
}
