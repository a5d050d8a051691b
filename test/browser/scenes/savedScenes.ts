import type { Scene } from "./scene";
import { MEADOW_NAME, REMOVED_PLACE_NAME, writeFavourites } from "./storedData";

export const SAVED_SCENES: Scene[] = [
  {
    name: "saved-empty",
    async runSteps(app) {
      await app.openTab("Saved");
      await app.waitForText(app.t("saved.empty"));
    },
  },
  {
    name: "saved-list",
    storedData: [writeFavourites],
    async runSteps(app) {
      await app.openTab("Saved");
      await app.waitForText(MEADOW_NAME);
    },
  },
  {
    name: "saved-undo",
    storedData: [writeFavourites],
    isTopOnly: true,
    async runSteps(app) {
      await app.openTab("Saved");
      await app.swipeRowLeft(MEADOW_NAME);
      await app.waitForText(app.t("saved.removed"));
    },
  },
  {
    name: "saved-missing",
    storedData: [writeFavourites],
    async runSteps(app) {
      await app.openTab("Saved");
      await app.pressControl(REMOVED_PLACE_NAME);
      await app.page.getByRole("dialog").waitFor();
    },
  },
  {
    name: "saved-failed",
    parameters: { failStorage: "" },
    async runSteps(app) {
      await app.openTab("Saved");
      await app.waitForText(app.t("saved.readFailed"));
    },
  },
];
