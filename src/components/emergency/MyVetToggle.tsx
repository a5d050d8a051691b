import type { Place } from "@/types/place";

export function MyVetToggle(_props: { place: Place }): null {
  return null;
}
