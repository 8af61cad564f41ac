import { defineConfig } from "@playwright/test";
import { launchOptions } from "./scripts/browser";

const PORT = 4173;

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: "75%",
  forbidOnly: true,
  timeout: 60_000,
  reporter: "dot",
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "ar-JO",
    timezoneId: "Asia/Amman",
    actionTimeout: 15_000,
    launchOptions,
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "screenshots.ts" },
  ],
  webServer: {
    command: `serve dist/preview --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PORT}`,
    env: { NO_UPDATE_CHECK: "1" },
    port: PORT,
  },
});
