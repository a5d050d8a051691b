import { defineConfig } from "@playwright/test";
import { findChromium } from "./scripts/findChromium";

const PORT = 8083;

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    locale: "en-GB",
    timezoneId: "Europe/Zurich",
    launchOptions: {
      executablePath: findChromium(),
      // Desktop Chromium otherwise renders two hidden address-bar pages for every test.
      args: ["--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup"],
    },
  },
  projects: [
    { name: "browser", testDir: "test/browser", testMatch: "*.spec.ts" },
    { name: "screenshots", testDir: "test/screenshots", testMatch: "*.spec.ts" },
  ],
  webServer: { command: `sirv dev/dist --host 127.0.0.1 --port ${PORT} --quiet`, port: PORT },
});
