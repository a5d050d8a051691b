import { expect, test } from "@playwright/test";
import { REGULAR_PHONE } from "./devices";
import { openScene } from "./openScene";
import { getScene } from "./scenes";
import { MEADOW_NAME, VET_NAME } from "./scenes/storedData";

const OPTIONS = { device: REGULAR_PHONE, language: "en" } as const;

test("a swipe deletes only that saved place, also after a reload", async ({ page }) => {
  const app = await openScene(page, getScene("saved-list"), OPTIONS);

  await app.swipeRowLeft(MEADOW_NAME);

  await expect(app.getControl(MEADOW_NAME)).toBeHidden();
  await page.reload();
  await app.openTab("Saved");
  await expect(app.getControl(VET_NAME)).toBeVisible();
  await expect(app.getControl(MEADOW_NAME)).toBeHidden();
});

test("Undo restores a swiped place with its note", async ({ page }) => {
  const app = await openScene(page, getScene("saved-undo"), OPTIONS);
  await expect(app.getControl(MEADOW_NAME)).toBeHidden();

  await app.pressControl(app.t("common.undo"));

  await expect(app.getControl(MEADOW_NAME)).toContainText("Shady corner");
});

test("a note survives a reload", async ({ page }) => {
  const note = "Tor klemmt <links> & 🐕";
  const app = await openScene(page, getScene("place-off-leash"), OPTIONS);

  await app.fillField(app.t("saved.note.label"), note);
  await page.reload();
  await app.openTab("Saved");
  await app.pressControl(MEADOW_NAME);

  await expect(app.getControl(app.t("saved.note.label"), "textbox")).toHaveValue(note);
});
