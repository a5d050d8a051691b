import { defineConfig } from "@playwright/test";
import which from "which";

const PORT = 8083;
const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH");
  return executablePath;
}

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
