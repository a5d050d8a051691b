import { useSettings } from "@/context/SettingsContext";
import { getFirstAidContent } from "@/services/firstAid/firstAidContent";
import type { FirstAidContent } from "@/services/firstAid/firstAidSchema";

export function useFirstAidContent(): FirstAidContent {
  return getFirstAidContent(useSettings().language);
}
