import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { EmergencyScreen } from "@/app/emergency/EmergencyScreen";
import { MapScreen } from "@/app/map/MapScreen";
import { QuizScreen } from "@/app/quiz/QuizScreen";
import { RulesScreen } from "@/app/rules/RulesScreen";
import { SavedScreen } from "@/app/saved/SavedScreen";
import { FloatingTabBar } from "./FloatingTabBar";
import type { TabParams } from "./routes";

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Rules" component={RulesScreen} />
      <Tab.Screen name="Quiz" component={QuizScreen} />
      <Tab.Screen name="Emergency" component={EmergencyScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
    </Tab.Navigator>
  );
}
