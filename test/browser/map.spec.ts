import { expect, test, type Locator, type Page } from "@playwright/test";
import { BERN_POSITION, openPreview } from "./openPreview";

/** Waits until the camera rests, then returns the marker's centre. */
async function getRestingCenter(marker: Locator): Promise<{ x: number; y: number }> {
  await marker.hover({ trial: true });
  const { x, y, width, height } = (await marker.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragPointer(
  page: Page,
  from: { x: number; y: number },
  to: { x: number; y: number },
): Promise<void> {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 12 });
  // Resting before the release leaves no fling.
  await page.waitForTimeout(200);
  await page.mouse.up();
}

test("tapping clusters leads from Europe to a place's detail", async ({ page }) => {
  await openPreview(page, { location: "denied" });
  await page.getByRole("checkbox", { name: "Show only: Off-leash" }).click();
  const marker = page.getByRole("button", { name: "Off-leash area" }).first();

  await expect(async () => {
    await page
      .getByRole("button", { name: /^\d+ places$/ })
      .first()
      .dispatchEvent("click");
    await expect(marker).toBeAttached({ timeout: 1500 });
  }).toPass();
  await marker.dispatchEvent("click");

  await expect(page.getByRole("button", { name: "Directions" })).toBeVisible();
});

test("dragging the offline map moves its markers", async ({ page }) => {
  await openPreview(page, { position: BERN_POSITION });
  const marker = page.getByRole("button", { name: "Dog zone" });
  const start = await getRestingCenter(marker);

  // Starts clear of the markers, since a mouse drag that starts on one ends with a click on it.
  await dragPointer(page, { x: 60, y: 520 }, { x: 160, y: 520 });

  await expect.poll(async () => (await getRestingCenter(marker)).x - start.x).toBeGreaterThan(70);
});

test("a double tap zooms the offline map in", async ({ page }) => {
  await openPreview(page, { position: BERN_POSITION });
  await expect(page.getByText("200 m")).toBeVisible();

  await page.mouse.dblclick(60, 240, { delay: 40 });

  await expect(page.getByText("100 m")).toBeVisible();
});

test("a swipe from the handle at the right edge opens the filter sheet", async ({ page }) => {
  await openPreview(page, { position: BERN_POSITION });

  await dragPointer(page, { x: 345, y: 400 }, { x: 220, y: 400 });

  await expect(page.getByRole("switch")).toHaveCount(12);
});

test("sample places are labelled as such", async ({ page }) => {
  await openPreview(page);

  await expect(page.getByText("Sample places")).toBeVisible();
});

test("with reduced motion the map still draws the markers at the position", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });

  await openPreview(page, { position: BERN_POSITION });

  await expect(page.getByRole("button", { name: "Dog zone" })).toBeVisible();
});
