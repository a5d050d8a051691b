import type { Page } from "@playwright/test";

const IDLE_DURATION_MS = 350;
/** Ends the wait on screens that never stop changing, such as the CPR beat. */
const TIMEOUT_MS = 3000;

/** Resolves once the DOM has not changed for `idleDurationMs`. */
export async function waitForStableLayout(
  page: Page,
  idleDurationMs = IDLE_DURATION_MS,
): Promise<void> {
  await page.evaluate(
    ({ idleMs, timeoutMs }) =>
      new Promise((resolve) => {
        let idleTimer = setTimeout(resolve, idleMs);
        new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(resolve, idleMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
        setTimeout(resolve, timeoutMs);
      }),
    { idleMs: idleDurationMs, timeoutMs: TIMEOUT_MS },
  );
}
