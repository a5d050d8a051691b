import { openSettings, openURL } from "expo-linking";
import type { LinkService } from "@/context/DependenciesContext";

export const linkService: LinkService = {
  // `canOpenURL` is false for every scheme that the app does not declare; `openURL` rejects by itself.
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: () => openSettings(),
};
