import { useTranslation } from "react-i18next";
import { useDependencies } from "@/context/DependenciesContext";
import { useLocation } from "@/context/LocationContext";
import { useShowToast } from "@/context/ToastContext";

export interface LocationRemedy {
  /** Why there is no position. */
  message: string;
  action: { label: string; onPress: () => void };
}

/** The next step towards a position; null when `status` is `checking`, `locating` or `ready`. */
export function useLocationRemedy(): LocationRemedy | null {
  const { t } = useTranslation();
  const { linkService } = useDependencies();
  const { status, requestPosition, refreshPosition } = useLocation();
  const showToast = useShowToast();

  const openSettings = {
    label: t("location.openSettings"),
    onPress: () => {
      linkService.openSystemSettings().catch(() => showToast({ message: t("common.linkFailed") }));
    },
  };

  switch (status) {
    case "notAsked":
      return {
        message: t("location.reason"),
        action: { label: t("location.use"), onPress: () => void requestPosition() },
      };
    case "denied":
      return { message: t("location.denied"), action: openSettings };
    case "switchedOff":
      return { message: t("location.switchedOff"), action: openSettings };
    case "timedOut":
      return {
        message: t("location.timedOut"),
        action: { label: t("common.retry"), onPress: () => void refreshPosition() },
      };
    default:
      return null;
  }
}
