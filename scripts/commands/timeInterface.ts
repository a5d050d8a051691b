import { chromium } from "@playwright/test";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { parseArgs } from "node:util";
import sirv from "sirv";
import { createPlaceRepository } from "@/services/places/placeRepository";
import { measureTour } from "../bench/interface/measureTour";
import { createStoredFavourites } from "../bench/interface/storedFavourites";
import { openDatasetDirectory } from "../build/datasetDirectory";
import { ROOT_DIRECTORY } from "../build/directories";
import { findChromium } from "../findChromium";
import { parseCoordinates } from "../query/parseArguments";
import { runCommand } from "./runCommand";

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/dist");
const CPU_SLOWDOWN = 4;
const RUN_COUNT = 3;

async function timeInterface(): Promise<void> {
  // The default is the centre of Vienna, which has dense city data.
  const { values } = parseArgs({
    options: { position: { type: "string", default: "48.2085,16.3721" } },
  });
  const position = parseCoordinates(values.position);
  const repository = createPlaceRepository(
    openDatasetDirectory(path.join(EXPORT_DIRECTORY, "data/default")),
  );
  const storedTexts = await createStoredFavourites(repository, position);

  const server = createServer(sirv(EXPORT_DIRECTORY)).listen(0, "127.0.0.1").unref();
  await once(server, "listening");
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/?position=${position.lat},${position.lon}`;
  const browser = await chromium.launch({ executablePath: findChromium() });
  const runs: Record<string, number>[] = [];
  try {
    while (runs.length < RUN_COUNT) {
      const page = await browser.newPage({
        viewport: { width: 390, height: 844 },
        locale: "en-GB",
      });
      await page.addInitScript(
        (texts) => texts.forEach(([key, text]) => localStorage.setItem(key, text)),
        storedTexts,
      );
      const session = await page.context().newCDPSession(page);
      await session.send("Emulation.setCPUThrottlingRate", { rate: CPU_SLOWDOWN });
      runs.push(await measureTour(page, url));
      await page.close();
    }
  } finally {
    await browser.close();
  }

  console.log(`| Step | Median of ${RUN_COUNT} runs |\n| --- | --- |`);
  for (const step of Object.keys(runs[0]!)) {
    const durations = runs.map((run) => run[step]!).sort((first, second) => first - second);
    console.log(`| ${step} | ${Math.round(durations[Math.floor(RUN_COUNT / 2)]!)} ms |`);
  }
}

void runCommand("bench:interface", timeInterface);
