import type { z } from "zod";
import { parseEntries, serializeEntries, type Entries } from "./entryText";
import type { KeyValueStorage } from "./keyValueStorage";

/**
 * The value under one storage key. Updates apply in memory at once and are written in order.
 *
 * Nothing is written before the key was read. Until then the value starts empty and updates are
 * kept, to be replayed on the stored value once a read succeeds.
 */
export class StoredValue<Value extends Entries> {
  value: Value;
  isRead = false;
  /** True when the last `synchronize` failed and left updates unsaved. */
  hasWriteError = false;

  private pendingUpdates: ((value: Value) => Value)[] = [];
  private isDirty = false;
  /** Stored text that failed validation and has not been replaced yet. */
  private corruptText: string | null = null;
  private queue = Promise.resolve(true);

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
  ) {
    this.value = schema.parse({});
  }

  /** `applyUpdate` must be pure, because it may run a second time on the stored value. */
  updateValue(applyUpdate: (value: Value) => Value): void {
    this.value = applyUpdate(this.value);
    this.isDirty = true;
    if (!this.isRead) this.pendingUpdates.push(applyUpdate);
  }

  /** Reads the key if that is still due, then writes unsaved updates. Resolves to false on failure. */
  synchronize(): Promise<boolean> {
    this.queue = this.queue.then(async () => {
      try {
        if (!this.isRead) await this.readValue();
        if (this.isDirty || this.corruptText !== null) await this.writeValue();
        this.hasWriteError = false;
        return true;
      } catch {
        this.hasWriteError = this.isDirty;
        return false;
      }
    });
    return this.queue;
  }

  private async readValue(): Promise<void> {
    const text = (await this.storage.getItem(this.key)) ?? "{}";
    const { value, isIntact } = parseEntries(text, this.schema);
    if (!isIntact) this.corruptText = text;
    this.value = this.pendingUpdates.reduce((current, applyUpdate) => applyUpdate(current), value);
    this.pendingUpdates = [];
    this.isRead = true;
  }

  /** Takes the first free backup key, so that an earlier backup is never overwritten. */
  private async backUpText(text: string): Promise<void> {
    for (let backupNumber = 1; ; backupNumber++) {
      const backupKey = `${this.key}/backup/${backupNumber}`;
      const existingText = await this.storage.getItem(backupKey);
      if (existingText === null) await this.storage.setItem(backupKey, text);
      if (existingText === null || existingText === text) return;
    }
  }

  private async writeValue(): Promise<void> {
    if (this.corruptText !== null) await this.backUpText(this.corruptText);
    const writtenValue = this.value;
    await this.storage.setItem(this.key, serializeEntries(writtenValue));
    this.corruptText = null;
    this.isDirty = this.value !== writtenValue;
  }
}
