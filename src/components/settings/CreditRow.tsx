import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LinkRow } from "@/components/core/LinkRow";
import type { SourceCredit } from "@/types/manifest";

interface CreditRowProps {
  icon: LucideIcon;
  source: SourceCredit;
  /** Further lines beneath the credit and the licence. */
  details?: string[];
}

export function CreditRow({ icon, source, details = [] }: CreditRowProps): ReactElement {
  const { t } = useTranslation();
  const { title, credit, licence, url } = source;
  const lines = [credit, t("settings.about.licence", { licence }), ...details];
  return <LinkRow icon={icon} title={title} subtitle={lines.join("\n")} url={url} />;
}
