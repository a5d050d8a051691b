import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";
import type { Tone } from "./tones";

interface NavigationRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** A row that opens another screen or a sheet. */
export function NavigationRow({
  icon,
  tone,
  title,
  subtitle,
  onPress,
}: NavigationRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={<Icon icon={ChevronRight} color="textMuted" size={18} />}
      onPress={() => onPress()}
    />
  );
}
