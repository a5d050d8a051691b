import type { Place } from "@/types/place";

export function FavouriteButton(_props: { place: Place }): null {
  return null;
}
