import { expect, test } from "@playwright/test";
import {
  findControlsWithoutName,
  findControlsWithoutRole,
  findOverflowingTexts,
  findSmallControls,
} from "./audits";
import { SMALL_PHONE } from "./devices";
import { openScene } from "./openScene";
import { SCENES } from "./scenes";

// Together the scenes are a full tour. German on the small phone is its tightest layout.
for (const scene of SCENES) {
  test(`${scene.name} is error-free, local, accessible and fits`, async ({ page, baseURL }) => {
    const pageErrors: string[] = [];
    const requestOrigins = new Set<string>();
    page.on("pageerror", (error) => pageErrors.push(error.message));
    page.context().on("request", (request) => requestOrigins.add(new URL(request.url()).origin));

    await openScene(page, scene, { device: SMALL_PHONE, language: "de" });

    expect.soft(pageErrors, "page errors").toEqual([]);
    expect.soft([...requestOrigins], "request origins").toEqual([baseURL]);
    expect.soft(await findControlsWithoutRole(page), "controls without a role").toEqual([]);
    expect.soft(await findControlsWithoutName(page), "controls without a name").toEqual([]);
    expect.soft(await findSmallControls(page), "controls under 44 px").toEqual([]);
    expect.soft(await findOverflowingTexts(page), "overflowing texts").toEqual([]);
  });
}
