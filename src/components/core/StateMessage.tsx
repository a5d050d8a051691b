import type { LucideIcon } from "lucide-react-native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import type { Tone } from "./tones";

interface StateMessageProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty or error state, on its own or inside a `Card`. */
export function StateMessage({
  icon,
  title,
  message,
  tone,
  children,
}: StateMessageProps): ReactElement {
  return (
    <View className="items-center gap-2 p-5">
      <IconTile icon={icon} tone={tone} shape="disc" />
      <AppText preset="lead" className="mt-1 text-center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" className="text-center">
          {message}
        </AppText>
      ) : null}
      {children ? <View className="mt-2 gap-2.5 self-stretch">{children}</View> : null}
    </View>
  );
}

interface LoadErrorProps {
  title: string;
  onRetry: () => unknown;
}

export function LoadError({ title, onRetry }: LoadErrorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage icon={TriangleAlert} tone="warning" title={title}>
      <Button label={t("common.retry")} onPress={() => onRetry()} />
    </StateMessage>
  );
}
