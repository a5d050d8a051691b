import type { RegionId } from "@/constants/regions";
import type { Camera } from "@/types/map";
import type { Place } from "@/types/place";

interface RulesChipProps {
  camera: Camera;
  onOpenRules: (regionId: RegionId) => void;
  onOpenPlace: (place: Place) => void;
}

export function RulesChip(_props: RulesChipProps): null {
  return null;
}
