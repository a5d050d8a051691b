import type { ReactElement, ReactNode } from "react";
import { Pressable, useWindowDimensions, View, type PressableProps } from "react-native";
import { AppText } from "./AppText";

const ROW_CLASSES =
  "min-h-16 flex-row flex-wrap content-center items-center justify-end gap-x-3 gap-y-1 bg-surface px-4 py-2.5";

/** Below this text width, `trailing` wraps to a line of its own instead of breaking words. */
const MIN_TEXT_WIDTH = 112;
const MAX_TEXT_WIDTH_SCALE = 1.5;

interface ListRowProps extends Omit<PressableProps, "children"> {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Further lines beneath the subtitle. */
  children?: ReactNode;
}

/** A button when it has `onPress`; its text is then its accessible name. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  ...props
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const minWidth = MIN_TEXT_WIDTH * Math.min(fontScale, MAX_TEXT_WIDTH_SCALE);
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5" style={{ minWidth }}>
        <AppText preset="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText preset="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );
  if (!props.onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable role="button" className={`${ROW_CLASSES} active:bg-inputFill`} {...props}>
      {content}
    </Pressable>
  );
}
