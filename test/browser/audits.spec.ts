import { expect, test } from "@playwright/test";
import {
  findControlsWithoutName,
  findControlsWithoutRole,
  findOverflowingTexts,
  findSmallControls,
} from "./audits";

const FAULTY_MARKUP = `
  <div tabindex="0">No role</div>
  <button style="width: 44px; height: 44px"></button>
  <button style="width: 80px; height: 43px">Small</button>
  <div style="width: 50px"><div dir="auto" style="width: 60px">Wide</div></div>`;

for (const findFaults of [
  findControlsWithoutRole,
  findControlsWithoutName,
  findSmallControls,
  findOverflowingTexts,
]) {
  test(`${findFaults.name} reports its one fault in faulty markup`, async ({ page }) => {
    await page.setContent(FAULTY_MARKUP);

    expect(await findFaults(page)).toHaveLength(1);
  });
}
