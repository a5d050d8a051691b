import type { AppDriver } from "../AppDriver";
import type { Scene } from "./scene";
import { searchText } from "./searchScenes";
import { LONG_VET_NAME, MEADOW_NAME, VET_NAME } from "./storedData";

async function openPlace(app: AppDriver, name: string): Promise<void> {
  await searchText(app, name);
  await app.pressControl(name);
  await app.waitForText(app.t("place.directions"));
}

export const PLACE_SCENES: Scene[] = [
  {
    name: "place-off-leash",
    runSteps: (app) => openPlace(app, MEADOW_NAME),
  },
  {
    name: "place-conditional",
    runSteps: (app) => openPlace(app, "Musterstrand"),
  },
  {
    name: "place-vet",
    runSteps: (app) => openPlace(app, VET_NAME),
  },
  {
    name: "place-long-name",
    isTopOnly: true,
    runSteps: (app) => openPlace(app, LONG_VET_NAME),
  },
  {
    name: "place-save-failed",
    parameters: { failStorage: "" },
    isTopOnly: true,
    async runSteps(app) {
      await openPlace(app, MEADOW_NAME);
      await app.pressControl(app.t("saved.add"));
      await app.waitForText(app.t("common.saveFailed"));
    },
  },
];
