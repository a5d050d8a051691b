import { test } from "@playwright/test";
import { REGULAR_PHONE, SMALL_PHONE } from "../browser/devices";
import { openScene } from "../browser/openScene";
import { SCENES } from "../browser/scenes";
import { waitForStableLayout } from "../browser/waitForStableLayout";
import { scaleFonts } from "./scaleFonts";
import { scrollPage } from "./scrollPage";

const OUTPUT_DIRECTORY = "screenshots";
/** Cuts off long lists of similar rows. */
const MAX_PAGE_COUNT = 9;
const SCROLL_IDLE_DURATION_MS = 100;

const VARIANTS = [
  { name: "light", device: REGULAR_PHONE, language: "en", colorScheme: "light", fontScale: 1 },
  { name: "dark", device: REGULAR_PHONE, language: "en", colorScheme: "dark", fontScale: 1 },
  { name: "small-de", device: SMALL_PHONE, language: "de", colorScheme: "light", fontScale: 1 },
  { name: "small-pl", device: SMALL_PHONE, language: "pl", colorScheme: "light", fontScale: 1 },
  { name: "large-font", device: REGULAR_PHONE, language: "en", colorScheme: "light", fontScale: 2 },
] as const;

for (const variant of VARIANTS) {
  test.describe(variant.name, () => {
    test.use({ colorScheme: variant.colorScheme });

    for (const scene of SCENES) {
      test(scene.name, async ({ page }) => {
        if (variant.fontScale !== 1) await scaleFonts(page, variant.fontScale);
        await openScene(page, scene, variant);

        const pathPrefix = `${OUTPUT_DIRECTORY}/${variant.name}/${scene.name}`;
        await page.screenshot({ path: `${pathPrefix}.1.png` });
        if (scene.isTopOnly) return;

        for (let pageNumber = 2; pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
          if (!(await scrollPage(page))) return;
          await waitForStableLayout(page, SCROLL_IDLE_DURATION_MS);
          await page.screenshot({ path: `${pathPrefix}.${pageNumber}.png` });
        }
      });
    }
  });
}
