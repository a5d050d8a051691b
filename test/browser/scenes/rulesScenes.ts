import type { RegionId } from "@/constants/regions";
import { getRegion } from "@/services/regions/regionNames";
import type { AppDriver } from "../AppDriver";
import type { Scene } from "./scene";
import { writeDog } from "./storedData";

async function selectTripRegions(app: AppDriver, regionIds: RegionId[]): Promise<void> {
  await app.openTab("Rules");
  await app.pressControl(app.t("rules.trip.plan"));
  for (const regionId of regionIds) {
    const name = getRegion(regionId).names[app.language];
    await app.fillSearchField(name);
    await app.pressControl(name, "checkbox");
  }
}

export const RULES_SCENES: Scene[] = [
  {
    name: "rules-season",
    parameters: { position: "47.43,8.18" },
    async runSteps(app) {
      await app.openTab("Rules");
      await app.waitForText(app.t("rules.season.active"));
    },
  },
  {
    name: "rules-breed-list",
    parameters: { position: "53.63,11.41" },
    storedData: [writeDog],
    async runSteps(app) {
      await app.openTab("Rules");
      await app.pressControl(app.t("rules.breeds.title"));
      await app.waitForText(app.t("rules.dog.title"));
    },
  },
  {
    name: "rules-unknown",
    parameters: { position: "47.01,28.86" },
    async runSteps(app) {
      await app.openTab("Rules");
      await app.waitForText(app.t("rules.unknown"));
    },
  },
  {
    name: "rules-near-border",
    parameters: { position: "47.5896,7.5892" },
    isTopOnly: true,
    async runSteps(app) {
      await app.openTab("Rules");
      await app.waitForText(app.t("rules.region.nearBorderHint"));
    },
  },
  {
    name: "rules-outside",
    parameters: { position: "40.71,-74.0" },
    async runSteps(app) {
      await app.openTab("Rules");
      await app.waitForText(app.t("rules.region.outside"));
    },
  },
  {
    name: "rules-location-denied",
    parameters: { location: "denied" },
    isTopOnly: true,
    async runSteps(app) {
      await app.openTab("Rules");
      await app.waitForText(app.t("rules.region.noPosition"));
    },
  },
  {
    name: "rules-loading",
    parameters: { hangFile: "regions" },
    isTopOnly: true,
    async runSteps(app) {
      await app.openTab("Rules");
      await app.waitForText(app.t("common.loading"));
    },
  },
  {
    name: "rules-failed",
    parameters: { failFile: "regions" },
    isTopOnly: true,
    async runSteps(app) {
      await app.openTab("Rules");
      await app.waitForText(app.t("rules.region.failed"));
    },
  },
  {
    name: "region-rules",
    isTopOnly: true,
    async runSteps(app) {
      await selectTripRegions(app, ["DE-MV"]);
      await app.pressControl(app.t("rules.trip.show", { count: 1 }));
      await app.pressControl(
        app.t("rules.trip.allRules", { region: getRegion("DE-MV").names[app.language] }),
      );
      await app.waitForText(app.t("rules.statute.validFrom"));
    },
  },
  {
    name: "region-picker",
    storedData: [writeDog],
    isTopOnly: true,
    async runSteps(app) {
      await app.openTab("Rules");
      await app.pressControl(app.t("rules.region.change"));
      await app.getControl(app.t("rules.region.search"), "searchbox").waitFor();
    },
  },
  {
    name: "region-picker-empty",
    async runSteps(app) {
      await app.openTab("Rules");
      await app.pressControl(app.t("rules.region.change"));
      await app.fillSearchField("xqzxqz");
      await app.waitForText(app.t("rules.region.notFound"));
    },
  },
  {
    name: "breed-picker",
    storedData: [writeDog],
    isTopOnly: true,
    async runSteps(app) {
      await app.openTab("Rules");
      await app.pressControl(app.t("rules.dog.change"));
      await app.waitForText(app.t("rules.dog.other"));
    },
  },
  {
    name: "breed-picker-empty",
    async runSteps(app) {
      await app.openTab("Rules");
      await app.pressControl(app.t("rules.dog.set"));
      await app.fillSearchField("xqzxqz");
      await app.waitForText(app.t("rules.dog.notFound"));
    },
  },
  {
    name: "trip-picker",
    isTopOnly: true,
    async runSteps(app) {
      await selectTripRegions(app, ["DE-BW", "DE-BY"]);
      await app.fillSearchField("");
      await app.waitForText(app.t("rules.trip.show", { count: 2 }));
    },
  },
  {
    name: "trip",
    storedData: [writeDog],
    async runSteps(app) {
      await selectTripRegions(app, ["CH-ZH", "DE-BW", "FR"]);
      await app.pressControl(app.t("rules.trip.show", { count: 3 }));
      await app.waitForText(app.t("rules.trip.title"));
    },
  },
];
