import { parseArgs } from "node:util";
import { fetchSources } from "../fetch/fetchSources";
import { parseCountryCodes } from "../fetch/parseCountryCodes";
import { PUBLICATIONS } from "../sources/official/publications";
import { runCommand } from "./runCommand";

const USAGE = `Usage: npm run data:fetch -- --countries CH,LI [options]

  --countries CODES        Country codes, or "all"
  --source-directory PATH  Output directory (default: data/sources)
  --skip-cities            Download no city publications
  --refresh                Also download files fetched in the last 7 days
  --accept-drop            Replace a file even after a large drop in its record count

OVERPASS_URL overrides the Overpass endpoint. See docs/downloads.md.`;

async function fetchData(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: {
      countries: { type: "string", multiple: true, default: [] },
      "source-directory": { type: "string", default: "data/sources" },
      "skip-cities": { type: "boolean" },
      refresh: { type: "boolean" },
      "accept-drop": { type: "boolean" },
      help: { type: "boolean", short: "h" },
    },
    // The shell splits `--countries CH, LI` into two arguments.
    allowPositionals: true,
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }

  const { downloaded, skipped, failures, pending } = await fetchSources(
    {
      countryCodes: parseCountryCodes([...values.countries, ...positionals].join(",")),
      sourceDirectory: values["source-directory"],
      refresh: values.refresh,
      acceptDrop: values["accept-drop"],
      reportProgress: console.log,
    },
    values["skip-cities"] ? [] : PUBLICATIONS,
  );
  console.log(
    `${downloaded.length} downloaded, ${skipped.length} already current, ${failures.length} failed.`,
  );
  if (failures.length === 0) return;

  for (const failure of failures) console.error(failure);
  if (pending.length > 0) console.error(`Not attempted: ${pending.join(", ")}`);
  console.error("Their previous files are unchanged. Run again without --refresh to resume.");
  process.exitCode = 1;
}

void runCommand("data:fetch", fetchData);
