import type { Page } from "@playwright/test";

export const BERN_POSITION = "46.948,7.447";

/** Opens the preview on the sample places. `parameters` are those of docs/preview.md. */
export async function openPreview(
  page: Page,
  parameters: Record<string, string> = {},
): Promise<void> {
  await page.goto(`/?${new URLSearchParams({ dataset: "sample", ...parameters })}`);
  await page.getByRole("tab").first().waitFor();
}
