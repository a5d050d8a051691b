import type { AppDriver } from "../AppDriver";
import type { Scene } from "./scene";

/** Matches the chip by the part of its label that is the same for every region. */
async function openRunHere({ page, t }: AppDriver): Promise<void> {
  const regionLabel = t("zones.chip", { region: "" }).trim();
  await page.getByRole("button", { name: regionLabel }).click();
}

export const MAP_SCENES: Scene[] = [
  {
    name: "map",
    runSteps: (app) => app.getControl(app.t("placeTypes.offLeash.name")).waitFor(),
  },
  {
    name: "map-first-run",
    parameters: { location: "notAsked" },
    runSteps: (app) => app.waitForText(app.t("location.reason")),
  },
  {
    name: "map-location-denied",
    parameters: { location: "denied" },
    async runSteps(app) {
      await app.pressControl(app.t("map.locate"));
      await app.waitForText(app.t("location.denied"));
    },
  },
  {
    name: "map-location-off",
    parameters: { location: "switchedOff" },
    async runSteps(app) {
      await app.pressControl(app.t("map.locate"));
      await app.waitForText(app.t("location.switchedOff"));
    },
  },
  {
    name: "map-location-timed-out",
    parameters: { location: "hanging" },
    async runSteps(app) {
      await app.pressControl(app.t("map.locate"));
      await app.waitForText(app.t("location.timedOut"));
    },
  },
  {
    name: "map-offline",
    parameters: { offline: "" },
    runSteps: (app) => app.waitForText(app.t("map.needsConnection")),
  },
  {
    name: "map-failed",
    parameters: { failFile: "points_ch" },
    runSteps: (app) => app.getControl(app.t("common.retry")).waitFor(),
  },
  {
    name: "map-filter",
    async runSteps(app) {
      await app.pressControl(app.t("filter.open"));
      await app.waitForText(app.t("filter.title"));
    },
  },
  {
    name: "map-types-hidden",
    async runSteps(app) {
      await app.pressControl(app.t("filter.open"));
      await app.pressControl(app.t("filter.hideAll"));
      await app.pressControl(app.t("common.close"));
      await app.waitForText(app.t("map.allTypesHidden"));
    },
  },
  {
    name: "map-cluster-list",
    parameters: { position: "46.9443,7.4702" },
    async runSteps(app) {
      await app.pressControl(app.t("map.cluster", { count: 2 }));
      await app.waitForText(app.t("map.placesHere"));
    },
  },
  {
    name: "run-here-region-rule",
    async runSteps(app) {
      await openRunHere(app);
      await app.waitForText(app.t("zones.verdicts.regionRule.title"));
    },
  },
  {
    name: "run-here-off-leash",
    parameters: { position: "46.95048,7.44702" },
    async runSteps(app) {
      await openRunHere(app);
      await app.waitForText(app.t("zones.verdicts.offLeash.message"));
    },
  },
  {
    name: "run-here-ban",
    parameters: { position: "46.95841,7.46383" },
    isTopOnly: true,
    async runSteps(app) {
      await openRunHere(app);
      await app.waitForText(app.t("zones.verdicts.ban.title"));
    },
  },
  {
    name: "run-here-imprecise",
    parameters: { position: "46.948,7.447,3000" },
    isTopOnly: true,
    async runSteps(app) {
      await openRunHere(app);
      await app.waitForText(app.t("zones.verdicts.tooCoarse.title"));
    },
  },
  {
    name: "run-here-failed",
    parameters: { failFile: "outlines_ch" },
    isTopOnly: true,
    async runSteps(app) {
      await openRunHere(app);
      await app.waitForText(app.t("zones.verdicts.dataMissing.message"));
    },
  },
  {
    name: "run-here-location-denied",
    parameters: { location: "denied" },
    async runSteps(app) {
      await app.pressControl(app.t("zones.title"));
      await app.waitForText(app.t("zones.needsPosition"));
    },
  },
];
