import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/core/AppText";

export function FirstAidDisclaimer(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText preset="caption" color="textMuted" className="px-4 py-1 text-center">
      {t("emergency.disclaimer")}
    </AppText>
  );
}
