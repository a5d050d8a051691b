import { mkdirSync, statSync } from "node:fs";
import path from "node:path";
import writeFileAtomic from "write-file-atomic";
import { z } from "zod";
import { readSourceJson } from "../sources/readSourceJson";

const LOG_FILE_NAME = ".downloads.json";
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

const entriesSchema = z.record(
  z.string(),
  z.object({ downloadedAt: z.iso.datetime(), byteCount: z.number() }),
);

/**
 * Records finished downloads so that a later run resumes. A modification time would not do: a
 * copied file of old data has a recent one.
 */
export class DownloadLog {
  private readonly sourceDirectory: string;
  private readonly logPath: string;
  private readonly entries: z.infer<typeof entriesSchema>;

  constructor(sourceDirectory: string) {
    this.sourceDirectory = sourceDirectory;
    this.logPath = path.join(sourceDirectory, LOG_FILE_NAME);
    try {
      this.entries = entriesSchema.parse(readSourceJson(this.logPath));
    } catch {
      // Without a readable log, every file is downloaded.
      this.entries = {};
    }
  }

  isCurrent(relativePath: string): boolean {
    const entry = this.entries[relativePath];
    const filePath = path.join(this.sourceDirectory, relativePath);
    return (
      entry !== undefined &&
      Date.now() - Date.parse(entry.downloadedAt) < MAX_AGE_MS &&
      statSync(filePath, { throwIfNoEntry: false })?.size === entry.byteCount
    );
  }

  addEntry(relativePath: string, byteCount: number): void {
    this.entries[relativePath] = { downloadedAt: new Date().toISOString(), byteCount };
    this.saveEntries();
  }

  removeEntries(relativePaths: string[]): void {
    for (const relativePath of relativePaths) delete this.entries[relativePath];
    this.saveEntries();
  }

  private saveEntries(): void {
    mkdirSync(this.sourceDirectory, { recursive: true });
    writeFileAtomic.sync(this.logPath, `${JSON.stringify(this.entries, null, 2)}\n`);
  }
}
