import { setTimeout } from "node:timers/promises";
import { Agent, fetch, type Response } from "undici";

const USER_AGENT = "DogParkMap/1.0 (dataset build for an offline map app)";
const RATE_LIMIT_DELAY_MS = 30_000;
const MAX_RETRY_AFTER_MS = 300_000;
const RETRY_DELAY_MS = 10_000;
const DEFAULT_MAX_ATTEMPTS = 3;
/** The public Overpass server allows about 1 GB a day. */
const DEFAULT_MAX_RUN_BYTES = 950_000_000;

// Overpass can stay silent for longer than the default 300 s; each request has its own timeout.
const dispatcher = new Agent({ headersTimeout: 0, bodyTimeout: 0 });

/** A failure of the server or the connection that a later attempt may not have. */
export class TransientError extends Error {}

/** The run has used its download volume. */
export class VolumeLimitError extends Error {}

export interface HttpClientOptions {
  /** Attempts for each request, the first included. */
  maxAttempts?: number;
  /** Limit for the decompressed bytes of all responses. */
  maxRunBytes?: number;
  sleep?: (durationMs: number) => Promise<void>;
  reportProgress: (message: string) => void;
}

interface JsonRequest {
  url: string;
  /** Makes the request a POST. */
  form?: Record<string, string>;
  timeoutMs: number;
}

/** The message of an Overpass error page, prefixed with ": "; empty for any other text. */
function formatErrorPage(text: string): string {
  const message = /Error<\/strong>:([^<]*)/.exec(text)?.[1];
  return message ? `: ${message.trim()}` : "";
}

function formatNetworkError(error: unknown): string {
  const { message, cause } = error as { message: string; cause?: NodeJS.ErrnoException };
  return cause?.message || cause?.code || message;
}

function parseBody(text: string): unknown {
  const firstCharacter = /\S/.exec(text)?.[0];
  if (!firstCharacter) throw new TransientError("empty response body");
  if (firstCharacter === "<") {
    throw new TransientError(`HTML or XML instead of JSON${formatErrorPage(text)}`);
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new TransientError(`cut-off or invalid JSON (${(error as Error).message})`);
  }
}

/** Applies the download policy to one run. Callers await each request before the next. */
export class HttpClient {
  private readonly options: Required<HttpClientOptions>;
  private receivedBytes = 0;
  /** Wait before the next request. It outlasts a request whose last attempt got a 429. */
  private pendingDelayMs = 0;

  constructor({
    maxAttempts = DEFAULT_MAX_ATTEMPTS,
    maxRunBytes = DEFAULT_MAX_RUN_BYTES,
    sleep = setTimeout,
    reportProgress,
  }: HttpClientOptions) {
    this.options = { maxAttempts, maxRunBytes, sleep, reportProgress };
  }

  async fetchJson(request: JsonRequest): Promise<unknown> {
    for (let attempt = 1; ; attempt++) {
      await this.waitForPendingDelay();
      try {
        return await this.sendRequest(request);
      } catch (error) {
        if (!(error instanceof TransientError) || attempt >= this.options.maxAttempts) throw error;
        this.options.reportProgress(`  attempt ${attempt} failed: ${error.message}`);
        this.pendingDelayMs = Math.max(this.pendingDelayMs, attempt * RETRY_DELAY_MS);
      }
    }
  }

  private async waitForPendingDelay(): Promise<void> {
    if (this.pendingDelayMs === 0) return;
    this.options.reportProgress(`  waiting ${this.pendingDelayMs / 1000} s`);
    await this.options.sleep(this.pendingDelayMs);
    this.pendingDelayMs = 0;
  }

  private async sendRequest({ url, form, timeoutMs }: JsonRequest): Promise<unknown> {
    this.assertVolume(0);
    const response = await fetch(url, {
      method: form ? "POST" : "GET",
      body: form && new URLSearchParams(form),
      headers: { "User-Agent": USER_AGENT },
      signal: AbortSignal.timeout(timeoutMs),
      dispatcher,
    }).catch((error: unknown) => {
      const cause = formatNetworkError(error);
      throw new TransientError(`no response from ${new URL(url).host} (${cause})`);
    });

    const { status, headers } = response;
    if (status === 429) {
      const retryAfterMs = Math.min(Number(headers.get("Retry-After")) * 1000, MAX_RETRY_AFTER_MS);
      this.pendingDelayMs = Math.max(RATE_LIMIT_DELAY_MS, retryAfterMs || 0);
    }
    const text = await this.readBody(response);
    if (status === 200) return parseBody(text);
    const message = `HTTP ${status}${formatErrorPage(text)}`;
    throw status === 429 || status >= 500 ? new TransientError(message) : new Error(message);
  }

  /** undici fails the stream when it ends before its Content-Length or its last chunk. */
  private async readBody(response: Response): Promise<string> {
    const chunks: Uint8Array[] = [];
    let outstandingBytes = Number(response.headers.get("Content-Length"));
    try {
      for await (const chunk of response.body ?? []) {
        chunks.push(chunk);
        this.receivedBytes += chunk.length;
        outstandingBytes = Math.max(0, outstandingBytes - chunk.length);
        this.assertVolume(outstandingBytes);
      }
    } catch (error) {
      if (error instanceof VolumeLimitError) throw error;
      throw new TransientError(`download cut off (${formatNetworkError(error)})`);
    }
    return new TextDecoder("utf-8", { fatal: true }).decode(Buffer.concat(chunks));
  }

  private assertVolume(outstandingBytes: number): void {
    const { maxRunBytes } = this.options;
    if (this.receivedBytes + outstandingBytes <= maxRunBytes) return;
    throw new VolumeLimitError(
      `stopped at the limit of ${maxRunBytes / 1e6} MB for one run; run again tomorrow to resume`,
    );
  }
}
