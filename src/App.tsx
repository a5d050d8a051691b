import { Baloo2_700Bold } from "@expo-google-fonts/baloo-2/700Bold";
import { Mulish_500Medium } from "@expo-google-fonts/mulish/500Medium";
import { Mulish_700Bold } from "@expo-google-fonts/mulish/700Bold";
import { Mulish_800ExtraBold } from "@expo-google-fonts/mulish/800ExtraBold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { CrashScreen } from "@/app/emergency/CrashScreen";
import { RootNavigator } from "@/app/navigation/RootNavigator";
import { ToastHost } from "@/components/core/ToastHost";
import { DataProvider } from "@/context/DataContext";
import { DependenciesContext, type AppDependencies } from "@/context/DependenciesContext";
import { LocationProvider } from "@/context/LocationContext";
import { MapCenterProvider } from "@/context/MapCenterContext";
import { SettingsProvider } from "@/context/SettingsContext";
import { StorageProvider } from "@/context/StorageContext";
import { ToastProvider } from "@/context/ToastContext";
import { createI18n } from "@/services/i18n/createI18n";
import { selectLanguage } from "@/services/settings/settingsStore";

const FONTS = { Baloo2_700Bold, Mulish_500Medium, Mulish_700Bold, Mulish_800ExtraBold };

void SplashScreen.preventAutoHideAsync();

/** Mounts once the settings are read. */
function AppContent(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // With a font error the app runs on the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <DataProvider>
        <LocationProvider>
          <MapCenterProvider>
            <StatusBar style="auto" />
            <RootNavigator />
            <ToastHost />
          </MapCenterProvider>
        </LocationProvider>
      </DataProvider>
    </ErrorBoundary>
  );
}

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const [i18n] = useState(() => createI18n(selectLanguage(dependencies.deviceLanguageTags)));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DependenciesContext value={dependencies}>
          <I18nextProvider i18n={i18n}>
            <ToastProvider>
              <StorageProvider>
                <SettingsProvider>
                  <AppContent />
                </SettingsProvider>
              </StorageProvider>
            </ToastProvider>
          </I18nextProvider>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
