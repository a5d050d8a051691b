import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { RegionId } from "@/constants/regions";
import type { FirstAidGuideId } from "@/services/firstAid/firstAidContent";
import type { Camera } from "@/types/map";
import type { Place } from "@/types/place";

export type TabParams = {
  /** A new `camera` object moves the map there. */
  Map: { camera: Camera } | undefined;
  /** Without `regionId`, the region comes from the position. */
  Rules: { regionId?: RegionId } | undefined;
  Quiz: undefined;
  Emergency: undefined;
  Saved: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PlaceDetail: { place: Place };
  Search: undefined;
  TownPicker: undefined;
  Settings: undefined;
  About: undefined;
  /** One region's rules on top of the screen that linked to them. */
  RegionRules: { regionId: RegionId };
  RegionPicker: undefined;
  BreedPicker: undefined;
  TripPicker: undefined;
  Trip: { regionIds: RegionId[] };
  QuizSession: { questionIds: string[]; mode: "practice" | "exam" };
  FirstAidGuide: { guideId: FirstAidGuideId };
  MyVet: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;
