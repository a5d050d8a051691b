import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { AboutScreen } from "@/app/settings/AboutScreen";
import { BreedPickerScreen } from "@/app/rules/BreedPickerScreen";
import { FirstAidGuideScreen } from "@/app/emergency/FirstAidGuideScreen";
import { MyVetScreen } from "@/app/emergency/MyVetScreen";
import { PlaceDetailScreen } from "@/app/place/PlaceDetailScreen";
import { QuizSessionScreen } from "@/app/quiz/QuizSessionScreen";
import { RegionPickerScreen } from "@/app/rules/RegionPickerScreen";
import { RegionRulesScreen } from "@/app/rules/RegionRulesScreen";
import { SearchScreen } from "@/app/search/SearchScreen";
import { SettingsScreen } from "@/app/settings/SettingsScreen";
import { TownPickerScreen } from "@/app/search/TownPickerScreen";
import { TripPickerScreen } from "@/app/rules/TripPickerScreen";
import { TripScreen } from "@/app/rules/TripScreen";
import { useTheme } from "@/hooks/useTheme";
import type { StackParams } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="TownPicker" component={TownPickerScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="RegionRules" component={RegionRulesScreen} />
        <Stack.Screen name="RegionPicker" component={RegionPickerScreen} />
        <Stack.Screen name="BreedPicker" component={BreedPickerScreen} />
        <Stack.Screen name="TripPicker" component={TripPickerScreen} />
        <Stack.Screen name="Trip" component={TripScreen} />
        <Stack.Screen name="QuizSession" component={QuizSessionScreen} />
        <Stack.Screen name="FirstAidGuide" component={FirstAidGuideScreen} />
        <Stack.Screen name="MyVet" component={MyVetScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
