import { mkdirSync } from "node:fs";
import path from "node:path";
import writeFileAtomic from "write-file-atomic";
import { MAX_SOURCE_FILE_BYTES, readSourceJson } from "../sources/readSourceJson";
import { DownloadLog } from "./downloadLog";
import { TransientError, VolumeLimitError } from "./httpClient";

/** A file that loses more than this share of its records is suspected to be incomplete. */
const MAX_DROP_RATIO = 0.2;
/** After this many downloads in a row that used up their retries, the server is left alone. */
const MAX_CONSECUTIVE_SERVER_FAILURES = 3;

export interface DownloadedFile {
  text: string;
  recordCount: number;
}

export interface Download {
  /** Names the download in progress and failure messages. */
  label: string;
  relativePath: string;
  /** The server that `fetchFile` asks. */
  host: string;
  /** Rejects unless the content is complete and valid. */
  fetchFile: () => Promise<DownloadedFile>;
  /** Counts the records of a stored file; throws when `content` is invalid. */
  countRecords: (content: unknown) => number;
}

export interface RunOptions {
  sourceDirectory: string;
  reportProgress: (message: string) => void;
  /** Downloads current files too. */
  refresh?: boolean;
  /** Replaces a file even after a large drop in its record count. */
  acceptDrop?: boolean;
  stopAtFirstFailure?: boolean;
}

export interface FetchReport {
  /** Labels of the files written in this run. */
  downloaded: string[];
  /** Labels of the files that were already current. */
  skipped: string[];
  /** One line for each failure, as "label: cause". */
  failures: string[];
  /** Labels of the files that were not attempted after a failure. */
  pending: string[];
}

function assertNoLargeDrop(download: Download, filePath: string, recordCount: number): void {
  let previousCount: number;
  try {
    previousCount = download.countRecords(readSourceJson(filePath));
  } catch {
    // An absent or invalid previous file gives nothing to compare with.
    return;
  }
  if (recordCount < previousCount * (1 - MAX_DROP_RATIO)) {
    throw new Error(
      `record count dropped from ${previousCount} to ${recordCount}; ` +
        "if that is correct, run again with --accept-drop",
    );
  }
}

async function replaceFile(
  download: Download,
  log: DownloadLog,
  options: RunOptions,
): Promise<void> {
  const { text, recordCount } = await download.fetchFile();
  const filePath = path.join(options.sourceDirectory, download.relativePath);
  const byteCount = Buffer.byteLength(text);
  if (byteCount > MAX_SOURCE_FILE_BYTES) {
    throw new Error(`${byteCount} bytes exceed the source file limit of ${MAX_SOURCE_FILE_BYTES}`);
  }
  if (!options.acceptDrop) assertNoLargeDrop(download, filePath, recordCount);

  mkdirSync(path.dirname(filePath), { recursive: true });
  await writeFileAtomic(filePath, text);
  log.addEntry(download.relativePath, byteCount);
  options.reportProgress(`  ${recordCount} records, ${(byteCount / 1e6).toFixed(1)} MB`);
}

/** Runs one download at a time. A failed download leaves the previous file untouched. */
export async function runDownloads(
  downloads: Download[],
  options: RunOptions,
): Promise<FetchReport> {
  const log = new DownloadLog(options.sourceDirectory);
  // Removed up front, so that a plain run resumes an interrupted refresh.
  if (options.refresh) log.removeEntries(downloads.map(({ relativePath }) => relativePath));

  const report: FetchReport = { downloaded: [], skipped: [], failures: [], pending: [] };
  const failureCountByHost = new Map<string, number>();
  let isStopped = false;
  for (const [index, download] of downloads.entries()) {
    const heading = `[${index + 1}/${downloads.length}] ${download.label}`;
    if (log.isCurrent(download.relativePath)) {
      options.reportProgress(`${heading}: already downloaded`);
      report.skipped.push(download.label);
      continue;
    }
    const failureCount = failureCountByHost.get(download.host) ?? 0;
    if (isStopped || failureCount >= MAX_CONSECUTIVE_SERVER_FAILURES) {
      report.pending.push(download.label);
      continue;
    }

    options.reportProgress(`${heading}: downloading`);
    try {
      await replaceFile(download, log, options);
      report.downloaded.push(download.label);
      failureCountByHost.delete(download.host);
    } catch (error) {
      const cause = (error as Error).message.replace(/\s+/g, " ");
      options.reportProgress(`  failed: ${cause}`);
      report.failures.push(`${download.label}: ${cause}`);
      if (error instanceof TransientError) failureCountByHost.set(download.host, failureCount + 1);
      isStopped = options.stopAtFirstFailure === true || error instanceof VolumeLimitError;
    }
  }
  return report;
}
