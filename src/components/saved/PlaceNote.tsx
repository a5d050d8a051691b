import type { Place } from "@/types/place";

export function PlaceNote(_props: { place: Place }): null {
  return null;
}
