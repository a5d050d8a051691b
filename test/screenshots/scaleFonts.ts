import type { Page } from "@playwright/test";

/** The part of React's fiber node that holds the props of a DOM element's components. */
interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Approximates a system font scale by multiplying the size and line height of every text, also of
 * texts that mount later. `useWindowDimensions().fontScale` stays 1.
 */
export async function scaleFonts(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript((scale) => {
    /** react-native-web drops the scaling props, so they are read from the element's fiber. */
    function getMaxScale(element: Element): number {
      const entry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
      for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier)
          return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return Infinity;
    }

    function scaleNewTexts(): void {
      const selector = '[style*="font-size"]:not([style*="calc("])';
      for (const text of document.querySelectorAll<HTMLElement>(selector)) {
        const factor = Math.min(scale, getMaxScale(text));
        const { fontSize, lineHeight } = text.style;
        text.style.fontSize = `calc(${fontSize} * ${factor})`;
        if (lineHeight) text.style.lineHeight = `calc(${lineHeight} * ${factor})`;
      }
    }

    new MutationObserver(scaleNewTexts).observe(document, { subtree: true, childList: true });
  }, fontScale);
}
