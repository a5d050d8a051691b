import { execFile } from "node:child_process";
import { once } from "node:events";
import * as fs from "node:fs";
import { createServer, type Server, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { text as readText } from "node:stream/consumers";
import { promisify } from "node:util";
import { berlinDogAreas } from "../sources/official/publications/berlin";
import { type FetchOptions, fetchOsmCountries, fetchSources } from "./fetchSources";
import { TAG_FILTERS } from "./overpassQuery";

type Responder = (response: ServerResponse, query: string) => void;

const TIMEOUT_REMARK = 'runtime error: Query timed out in "query" at line 4 after 2 seconds.';
const ERROR_PAGE = `<?xml version="1.0"?>\n<html><body><p><strong>Error</strong>: too busy </p></body></html>`;

let server: Server;
let url: string;
let directory: string;
/** One for each request; the last one repeats. */
let responders: Responder[];
let requests: { query: string; userAgent?: string }[];
let delaysMs: number[];

beforeEach(async () => {
  directory = fs.mkdtempSync(path.join(tmpdir(), "fetch-"));
  requests = [];
  delaysMs = [];
  server = createServer(async (request, response) => {
    const query = new URLSearchParams(await readText(request)).get("data") ?? "";
    requests.push({ query, userAgent: request.headers["user-agent"] });
    (responders[requests.length - 1] ?? responders.at(-1))?.(response, query);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
});

afterEach(() => {
  server.close().closeAllConnections();
  fs.rmSync(directory, { recursive: true });
});

function createOverpassBody(ids: number[], remark?: string): string {
  const elements = ids.map((id) => ({
    type: "node",
    id,
    lat: 47.1,
    lon: 9.5,
    tags: { dog: "no" },
  }));
  return JSON.stringify({
    osm3s: { timestamp_osm_base: "2026-01-02T03:04:05Z" },
    elements,
    remark,
  });
}

function sendBody(body: string, status = 200, headers = {}): Responder {
  return (response) => response.writeHead(status, headers).end(body);
}

function sendElements(ids: number[], remark?: string): Responder {
  return sendBody(createOverpassBody(ids, remark));
}

function createOptions(overrides: Partial<FetchOptions> = {}): FetchOptions {
  return {
    countryCodes: ["LI"],
    sourceDirectory: directory,
    overpassUrl: url,
    reportProgress: () => {},
    sleep: async (durationMs) => void delaysMs.push(durationMs),
    ...overrides,
  };
}

function fetchCountries(overrides?: Partial<FetchOptions>) {
  return fetchOsmCountries(createOptions(overrides));
}

function readFile(relativePath: string): string {
  return fs.readFileSync(path.join(directory, relativePath), "utf8");
}

function readIds(countryCode = "LI"): number[] {
  return JSON.parse(readFile(`osm/${countryCode}.json`)).elements.map(
    ({ id }: { id: number }) => id,
  );
}

function writePreviousFile(): string {
  const body = createOverpassBody([1, 2, 3, 4]);
  fs.mkdirSync(path.join(directory, "osm"));
  fs.writeFileSync(path.join(directory, "osm/LI.json"), body);
  return body;
}

test("stores a country's response and identifies itself", async () => {
  responders = [sendElements([1, 2])];
  expect(await fetchCountries()).toMatchObject({ downloaded: ["LI"], failures: [] });
  expect(JSON.parse(readFile("osm/LI.json"))).toMatchObject(JSON.parse(createOverpassBody([1, 2])));
  expect(requests).toEqual([
    {
      query: expect.stringContaining('area["ISO3166-1"="LI"]'),
      userAgent: expect.stringContaining("DogParkMap"),
    },
  ]);
});

describe("failures", () => {
  const fullBody = createOverpassBody([5, 6, 7, 8]);
  const sendCutOffBody =
    (headers: object): Responder =>
    (response) =>
      response.writeHead(200, { ...headers }).write(fullBody, () => response.destroy());

  test.each<[string, Responder, string]>([
    ["a timeout remark", sendElements([5, 6, 7, 8], TIMEOUT_REMARK), "Query timed out"],
    ["another remark", sendElements([5, 6, 7, 8], "runtime error: x"), "remark: runtime error: x"],
    ["an HTML body", sendBody(ERROR_PAGE), "HTML or XML instead of JSON: too busy"],
    ["status 400", sendBody(ERROR_PAGE, 400), "HTTP 400"],
    ["status 429", sendBody(ERROR_PAGE, 429), "HTTP 429"],
    ["status 504", sendBody(ERROR_PAGE, 504), "HTTP 504: too busy"],
    ["a body short of Content-Length", sendCutOffBody({ "Content-Length": 9999 }), "cut off"],
    ["a missing last chunk", sendCutOffBody({}), "cut off"],
    ["truncated JSON", sendBody(fullBody.slice(0, -20)), "cut-off or invalid JSON"],
    ["an empty body", sendBody(""), "empty response"],
    ["no elements", sendElements([]), "empty response"],
    ["other JSON", sendBody("[]"), "not an Overpass response"],
    ["a closed connection", (response) => response.destroy(), "no response from 127.0.0.1"],
    ["a large drop", sendElements([5]), "dropped from 4 to 1"],
  ])("%s names country and cause and keeps the previous file", async (_, responder, cause) => {
    const previousBody = writePreviousFile();
    responders = [responder];
    const { failures } = await fetchCountries();
    expect(failures).toEqual([expect.stringMatching(new RegExp(`^LI: .*${cause}.*$`))]);
    expect(readFile("osm/LI.json")).toBe(previousBody);
    expect(fs.readdirSync(path.join(directory, "osm"))).toEqual(["LI.json"]);
    expect(requests.length).toBeLessThanOrEqual(4);
  });

  test("acceptDrop replaces the larger file", async () => {
    writePreviousFile();
    responders = [sendElements([5])];
    await fetchCountries({ acceptDrop: true });
    expect(readIds()).toEqual([5]);
  });

  test("a silent server times out", async () => {
    responders = [() => {}];
    const { failures } = await fetchCountries({ timeoutSeconds: 0.05, maxAttempts: 1 });
    expect(failures).toEqual([expect.stringContaining("timeout")]);
  });

  test("an invalid endpoint is rejected", async () => {
    await expect(fetchCountries({ overpassUrl: "127.0.0.1" })).rejects.toThrow("OVERPASS_URL");
  });
});

describe("server policy", () => {
  test.each([
    [{}, 30_000],
    [{ "Retry-After": "5" }, 30_000],
    [{ "Retry-After": "90" }, 90_000],
  ])("waits after a 429 with headers %j", async (headers, expectedDelayMs) => {
    responders = [sendBody(ERROR_PAGE, 429, headers), sendElements([1])];
    expect((await fetchCountries()).downloaded).toEqual(["LI"]);
    expect(delaysMs).toEqual([expectedDelayMs]);
  });

  test("waits after a final 429 before the next country", async () => {
    responders = [sendBody(ERROR_PAGE, 429), sendElements([1])];
    const report = await fetchCountries({ countryCodes: ["CH", "LI"], maxAttempts: 1 });
    expect(report.downloaded).toEqual(["LI"]);
    expect(delaysMs).toEqual([30_000]);
  });

  test("stops asking a server that failed for three countries", async () => {
    responders = [sendBody(ERROR_PAGE, 504)];
    const report = await fetchCountries({ countryCodes: ["AD", "CH", "LI", "MC"] });
    expect(report.pending).toEqual(["MC"]);
    expect(requests).toHaveLength(9);
  });

  test("stopAtFirstFailure leaves the other countries pending", async () => {
    responders = [sendElements([])];
    const report = await fetchCountries({ countryCodes: ["CH", "LI"], stopAtFirstFailure: true });
    expect(report.pending).toEqual(["LI"]);
  });

  test("stops at the volume limit, and the next run resumes", async () => {
    responders = [sendElements([1])];
    const countryCodes = ["AD", "CH", "LI"] as const;
    const maxRunBytes = createOverpassBody([1]).length * 1.5;
    expect(await fetchCountries({ countryCodes, maxRunBytes })).toMatchObject({
      downloaded: ["AD"],
      failures: [expect.stringContaining("CH: stopped at the limit")],
      pending: ["LI"],
    });
    expect(await fetchCountries({ countryCodes })).toMatchObject({
      skipped: ["AD"],
      downloaded: ["CH", "LI"],
    });
  });

  test("aborts a response whose Content-Length would pass 1 GB", async () => {
    responders = [(response) => response.writeHead(200, { "Content-Length": 1e9 }).write("{")];
    expect((await fetchCountries()).failures).toEqual([expect.stringContaining("950 MB")]);
  });
});

describe("splitting", () => {
  /** Element 0 matches every filter, and element n the nth filter only. */
  const sendByFilter: Responder = (response, query) => {
    const ids = TAG_FILTERS.flatMap((filter, index) => (query.includes(filter) ? [index + 1] : []));
    const isTooLarge = ids.length > 3;
    response.end(
      isTooLarge ? createOverpassBody([99], TIMEOUT_REMARK) : createOverpassBody([0, ...ids]),
    );
  };
  const expectedIds = [0, ...TAG_FILTERS.map((_, index) => index + 1)];

  test("halves a request that times out and joins the parts", async () => {
    responders = [sendByFilter];
    await fetchCountries();
    expect(readIds()).toEqual(expectedIds);
  });

  test("splits a large country from the start", async () => {
    responders = [sendByFilter];
    await fetchCountries({ countryCodes: ["DE"] });
    expect(readIds("DE")).toEqual(expectedIds);
    expect(requests).toHaveLength(TAG_FILTERS.length);
  });

  test("writes nothing when one part fails", async () => {
    responders = [sendByFilter, sendBody(ERROR_PAGE, 400)];
    expect((await fetchCountries({ countryCodes: ["DE"] })).failures).toHaveLength(1);
    expect(fs.readdirSync(directory)).toEqual([]);
  });
});

describe("resuming", () => {
  beforeEach(async () => {
    responders = [sendElements([1])];
    await fetchCountries({ countryCodes: ["CH", "LI"] });
  });

  test("a plain run resumes an interrupted refresh", async () => {
    responders = [
      ...responders,
      ...responders,
      sendElements([2]),
      sendElements([]),
      sendElements([3]),
    ];
    await fetchCountries({ countryCodes: ["CH", "LI"], refresh: true });
    await fetchCountries({ countryCodes: ["CH", "LI"] });
    expect([readIds("CH"), readIds("LI")]).toEqual([[2], [3]]);
  });

  test("downloads a damaged file again", async () => {
    fs.writeFileSync(path.join(directory, "osm/LI.json"), "{");
    expect((await fetchCountries({ countryCodes: ["CH", "LI"] })).downloaded).toEqual(["LI"]);
  });

  test("downloads a file again after 7 days", async () => {
    const now = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 8 * 86_400_000);
    const report = await fetchCountries();
    now.mockRestore();
    expect(report.downloaded).toEqual(["LI"]);
  });
});

describe("city publications", () => {
  const relativePath = `official/${berlinDogAreas.fileName}`;

  function createCityBody(typ: string): string {
    const properties = { uid: "1", typ, bezeich: "Muster", adresse: null, info: null };
    const geometry = { type: "Point", coordinates: [13.4, 52.5] };
    return JSON.stringify({ type: "FeatureCollection", features: [{ properties, geometry }] });
  }

  function fetchWithCity(cityBody: string, overrides?: Partial<FetchOptions>) {
    responders = [(response, query) => response.end(query ? createOverpassBody([1]) : cityBody)];
    return fetchSources(createOptions(overrides), [
      { ...berlinDogAreas, countryCode: "LI", downloadUrl: url },
    ]);
  }

  test("a download that fails its definition keeps the previous file", async () => {
    await fetchWithCity(createCityBody("Hundefreilauf"));
    const { failures } = await fetchWithCity(createCityBody("Hundebad"), { refresh: true });
    expect(failures).toEqual([
      `${berlinDogAreas.fileName}: features[0]: unknown category "Hundebad"`,
    ]);
    expect(readFile(relativePath)).toBe(createCityBody("Hundefreilauf"));
  });

  test("only those of the requested countries are downloaded", async () => {
    const report = await fetchWithCity(createCityBody("Hundefreilauf"), { countryCodes: ["AD"] });
    expect(report.downloaded).toEqual(["AD"]);
  });
});

test("the command uses OVERPASS_URL and exits with 1 after a failure", async () => {
  responders = [sendElements([1]), sendElements([])];
  const command = promisify(execFile)(
    process.execPath,
    // prettier-ignore
    [
      "--import", "tsx", "scripts/commands/fetchData.ts",
      "--countries", "ad,", "li", "--skip-cities", "--source-directory", directory,
    ],
    { env: { ...process.env, OVERPASS_URL: url } },
  );
  await expect(command).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("LI: empty response"),
  });
  expect(readIds("AD")).toEqual([1]);
});
