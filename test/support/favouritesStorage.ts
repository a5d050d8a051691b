import {
  FAVOURITES_STORE,
  type Favourite,
  type Favourites,
} from "@/services/favourites/favouritesStore";
import { addFavourite, createFavourite } from "@/services/favourites/favouriteUpdates";
import { PersistentStore } from "@/services/storage/persistentStore";
import type { Place } from "@/types/place";
import { createFakeStorage, type FakeStorage } from "../fakes/fakeStorage";
import { createPlace } from "../fixtures/places";

export const SAVED_DATE = new Date("2027-01-02T09:00:00Z");

export function createNotedFavourite(place: Place, note = ""): Favourite {
  return { ...createFavourite(place, SAVED_DATE), note };
}

export function createFavourites(count: number, note = ""): Favourite[] {
  return Array.from({ length: count }, (_item, index) =>
    createNotedFavourite(createPlace(`sample-${index}`, { name: `Musterwiese ${index}` }), note),
  );
}

export function createFavouritesStore(storage: FakeStorage): PersistentStore<Favourites> {
  return new PersistentStore(storage, FAVOURITES_STORE, () => undefined);
}

export async function createFavouritesStorage(favourites: Favourite[]): Promise<FakeStorage> {
  const storage = createFakeStorage();
  const store = createFavouritesStore(storage);
  await Promise.all(favourites.map((favourite) => addFavourite(store, favourite)));
  return storage;
}

/** What the next app start would read. */
export async function readFavourites(storage: FakeStorage): Promise<Favourites> {
  const store = createFavouritesStore(createFakeStorage(Object.fromEntries(storage.items)));
  await store.synchronize();
  return store.getSnapshot().value;
}
