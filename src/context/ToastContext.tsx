import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { AccessibilityInfo } from "react-native";
import { useRequiredContext } from "./useRequiredContext";

const TOAST_DURATION_MS = 6000;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: Toast | null) => void;

const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** The returned function replaces the current toast; null hides it. */
export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, "ToastContext");
}

export function useCurrentToast(): Toast | null {
  return useContext(CurrentToastContext);
}
