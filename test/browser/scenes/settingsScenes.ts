import type { Scene } from "./scene";

export const SETTINGS_SCENES: Scene[] = [
  {
    name: "settings",
    async runSteps(app) {
      await app.pressControl(app.t("common.settings"));
      await app.waitForText(app.t("settings.location.available"));
    },
  },
  {
    name: "settings-location-denied",
    parameters: { location: "denied" },
    async runSteps(app) {
      await app.pressControl(app.t("common.settings"));
      await app.waitForText(app.t("location.denied"));
    },
  },
  {
    name: "settings-language",
    async runSteps(app) {
      await app.pressControl(app.t("common.settings"));
      await app.pressControl(app.t("settings.language"));
      await app.waitForText("Svenska");
    },
  },
  {
    name: "about",
    async runSteps(app) {
      await app.pressControl(app.t("common.settings"));
      await app.pressControl(app.t("settings.about.title"));
      await app.waitForText(app.t("settings.about.townCount"));
    },
  },
];
