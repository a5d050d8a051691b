import { MY_VET_STORE } from "@/services/emergency/myVetStore";
import { FAVOURITES_STORE, type Favourite } from "@/services/favourites/favouritesStore";
import { listQuestionMetadata } from "@/services/quiz/questionBank";
import { QUIZ_STORE } from "@/services/quiz/quizStore";
import { DOG_STORE } from "@/services/rules/dogStore";
import type { Entries } from "@/services/storage/entryText";
import { PersistentStore, type StoreDefinition } from "@/services/storage/persistentStore";
import type { StorageWriter } from "./scene";

/** Names of sample places in dev/samples. */
export const MEADOW_NAME = "Hundewiese Musterau";
export const VET_NAME = "Praxis Dr. Beispiel";
export const LONG_VET_NAME =
  "Kleintiergemeinschaftspraxis am Mustergrabenweiher und Beispielbrückenplatz";

/** A favourite whose place is not in the sample data. */
export const REMOVED_PLACE_NAME = "Alte Musterwiese";

const STORED_AT = "2027-05-01T09:00:00.000Z";

function createWriter<Value extends Entries>(
  definition: StoreDefinition<Value>,
  value: Value,
): StorageWriter {
  return (storage) => {
    const store = new PersistentStore(storage, definition, () => undefined);
    return Promise.all(
      Object.keys(value).map((key) => store.updateEntry(key, () => value[key] as never)),
    );
  };
}

function createFavourite(
  fields: Pick<Favourite, "placeId" | "name" | "type" | "lat" | "lon"> & Partial<Favourite>,
): [placeId: string, favourite: Favourite] {
  const defaults = { nearestTown: "Bern", countryCode: "CH", note: "" };
  return [fields.placeId, { ...defaults, createdAt: STORED_AT, updatedAt: STORED_AT, ...fields }];
}

// prettier-ignore
export const writeFavourites = createWriter(FAVOURITES_STORE, Object.fromEntries([
  createFavourite({ placeId: "osm-w900000000000", name: MEADOW_NAME, type: "offLeash", lat: 46.95048, lon: 7.44702, note: "Shady corner" }),
  createFavourite({ placeId: "osm-n900000000008", name: VET_NAME, type: "vet", lat: 46.9551, lon: 7.4508 }),
  createFavourite({ placeId: "osm-n900000000009", name: LONG_VET_NAME, type: "vet", lat: 46.94064, lon: 7.45145, note: "Ring at the side door. ".repeat(8) }),
  createFavourite({ placeId: "sample-abandoned", name: REMOVED_PLACE_NAME, type: "offLeash", lat: 46.96, lon: 7.46 }),
  createFavourite({ placeId: "sample-athens", name: "Πάρκο σκύλων Δείγμα", type: "offLeash", lat: 37.98, lon: 23.73, nearestTown: "Αθήνα", countryCode: "GR" }),
  createFavourite({ placeId: "sample-kyiv", name: "Майданчик Зразок", type: "activity", lat: 50.45, lon: 30.52, nearestTown: "Київ", countryCode: "UA" }),
]));

export const writeDog = createWriter(DOG_STORE, { breed: "rottweiler" });

export const writeMyVet = createWriter(MY_VET_STORE, {
  vet: { name: LONG_VET_NAME, phone: "+41315550123" },
});

/** Answers more questions in the earlier areas, so that the progress bars differ. */
export const writeQuizProgress = createWriter(
  QUIZ_STORE,
  Object.fromEntries(
    listQuestionMetadata()
      .filter(({ area }, index) => index % 6 > area)
      .map(({ id, correctIndex }) => [
        id,
        {
          questionId: id,
          chosenIndex: correctIndex,
          correct: true,
          wasEverCorrect: true,
          answeredAt: STORED_AT,
        },
      ]),
  ),
);
