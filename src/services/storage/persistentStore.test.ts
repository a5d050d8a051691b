import { z } from "zod";
import { createFakeStorage } from "../../../test/fakes/fakeStorage";
import { PersistentStore } from "./persistentStore";
import { createStoreRegistry } from "./storeRegistry";

const DEFINITION = { key: "test/v1", schema: z.record(z.string(), z.string()), shardCount: 1 };
const STORAGE_KEY = "test/v1/0";
const TRUNCATED_TEXT = '{\n"a":"1",\n"b":"2",\n"c":"';

function createStore(items: Record<string, string> = {}, shardCount = 1) {
  const storage = createFakeStorage(items);
  const onWriteError = jest.fn();
  const store = new PersistentStore(storage, { ...DEFINITION, shardCount }, onWriteError);
  const readStoredValue = (): unknown => JSON.parse(storage.items.get(STORAGE_KEY)!);
  return { storage, store, onWriteError, readStoredValue };
}

describe("reading", () => {
  test("status goes from loading to ready, and a read writes nothing", async () => {
    const { store, storage } = createStore();
    expect(store.getSnapshot().status).toBe("loading");
    await store.synchronize();
    expect(store.getSnapshot().status).toBe("ready");
    expect(storage.items.size).toBe(0);
  });

  test("an update before the first read is applied to the stored entry", async () => {
    const { store, readStoredValue } = createStore({ [STORAGE_KEY]: '{"a":"1"}' });
    await store.updateEntry("a", (entry = "") => `${entry}2`);
    expect(readStoredValue()).toEqual({ a: "12" });
  });

  test("an unreadable key is not overwritten, and the update stays in memory", async () => {
    const { store, storage, readStoredValue } = createStore({ [STORAGE_KEY]: '{"a":"1"}' });
    storage.shouldFail = (operation) => operation === "read";
    await store.updateEntry("b", () => "2");
    expect(store.getSnapshot()).toEqual({
      value: { b: "2" },
      status: "readFailed",
      hasWriteError: true,
    });
    expect(readStoredValue()).toEqual({ a: "1" });
  });

  test("an unreadable shard is no write error for an update of another shard", async () => {
    const { store, storage, onWriteError, readStoredValue } = createStore({}, 2);
    storage.shouldFail = (_operation, key) => key !== STORAGE_KEY;
    await store.updateEntry("b", () => "2");
    expect(readStoredValue()).toEqual({ b: "2" });
    expect(onWriteError).not.toHaveBeenCalled();
  });
});

describe("corrupt text", () => {
  test("is copied to a backup key and replaced by its valid entries", async () => {
    const { store, storage, readStoredValue } = createStore({ [STORAGE_KEY]: TRUNCATED_TEXT });
    await store.synchronize();
    expect(storage.items.get(`${STORAGE_KEY}/backup/1`)).toBe(TRUNCATED_TEXT);
    expect(readStoredValue()).toEqual({ a: "1", b: "2" });
  });

  test("does not overwrite an earlier backup", async () => {
    const { store, storage } = createStore({
      [STORAGE_KEY]: TRUNCATED_TEXT,
      [`${STORAGE_KEY}/backup/1`]: "earlier",
    });
    await store.synchronize();
    expect(storage.items.get(`${STORAGE_KEY}/backup/1`)).toBe("earlier");
    expect(storage.items.get(`${STORAGE_KEY}/backup/2`)).toBe(TRUNCATED_TEXT);
  });

  test("stays stored while the backup fails, and its valid entries are shown", async () => {
    const { store, storage } = createStore({ [STORAGE_KEY]: TRUNCATED_TEXT });
    storage.shouldFail = (operation, key) => operation === "write" && key.includes("backup");
    await store.updateEntry("d", () => "4");
    expect(storage.items.get(STORAGE_KEY)).toBe(TRUNCATED_TEXT);
    expect(store.getSnapshot()).toMatchObject({
      value: { a: "1", b: "2", d: "4" },
      status: "ready",
    });
  });

  test("is backed up once when the repair is retried", async () => {
    const { store, storage } = createStore({ [STORAGE_KEY]: TRUNCATED_TEXT });
    storage.shouldFail = (operation, key) => operation === "write" && key === STORAGE_KEY;
    await store.synchronize();
    await store.synchronize();
    expect([...storage.items.keys()]).toEqual([STORAGE_KEY, `${STORAGE_KEY}/backup/1`]);
  });
});

describe("writing", () => {
  test("a failed write is reported, kept in memory and saved by the next synchronize", async () => {
    const { store, storage, onWriteError, readStoredValue } = createStore();
    storage.shouldFail = (operation) => operation === "write";
    await store.updateEntry("a", () => "1");
    expect(onWriteError).toHaveBeenCalledTimes(1);
    expect(store.getSnapshot()).toMatchObject({ value: { a: "1" }, hasWriteError: true });

    storage.shouldFail = () => false;
    expect(await store.synchronize()).toBe(true);
    expect(readStoredValue()).toEqual({ a: "1" });
    expect(store.getSnapshot().hasWriteError).toBe(false);
  });

  test("a slow write cannot overwrite a later one", async () => {
    const { store, storage, readStoredValue } = createStore();
    const { setItem } = storage;
    let finishWrite = () => {};
    const writeStarted = new Promise<void>((resolveStart) => {
      storage.setItem = async (key, text) => {
        storage.setItem = setItem;
        resolveStart();
        await new Promise<void>((resolve) => (finishWrite = resolve));
        await setItem(key, text);
      };
    });
    const firstUpdate = store.updateEntry("a", () => "first");
    await writeStarted;
    const secondUpdate = store.updateEntry("a", () => "second");
    await new Promise((resolve) => setImmediate(resolve));
    finishWrite();
    await Promise.all([firstUpdate, secondUpdate]);
    expect(readStoredValue()).toEqual({ a: "second" });
  });

  test("updates in one tick share one write", async () => {
    const { store, storage } = createStore();
    const setItem = jest.spyOn(storage, "setItem");
    await Promise.all(["a", "b", "c"].map((key) => store.updateEntry(key, () => key)));
    expect(setItem).toHaveBeenCalledTimes(1);
  });
});

test("the registry keeps one store per key and retries its failed read", async () => {
  const storage = createFakeStorage({ [STORAGE_KEY]: '{"a":"1"}' });
  storage.shouldFail = () => true;
  const registry = createStoreRegistry(storage, jest.fn());
  const store = registry.getStore(DEFINITION);
  const waitForSnapshot = () => new Promise<void>((resolve) => store.subscribe(resolve));
  await waitForSnapshot();

  storage.shouldFail = () => false;
  registry.synchronizeStores();
  await waitForSnapshot();
  expect(registry.getStore(DEFINITION)).toBe(store);
  expect(store.getSnapshot().value).toEqual({ a: "1" });
});
