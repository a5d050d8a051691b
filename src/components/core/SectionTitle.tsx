import type { ReactElement } from "react";
import { AppText } from "./AppText";

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" preset="overline" color="textMuted" className="px-1 pt-2">
      {title}
    </AppText>
  );
}
