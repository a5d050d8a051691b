import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { Modal, ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";
import type { Tone } from "./tones";

interface DialogProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** Called by Android's Back. */
  onDismiss: () => void;
  /** The buttons, usually in a `ButtonRow`. */
  children: ReactNode;
}

/** A centred dialog that is open while it is mounted. */
export function Dialog({
  icon,
  tone,
  title,
  message,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={onDismiss}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="bg-scrim"
        contentContainerClassName="grow justify-center px-6 py-16"
      >
        <View className="w-full max-w-96 gap-5 self-center rounded-sheet bg-surface p-5 pt-7">
          <View className="items-center gap-1">
            <IconTile icon={icon} tone={tone} shape="disc" />
            <AppText role="heading" preset="heading" className="mt-2 text-center">
              {title}
            </AppText>
            <AppText color="textSecondary" className="text-center">
              {message}
            </AppText>
          </View>
          {children}
        </View>
      </ScrollView>
    </Modal>
  );
}
