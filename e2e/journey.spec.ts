import { expect } from "@playwright/test";
import { stages } from "../src/content/stages";
import { completeActivity, GOAL_TEXT } from "./complete-activity";
import { test } from "./fixtures";
import { fillField, getControl, pressButton, pressCheckbox, pressRadio } from "./page-actions";

test("goes from a fresh install through ten stages to the shared summary", async ({ page }) => {
  test.setTimeout(600_000);
  await page.goto("/");
  await pressRadio(page, "التاسع");
  await fillField(page, /اسمي/, "سامي");
  await pressButton(page, "أبدأ");

  for (const stage of stages) {
    await pressButton(page, `أبدأ المرحلة ${stage.number}`);
    await pressButton(page, "أبدأ");
    for (const activity of stage.activities) await completeActivity(page, activity);
    await pressButton(page, stage.number < stages.length ? "إلى المراحل" : "إلى ملفي");
  }
  await pressButton(page, "مشاركة");

  await expect(page.getByRole("dialog")).toContainText(
    new RegExp(`سامي.*التمريض.*SIR.*${GOAL_TEXT}`, "s"),
  );
});

test("goes from the result through comparison, plan and path to the report", async ({ page }) => {
  await page.goto("/portfolio?seed=stage-10");
  await pressButton(page, "عرض: ميولي");
  await pressRadio(page, "دون جامعة");
  const compareToggles = page.getByRole("checkbox", { name: /^المقارنة:/ });
  await compareToggles.nth(0).check();
  await compareToggles.nth(1).check();
  await pressButton(page, "عرض");

  const label = await getControl(page, "button", /^أختارها:/).getAttribute("aria-label");
  const name = label?.replace("أختارها: ", "");
  await pressButton(page, `أضع خطة: ${name}`);
  await pressButton(page, /^إضافة:/);
  await pressCheckbox(page, /./);
  await pressButton(page, "تم");

  await pressButton(page, `أختارها: ${name}`);
  await fillField(page, "لماذا اخترتها؟", "<b>تناسبني</b>");
  await pressButton(page, "أحفظ مساري");
  await page.goto("/portfolio");
  await pressButton(page, "تقرير للطباعة");

  const report = page.frameLocator("iframe").locator("body");
  await expect(report).toContainText(`خطتي نحو ${name}`);
  await expect(report).toContainText("<b>تناسبني</b>");
});

test("a double tap answers one scale item", async ({ page }) => {
  await page.goto("/scale?seed=stage-4");
  await getControl(page, "radio", "أحب").dblclick({ delay: 30 });

  await expect(page.getByRole("progressbar")).toHaveAttribute("aria-valuenow", "2");
});
