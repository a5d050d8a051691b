import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { IconTile } from "@/components/core/IconTile";
import { ListRow } from "@/components/core/ListRow";
import type { Tone } from "@/components/core/tones";

interface InfoRowProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  text: string;
}

export function InfoRow({ icon, tone, title, text }: InfoRowProps): ReactElement {
  return <ListRow title={title} subtitle={text} leading={<IconTile icon={icon} tone={tone} />} />;
}
