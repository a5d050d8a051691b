import { useTranslation } from "react-i18next";
import { useDependencies } from "@/context/DependenciesContext";
import { useShowToast } from "@/context/ToastContext";

/** The returned function opens a URL, and shows a toast when the system refuses it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { linkService } = useDependencies();
  const showToast = useShowToast();
  return (url) => {
    linkService.openUrl(url).catch(() => showToast({ message: t("common.linkFailed") }));
  };
}
