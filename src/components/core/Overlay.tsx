import type { ReactElement, ReactNode } from "react";
import { Modal, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ToastHost } from "./ToastHost";

interface OverlayProps {
  /** Called by Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** A transparent layer over the whole window that confines screen-reader focus. */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        {/* Takes the initial keyboard focus, which would otherwise scroll to a sheet that is still off screen. */}
        <View tabIndex={-1} className="flex-1 outline-none">
          {children}
        </View>
        {/* A modal covers the app's own `ToastHost`. */}
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}
