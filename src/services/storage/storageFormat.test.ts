import { MY_VET_STORE } from "@/services/emergency/myVetStore";
import { FAVOURITES_STORE } from "@/services/favourites/favouritesStore";
import { QUIZ_STORE } from "@/services/quiz/quizStore";
import { DOG_STORE } from "@/services/rules/dogStore";
import { SETTINGS_STORE } from "@/services/settings/settingsStore";
import { createFakeStorage } from "../../../test/fakes/fakeStorage";
import VERSION_1_ITEMS from "../../../test/fixtures/storage-v1.json";
import type { Entries } from "./entryText";
import { PersistentStore, type StoreDefinition } from "./persistentStore";

// The fixture is sample data in the format that installed apps hold. When a test here fails, add
// a migration; do not change the fixture's existing items.

const DEFINITIONS_BY_NAME: Record<string, StoreDefinition<Entries>> = {
  settings: SETTINGS_STORE,
  favourites: FAVOURITES_STORE,
  dog: DOG_STORE,
  myVet: MY_VET_STORE,
  quiz: QUIZ_STORE,
};

function getFixtureEntries(storeName: string): Entries {
  const texts = Object.entries(VERSION_1_ITEMS)
    .filter(([key]) => key.startsWith(`${storeName}/`))
    .map(([_key, text]) => text);
  return Object.assign({}, ...texts.map((text) => JSON.parse(text) as Entries)) as Entries;
}

test("the fixture holds exactly the listed stores", () => {
  const storeNames = Object.keys(VERSION_1_ITEMS).map((key) => key.split("/")[0]);
  expect(new Set(storeNames)).toEqual(new Set(Object.keys(DEFINITIONS_BY_NAME)));
});

describe.each(Object.entries(DEFINITIONS_BY_NAME))(
  "%s of format version 1",
  (storeName, definition) => {
    test("opens with every entry and needs no repair", async () => {
      const storage = createFakeStorage(VERSION_1_ITEMS);
      const store = new PersistentStore(storage, definition, jest.fn());
      await store.synchronize();
      expect(store.getSnapshot().value).toEqual(getFixtureEntries(storeName));
      expect(Object.fromEntries(storage.items)).toEqual(VERSION_1_ITEMS);
    });

    test("has each entry in the shard that updates address", async () => {
      const store = new PersistentStore(createFakeStorage(VERSION_1_ITEMS), definition, jest.fn());
      for (const entryKey of Object.keys(getFixtureEntries(storeName))) {
        await store.updateEntry(entryKey, () => undefined);
      }
      expect(store.getSnapshot().value).toEqual({});
    });
  },
);
