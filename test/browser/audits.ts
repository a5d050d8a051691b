import type { Locator, Page } from "@playwright/test";

const CONTROL_ROLES = [
  "button",
  "checkbox",
  "link",
  "radio",
  "searchbox",
  "switch",
  "tab",
  "textbox",
] as const;
const MIN_TARGET_SIZE_PX = 44;

function getControls(page: Page, name?: RegExp): Locator {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name })).reduce((all, controls) =>
    all.or(controls),
  );
}

function listMarkup(locator: Locator): Promise<string[]> {
  return locator.evaluateAll((elements) =>
    elements.map(({ outerHTML }) => outerHTML.slice(0, 300)),
  );
}

/** react-native-web gives every enabled Pressable a tabindex of 0. */
export function findControlsWithoutRole(page: Page): Promise<string[]> {
  return listMarkup(page.locator('div[tabindex="0"]:visible:not([role], [aria-hidden="true"] *)'));
}

export function findControlsWithoutName(page: Page): Promise<string[]> {
  return listMarkup(getControls(page, /^\s*$/));
}

export function findSmallControls(page: Page): Promise<string[]> {
  return getControls(page).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((control) => {
          const name = control.ariaLabel ?? control.textContent;
          return `${name}: ${control.offsetWidth}x${control.offsetHeight} px`;
        }),
    MIN_TARGET_SIZE_PX,
  );
}

/** Returns the texts that extend sideways beyond the viewport or beyond any box around them. */
export function findOverflowingTexts(page: Page): Promise<string[]> {
  return page.locator('[dir="auto"]:visible:not([aria-hidden="true"] *)').evaluateAll((texts) => {
    const tolerancePx = 1;

    function isOverflowing(text: Element): boolean {
      const { left, right } = text.getBoundingClientRect();
      let hasOverflow = false;
      for (let parent = text.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, transform } = getComputedStyle(parent);
        // Horizontal scroll views and the map's translated markers leave the viewport by design.
        if (overflowX === "auto" || new DOMMatrix(transform).e !== 0) return false;
        const box = parent.getBoundingClientRect();
        if (box.width === 0) continue;
        hasOverflow ||= left < box.left - tolerancePx || right > box.right + tolerancePx;
      }
      return hasOverflow;
    }

    return texts.filter(isOverflowing).map((text) => text.textContent);
  });
}
