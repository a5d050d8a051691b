import type { Page } from "@playwright/test";
import type { Language } from "@/constants/languages";
import { createFakeStorage } from "../fakes/fakeStorage";
import { AppDriver } from "./AppDriver";
import type { Device } from "./devices";
import { BERN_POSITION } from "./openPreview";
import type { Scene } from "./scenes/scene";
import { waitForStableLayout } from "./waitForStableLayout";

/** A Wednesday morning in the breeding season. */
const DEFAULT_PARAMETERS = {
  dataset: "sample",
  date: "2027-05-12T08:00Z",
  position: BERN_POSITION,
};

async function emulateDevice(page: Page, { viewport, safeAreaInsets }: Device): Promise<void> {
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: safeAreaInsets });
}

async function seedLocalStorage(page: Page, { storedData = [] }: Scene): Promise<void> {
  const storage = createFakeStorage();
  await Promise.all(storedData.map((writeData) => writeData(storage)));
  await page.addInitScript(
    (items) => {
      // The script runs again on a reload, which must keep what the app wrote.
      if (localStorage.length === 0)
        items.forEach(([key, text]) => localStorage.setItem(key, text));
    },
    [...storage.items],
  );
}

/** A Lehmer generator with a fixed seed, so that every run draws the same quiz questions. */
function seedMathRandom(): void {
  let state = 1;
  Math.random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Loads the preview and runs the steps of `scene`. */
export async function openScene(
  page: Page,
  scene: Scene,
  { device, language }: { device: Device; language: Language },
): Promise<AppDriver> {
  await emulateDevice(page, device);
  await seedLocalStorage(page, scene);
  await page.addInitScript(seedMathRandom);
  const query = new URLSearchParams({ ...DEFAULT_PARAMETERS, language, ...scene.parameters });
  await page.goto(`/?${query}`);

  const app = new AppDriver(page, language);
  await scene.runSteps(app);
  await waitForStableLayout(page);
  return app;
}
