// Lets this file import other TypeScript modules.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import englishPrompts from "./content/permissions/en.json";
import { version } from "./package.json";
import { LANGUAGES } from "./src/constants/languages";
import { COLORS } from "./src/constants/theme";

const APPLICATION_ID = "org.dogparkmap.app";

/** Increment for each upload to a store. */
const BUILD_NUMBER = 1;

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY?.trim() || undefined;

const config: ExpoConfig = {
  name: "Dog Park Map",
  slug: "dog-park-map",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/app/icon.png",
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./content/permissions/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // Auto Backup would upload notes, which the app says stay on the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/app/adaptive_foreground.png",
      monochromeImage: "./assets/app/adaptive_monochrome.png",
      backgroundColor: COLORS.light.accentSurface,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-localization", { supportedLocales: [...LANGUAGES] }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: englishPrompts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/app/splash.png",
        imageWidth: 200,
        backgroundColor: COLORS.light.background,
        dark: { image: "./assets/app/splash.png", backgroundColor: COLORS.dark.background },
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsApiKey: googleMapsApiKey !== undefined },
};

export default config;
