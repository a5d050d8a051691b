import type { z } from "zod";
import type { Entries } from "./entryText";
import type { KeyValueStorage } from "./keyValueStorage";
import { StoredValue } from "./storedValue";

export interface StoreDefinition<Value extends Entries> {
  /** Includes the format version, such as `settings/v1`. */
  key: string;
  /** Must accept `{}` and any single entry. */
  schema: z.ZodType<Value>;
  /**
   * Number of storage keys that share the entries, to stay under Android's limit of 2 MB per
   * value. It is part of the stored format.
   */
  shardCount: number;
}

export interface StoreSnapshot<Value> {
  value: Value;
  /** `readFailed`: stored entries may be missing from `value`; they are kept in storage. */
  status: "loading" | "ready" | "readFailed";
  /** True while `value` holds updates that failed to be written. */
  hasWriteError: boolean;
}

/** Part of the stored format: changing it would move entries to other keys. */
function getShardIndex(entryKey: string, shardCount: number): number {
  let hash = 0;
  for (let index = 0; index < entryKey.length; index++) {
    hash = (hash * 31 + entryKey.charCodeAt(index)) % 65521;
  }
  return hash % shardCount;
}

/** Observable user data. The public functions are bound, and none of them rejects. */
export class PersistentStore<Value extends Entries> {
  private readonly shards: StoredValue<Value>[];
  private readonly listeners = new Set<() => void>();
  private snapshot: StoreSnapshot<Value>;
  private hasTriedRead = false;

  constructor(
    storage: KeyValueStorage,
    private readonly definition: StoreDefinition<Value>,
    private readonly onWriteError: () => void,
  ) {
    const { key, schema, shardCount } = definition;
    this.shards = Array.from(
      { length: shardCount },
      (_item, shardIndex) => new StoredValue(storage, `${key}/${shardIndex}`, schema),
    );
    this.snapshot = this.createSnapshot();
  }

  getSnapshot = (): StoreSnapshot<Value> => this.snapshot;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads unread keys and writes unsaved updates. Resolves to false when any of that failed. */
  synchronize = async (): Promise<boolean> => {
    const outcomes = await Promise.all(this.shards.map((shard) => shard.synchronize()));
    this.hasTriedRead = true;
    const { status, hasWriteError } = this.snapshot;
    if (status !== "ready" || hasWriteError !== this.hasWriteError()) this.publishSnapshot();
    return outcomes.every(Boolean);
  };

  /**
   * Sets one entry, or deletes it when `getNextEntry` returns undefined. `getNextEntry` must be
   * pure: after a failed read it runs again, on the stored entry.
   */
  updateEntry = <Key extends keyof Value & string>(
    entryKey: Key,
    getNextEntry: (entry: Value[Key] | undefined) => Value[Key] | undefined,
  ): Promise<void> => {
    this.shards[getShardIndex(entryKey, this.shards.length)]!.updateValue((value) => {
      const nextEntry = getNextEntry(value[entryKey]);
      const nextValue = { ...value, [entryKey]: nextEntry };
      if (nextEntry === undefined) delete nextValue[entryKey];
      return nextValue;
    });
    return this.commitUpdates();
  };

  clearEntries = (): Promise<void> => {
    for (const shard of this.shards) shard.updateValue(() => this.definition.schema.parse({}));
    return this.commitUpdates();
  };

  private async commitUpdates(): Promise<void> {
    this.publishSnapshot();
    await this.synchronize();
    // A shard that is unreadable but has no updates is not a write error.
    if (this.snapshot.hasWriteError) this.onWriteError();
  }

  private hasWriteError(): boolean {
    return this.shards.some((shard) => shard.hasWriteError);
  }

  private createSnapshot(): StoreSnapshot<Value> {
    const value = Object.assign({}, ...this.shards.map((shard) => shard.value)) as Value;
    const unreadStatus = this.hasTriedRead ? "readFailed" : "loading";
    const status = this.shards.every((shard) => shard.isRead) ? "ready" : unreadStatus;
    return { value, status, hasWriteError: this.hasWriteError() };
  }

  private publishSnapshot(): void {
    this.snapshot = this.createSnapshot();
    this.listeners.forEach((listener) => listener());
  }
}
