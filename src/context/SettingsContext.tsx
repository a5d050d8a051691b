import { createContext, useLayoutEffect, useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { applyLanguage } from "@/services/i18n/createI18n";
import { createFormatters, type Formatters } from "@/services/i18n/formatters";
import { resolveSettings, SETTINGS_STORE, type Settings } from "@/services/settings/settingsStore";
import type { PlaceFilters } from "@/types/place";
import { useDependencies } from "./DependenciesContext";
import { useStore } from "./StorageContext";
import { useRequiredContext } from "./useRequiredContext";

interface SettingsState extends Settings {
  setSetting: <Key extends Exclude<keyof Settings, "filters">>(
    key: Key,
    value: Settings[Key],
  ) => void;
  updateFilters: (changes: Partial<PlaceFilters>) => void;
}

const SettingsContext = createContext<SettingsState | null>(null);
const FormattersContext = createContext<Formatters | null>(null);

/** Renders nothing until the first read ends, so that the app never flashes in another language. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { deviceLanguageTags } = useDependencies();
  const { i18n } = useTranslation();
  const { value: stored, status, store } = useStore(SETTINGS_STORE);

  const state = useMemo<SettingsState>(
    () => ({
      ...resolveSettings(stored, deviceLanguageTags),
      setSetting: (key, value) => void store.updateEntry(key, () => value),
      updateFilters: (changes) =>
        void store.updateEntry("filters", (filters) => ({ ...filters, ...changes })),
    }),
    [stored, deviceLanguageTags, store],
  );

  const { language, units } = state;
  const formatters = useMemo(() => createFormatters(language, units), [language, units]);
  useLayoutEffect(() => applyLanguage(i18n, language), [i18n, language]);

  if (status === "loading") return null;
  return (
    <SettingsContext value={state}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </SettingsContext>
  );
}

export function useSettings(): SettingsState {
  return useRequiredContext(SettingsContext, "SettingsContext");
}

/** Numbers, distances and dates in the chosen language and units. */
export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, "FormattersContext");
}
