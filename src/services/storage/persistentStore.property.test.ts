import fc from "fast-check";
import { z } from "zod";
import { createFakeStorage } from "../../../test/fakes/fakeStorage";
import type { KeyValueStorage } from "./keyValueStorage";
import { PersistentStore } from "./persistentStore";

const DEFINITION = { key: "test/v1", schema: z.record(z.string(), z.string()), shardCount: 3 };

const keyArbitrary = fc.constantFrom("a", "b", "c", "d", "e", "f");
const operationArbitrary = fc.record({
  kind: fc.constantFrom("append", "append", "append", "delete", "clear", "synchronize"),
  key: keyArbitrary,
  /** Storage calls that complete, in random order, before the next operation. */
  completedCallCount: fc.nat(4),
});

function createStore(storage: KeyValueStorage) {
  return new PersistentStore(storage, DEFINITION, () => undefined);
}

test("with random failures and delays, recovered storage equals a model of all updates", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.dictionary(keyArbitrary, fc.constant("stored")),
      fc.array(operationArbitrary, { maxLength: 25, size: "max" }),
      fc.infiniteStream(fc.boolean()),
      fc.scheduler(),
      async (initialEntries, operations, failures, scheduler) => {
        const storage = createFakeStorage();
        const model = new Map(Object.entries(initialEntries));
        const initialStore = createStore(storage);
        for (const [key, entry] of model) await initialStore.updateEntry(key, () => entry);

        storage.shouldFail = () => failures.next().value;
        const waitForScheduler = () => scheduler.schedule(Promise.resolve());
        const store = createStore({
          getItem: (key) => waitForScheduler().then(() => storage.getItem(key)),
          setItem: (key, text) => waitForScheduler().then(() => storage.setItem(key, text)),
        });

        const results: Promise<unknown>[] = [];
        for (const [index, { kind, key, completedCallCount }] of operations.entries()) {
          if (kind === "append") {
            // Appending shows an update that is lost, repeated or out of order.
            model.set(key, `${model.get(key) ?? ""},${index}`);
            results.push(store.updateEntry(key, (entry = "") => `${entry},${index}`));
          } else if (kind === "delete") {
            model.delete(key);
            results.push(store.updateEntry(key, () => undefined));
          } else if (kind === "clear") {
            model.clear();
            results.push(store.clearEntries());
          } else {
            results.push(store.synchronize());
          }
          await scheduler.waitNext(Math.min(completedCallCount, scheduler.count()));
          const { status, value } = store.getSnapshot();
          if (status === "ready") expect(value).toEqual(Object.fromEntries(model));
        }
        await scheduler.waitFor(Promise.all(results));

        storage.shouldFail = () => false;
        await scheduler.waitFor(store.synchronize());
        const reopenedStore = createStore(storage);
        await reopenedStore.synchronize();
        const expected = {
          value: Object.fromEntries(model),
          status: "ready",
          hasWriteError: false,
        };
        expect(store.getSnapshot()).toEqual(expected);
        expect(reopenedStore.getSnapshot()).toEqual(expected);
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});
