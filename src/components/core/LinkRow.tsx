import type { LucideIcon } from "lucide-react-native";
import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactElement } from "react";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { isWebUrl } from "@/services/places/placeLinks";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  /** Defaults to the URL's host. */
  subtitle?: string;
  /** Anything but an http(s) URL gives a row without a link. */
  url: string | null;
}

/** A row that opens a web page. */
export function LinkRow({ icon, title, subtitle, url }: LinkRowProps): ReactElement {
  const openUrl = useOpenUrl();
  const leading = <IconTile icon={icon} />;
  if (!url || !isWebUrl(url))
    return <ListRow title={title} subtitle={subtitle} leading={leading} />;
  return (
    <ListRow
      role="link"
      title={title}
      subtitle={subtitle ?? new URL(url).hostname}
      leading={leading}
      trailing={<Icon icon={ExternalLink} color="textMuted" size={18} />}
      onPress={() => openUrl(url)}
    />
  );
}
