import type { LucideIcon } from "lucide-react-native";
import type { ComponentProps, ReactElement } from "react";
import { IconTile } from "@/components/core/IconTile";
import { ListRow } from "@/components/core/ListRow";
import type { FactText } from "@/services/rules/factText";
import { UnconfirmedBadge } from "./UnconfirmedBadge";

interface FactRowProps extends Omit<ComponentProps<typeof ListRow>, "subtitle" | "leading"> {
  icon: LucideIcon;
  fact: FactText;
}

/** One legal fact. A value without a source gets a badge, and an unknown one a grey tile. */
export function FactRow({ icon, fact, children, ...rowProps }: FactRowProps): ReactElement {
  return (
    <ListRow
      subtitle={fact.text}
      leading={<IconTile icon={icon} tone={fact.certainty === "unknown" ? "neutral" : "accent"} />}
      {...rowProps}
    >
      {children}
      {fact.certainty === "unconfirmed" && <UnconfirmedBadge />}
    </ListRow>
  );
}
