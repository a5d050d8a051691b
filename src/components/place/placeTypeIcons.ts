import type { LucideIcon } from "lucide-react-native";
import Ban from "lucide-react-native/icons/ban";
import Bird from "lucide-react-native/icons/bird";
import Coffee from "lucide-react-native/icons/coffee";
import Dog from "lucide-react-native/icons/dog";
import Droplet from "lucide-react-native/icons/droplet";
import Fence from "lucide-react-native/icons/fence";
import HouseHeart from "lucide-react-native/icons/house-heart";
import Lasso from "lucide-react-native/icons/lasso";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import Trash from "lucide-react-native/icons/trash-2";
import Trophy from "lucide-react-native/icons/trophy";
import Waves from "lucide-react-native/icons/waves-horizontal";
import type { PlaceType } from "@/types/place";

export const PLACE_TYPE_ICONS: Record<PlaceType, LucideIcon> = {
  offLeash: Dog,
  dogBeach: Waves,
  activity: Trophy,
  vet: Stethoscope,
  shelterCare: HouseHeart,
  dogFriendly: Coffee,
  wasteBags: Trash,
  water: Droplet,
  leashZone: Lasso,
  noDogZone: Ban,
  wildlifeSanctuary: Bird,
  dogZone: Fence,
};
