import type { AppDriver } from "../AppDriver";
import type { Scene } from "./scene";

export async function searchText(app: AppDriver, text: string): Promise<void> {
  await app.pressControl(app.t("map.searchPlaceholder"));
  await app.fillSearchField(text);
}

async function openNearMe(app: AppDriver): Promise<void> {
  await app.pressControl(app.t("map.searchPlaceholder"));
  await app.pressControl(app.t("search.tabs.nearby"), "tab");
}

export const SEARCH_SCENES: Scene[] = [
  {
    name: "search-start",
    isTopOnly: true,
    async runSteps(app) {
      await searchText(app, "");
      await app.waitForText(app.t("search.nearestTowns"));
    },
  },
  {
    name: "search-results",
    isTopOnly: true,
    async runSteps(app) {
      await searchText(app, "Muster");
      await app.waitForText("Musterstrand");
    },
  },
  {
    name: "search-greek",
    isTopOnly: true,
    async runSteps(app) {
      await searchText(app, "Αθήνα");
      await app.waitForText(app.t("search.towns"));
    },
  },
  {
    name: "search-cyrillic",
    isTopOnly: true,
    async runSteps(app) {
      await searchText(app, "Київ");
      await app.waitForText(app.t("search.towns"));
    },
  },
  {
    name: "search-empty",
    async runSteps(app) {
      await searchText(app, "xqzxqz");
      await app.waitForText(app.t("search.nothingFound"));
    },
  },
  {
    name: "search-loading",
    parameters: { hangFile: "search" },
    async runSteps(app) {
      await searchText(app, "Bern");
      await app.waitForSkeleton();
    },
  },
  {
    name: "search-failed",
    parameters: { failFile: "search" },
    isTopOnly: true,
    async runSteps(app) {
      await searchText(app, "Bern");
      await app.waitForText(app.t("common.retry"));
    },
  },
  {
    name: "near-me",
    isTopOnly: true,
    async runSteps(app) {
      await openNearMe(app);
      await app.waitForText("Hundewiese Musterau");
    },
  },
  {
    name: "near-me-location-denied",
    parameters: { location: "denied" },
    async runSteps(app) {
      await openNearMe(app);
      await app.waitForText(app.t("search.originNeeded"));
    },
  },
  {
    name: "town-picker",
    parameters: { location: "denied" },
    isTopOnly: true,
    async runSteps(app) {
      await app.openTab("Emergency");
      await app.pressControl(app.t("location.chooseTown"));
      await app.fillSearchField("Frankfurt");
      await app.waitForText("Frankfurt am Main");
    },
  },
  {
    name: "town-picker-empty",
    parameters: { location: "denied" },
    async runSteps(app) {
      await app.openTab("Emergency");
      await app.pressControl(app.t("location.chooseTown"));
      await app.fillSearchField("xqzxqz");
      await app.waitForText(app.t("search.noTownFound"));
    },
  },
];
