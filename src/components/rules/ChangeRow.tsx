import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/core/Button";
import { IconTile } from "@/components/core/IconTile";
import { ListRow } from "@/components/core/ListRow";

interface ChangeRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string | null;
  /** The accessible name of the Change button. */
  changeLabel: string;
  onChange: () => void;
}

/** A current choice, with a button to change it. */
export function ChangeRow({
  icon,
  title,
  subtitle,
  changeLabel,
  onChange,
}: ChangeRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} />}
      trailing={
        <Button
          variant="text"
          isCompact
          maxFontScale={1.3}
          className="-mr-2"
          label={t("common.change")}
          aria-label={changeLabel}
          onPress={() => onChange()}
        />
      }
    />
  );
}
