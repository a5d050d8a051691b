import { expect, type Locator, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { TabParams } from "@/app/navigation/routes";
import type { Language } from "@/constants/languages";
import { createI18n } from "@/services/i18n/createI18n";

type Role = Parameters<Page["getByRole"]>[0];

const SWIPE_DISTANCE_PX = 180;

/** A row's accessible name continues with its subtitle, so `label` matches the leading words. */
function createNamePattern(label: string): RegExp {
  const escapedLabel = label.replace(/[.*+?^${}()|[\]\\]/g, "\\$&").replace(/\s+/g, "\\s");
  return new RegExp(`^${escapedLabel}(\\s|$)`);
}

/** Operates the preview by role and label. `t` returns the labels of `language`. */
export class AppDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    this.t = createI18n(language).t;
  }

  getControl(label: string, role: Role = "button"): Locator {
    return this.page.getByRole(role, { name: createNamePattern(label) }).first();
  }

  async pressControl(label: string, role?: Role): Promise<void> {
    await this.getControl(label, role).click();
  }

  async openTab(tabName: keyof TabParams): Promise<void> {
    await this.pressControl(this.t(`tabs.${tabName}`), "tab");
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getControl(label, "textbox").fill(text);
  }

  async fillSearchField(text: string): Promise<void> {
    await this.page.getByRole("searchbox").fill(text);
  }

  async swipeRowLeft(label: string): Promise<void> {
    const row = this.getControl(label);
    await row.hover();
    const { x, y, width, height } = (await row.boundingBox())!;
    const start = { x: x + width - 20, y: y + height / 2 };
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    await this.page.mouse.move(start.x - SWIPE_DISTANCE_PX, start.y, { steps: 12 });
    await this.page.mouse.up();
  }

  async waitForText(text: string): Promise<void> {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  async waitForSkeleton(): Promise<void> {
    const skeleton = this.page.getByLabel(this.t("common.loading"), { exact: true });
    await expect(skeleton.filter({ visible: true }).first()).toBeVisible();
  }
}
