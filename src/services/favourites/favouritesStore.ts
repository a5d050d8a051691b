import { z } from "zod";
import type { PersistentStore, StoreDefinition } from "@/services/storage/persistentStore";
import { PLACE_TYPES } from "@/types/place";

/** With the longest notes this is about 4.6 MB, of the 6 MB that AsyncStorage has on Android. */
export const MAX_FAVOURITE_COUNT = 2000;

/** The place's own fields are a copy, so that a favourite outlives its place in the data. */
const favouriteSchema = z.object({
  placeId: z.string(),
  name: z.string(),
  type: z.enum(PLACE_TYPES),
  nearestTown: z.string().nullable(),
  countryCode: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  /** Has no maximum length here, because two notes are joined after a failed read. */
  note: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type Favourite = z.infer<typeof favouriteSchema>;

/** Keyed by `placeId`. */
export type Favourites = Record<string, Favourite>;

export type FavouritesStore = PersistentStore<Favourites>;

export const FAVOURITES_STORE: StoreDefinition<Favourites> = {
  key: "favourites/v1",
  schema: z.record(z.string(), favouriteSchema),
  shardCount: 16,
};

/** Newest first. */
export function sortFavourites(favourites: Favourites): Favourite[] {
  return Object.values(favourites).sort((first, second) => {
    if (first.createdAt === second.createdAt) return first.placeId < second.placeId ? -1 : 1;
    return first.createdAt > second.createdAt ? -1 : 1;
  });
}
