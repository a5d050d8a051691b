import { getFirstAidContent, type FirstAidGuideId } from "@/services/firstAid/firstAidContent";
import type { AppDriver } from "../AppDriver";
import type { Scene } from "./scene";
import { LONG_VET_NAME, writeMyVet } from "./storedData";

async function openGuide(app: AppDriver, guideId: FirstAidGuideId): Promise<void> {
  await app.openTab("Emergency");
  await app.pressControl(getFirstAidContent(app.language).guides[guideId].title);
  await app.waitForText(app.t("emergency.guides.signs"));
}

async function openMyVetForm(app: AppDriver): Promise<void> {
  await app.openTab("Emergency");
  await app.pressControl(app.t("emergency.myVet.add"));
  await app.waitForText(app.t("emergency.myVet.markHint"));
}

export const EMERGENCY_SCENES: Scene[] = [
  {
    name: "emergency",
    async runSteps(app) {
      await app.openTab("Emergency");
      await app.waitForText("Tierklinik Musterberg");
    },
  },
  {
    name: "emergency-my-vet",
    storedData: [writeMyVet],
    isTopOnly: true,
    async runSteps(app) {
      await app.openTab("Emergency");
      await app.waitForText(LONG_VET_NAME);
    },
  },
  {
    name: "emergency-no-origin",
    parameters: { location: "denied" },
    isTopOnly: true,
    async runSteps(app) {
      await app.openTab("Emergency");
      await app.waitForText(app.t("emergency.vets.needsOrigin"));
    },
  },
  {
    name: "emergency-none-in-range",
    parameters: { position: "64.15,-21.94" },
    async runSteps(app) {
      await app.openTab("Emergency");
      await app.waitForText(app.t("emergency.vets.noneInRange"));
    },
  },
  {
    name: "emergency-loading",
    parameters: { hangFile: "points" },
    isTopOnly: true,
    async runSteps(app) {
      await app.openTab("Emergency");
      await app.waitForText(app.t("emergency.vets.loading"));
    },
  },
  {
    name: "emergency-failed",
    parameters: { failFile: "points" },
    isTopOnly: true,
    async runSteps(app) {
      await app.openTab("Emergency");
      await app.waitForText(app.t("emergency.vets.failed"));
    },
  },
  {
    name: "emergency-dial-failed",
    parameters: { failLinks: "" },
    async runSteps(app) {
      await app.openTab("Emergency");
      await app.pressControl(app.t("call.buttonLabel", { name: "Tierklinik Musterberg" }));
      await app.waitForText(app.t("call.failedTitle"));
    },
  },
  {
    name: "guide",
    runSteps: (app) => openGuide(app, "heatstroke"),
  },
  {
    name: "guide-call",
    async runSteps(app) {
      await openGuide(app, "poisoning");
      await app.pressControl(app.t("emergency.guides.callVet"));
      await app.waitForText(app.t("emergency.guides.backToList"));
    },
  },
  {
    name: "guide-cpr",
    runSteps: (app) => openGuide(app, "noBreathing"),
  },
  {
    name: "guide-cpr-running",
    isTopOnly: true,
    async runSteps(app) {
      await openGuide(app, "noBreathing");
      await app.pressControl(app.t("emergency.cpr.start"));
      await app.waitForText(app.t("emergency.cpr.stop"));
    },
  },
  {
    name: "my-vet",
    runSteps: (app) => openMyVetForm(app),
  },
  {
    name: "my-vet-errors",
    async runSteps(app) {
      await openMyVetForm(app);
      await app.fillField(app.t("emergency.myVet.phone"), "call me");
      await app.pressControl(app.t("emergency.myVet.save"));
      await app.waitForText(app.t("emergency.myVet.errors.phoneCharacters"));
    },
  },
  {
    name: "my-vet-discard",
    async runSteps(app) {
      await openMyVetForm(app);
      await app.fillField(app.t("emergency.myVet.name"), "Praxis");
      await app.pressControl(app.t("common.back"));
      await app.waitForText(app.t("emergency.myVet.discard.title"));
    },
  },
  {
    name: "crash",
    parameters: { crash: "" },
    runSteps: (app) => app.waitForText(app.t("emergency.crash.title")),
  },
];
