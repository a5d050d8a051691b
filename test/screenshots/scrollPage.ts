import type { Page } from "@playwright/test";

/** Keeps some content from the previous screenshot, which the tab bar may have covered. */
const OVERLAP_PX = 130;

/** Scrolls the frontmost scroll view down by one page. Returns false when it was at its end. */
export function scrollPage(page: Page): Promise<boolean> {
  return page.evaluate((overlapPx) => {
    let scrollView = document.elementFromPoint(innerWidth / 2, innerHeight * 0.7);
    while (scrollView && getComputedStyle(scrollView).overflowY !== "auto") {
      scrollView = scrollView.parentElement;
    }
    if (!scrollView) return false;
    const previousTop = scrollView.scrollTop;
    scrollView.scrollTop += scrollView.clientHeight - overlapPx;
    return scrollView.scrollTop > previousTop;
  }, OVERLAP_PX);
}
