import { test as baseTest, expect } from "@playwright/test";

/** Fails any test that logs a console error, throws, or sends a request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on("console", (message) => {
      if (message.type() === "error") problems.push(`Console error: ${message.text()}`);
    });
    page.on("pageerror", (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on("request", (request) => {
      if (new URL(request.url()).origin !== baseURL) problems.push(`Request to ${request.url()}`);
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});
