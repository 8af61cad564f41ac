import type { Page } from "@playwright/test";
import { scaleItems } from "../src/content/scale";
import type { Activity, ActivityOf } from "../src/domain/content-schemas";
import {
  fillField,
  getControl,
  pickDate,
  pressButton,
  pressCheckbox,
  pressRadio,
  searchFor,
} from "./page-actions";

export const GOAL_TEXT = "أتعلم الإسعافات الأولية";

async function takeScale(page: Page): Promise<void> {
  await pressButton(page, "أبدأ المقياس");
  for (const { text, type, order } of scaleItems) {
    if (order === 31) await page.reload();
    await getControl(page, "heading", text).waitFor();
    await pressRadio(page, type === "S" || (type === "I" && order < 45) ? "أحب" : "لا أحب");
  }
  // The reload emptied the history, so this leads to Stage Map.
  await pressButton(page, "أتابع");
  await pressButton(page, "أتابع من حيث توقفت");
}

async function operateTool(page: Page, { tool }: ActivityOf<"task">): Promise<void> {
  switch (tool) {
    case "scale":
      return takeScale(page);
    case "occupations":
      await pressButton(page, "أتصفح المهن");
      await searchFor(page, "ممرضه");
      await getControl(page, "checkbox", "المفضلة: التمريض").check();
      return pressButton(page, "رجوع");
    case "goal":
      await pressButton(page, "أكتب هدفي");
      await fillField(page, "هدفي", GOAL_TEXT);
      await pickDate(page, "2099-05-01");
      return pressButton(page, "أحفظ الهدف");
    case "plan":
      await pressButton(page, "أضع خطتي");
      await pressButton(page, /^التمريض من المفضلة/);
      await pressButton(page, /^إضافة:/);
      return pressButton(page, "تم");
    case "path":
      await pressButton(page, "أختار مساري");
      await pressButton(page, /^المهنة:/);
      await pressButton(page, /^التمريض من المفضلة/);
      await fillField(page, "لماذا اخترتها؟", "أحب العناية بالناس");
      return pressButton(page, "أحفظ مساري");
  }
}

async function answerActivity(page: Page, activity: Activity): Promise<void> {
  switch (activity.type) {
    case "reading":
      return;
    case "task":
      return operateTool(page, activity);
    case "singleChoice":
    case "fallbackChoice":
    case "rating":
      return pressRadio(page, /./);
    case "multipleChoice":
      return pressCheckbox(page, /./);
    case "shortText":
      return fillField(page, activity.prompt, activity.example);
    case "ratingList":
      for (const [index, { label }] of activity.options.entries())
        await pressRadio(page, `${label}: ${5 - (index % 4)} من 5`);
      return;
    case "sort":
      for (const { groupId } of activity.options) {
        const group = activity.groups.find(({ id }) => id === groupId) ?? activity.groups[0];
        await pressButton(page, group?.label ?? "");
      }
      return;
    case "selfVersusOthers":
      for (const trait of ["الصبر", "الصبر", "المرح"]) {
        await pressCheckbox(page, trait);
        await pressButton(page, "التالي");
      }
      return pressCheckbox(page, "لا أعرف");
  }
}

/** Answers the open activity by tapping and typing, and moves to the next. */
export async function completeActivity(page: Page, activity: Activity): Promise<void> {
  await page.waitForURL(`/activities/${activity.id}`);
  await answerActivity(page, activity);
  // After the scale, Continue has already opened the next activity.
  if (activity.type === "task" && activity.tool === "scale") return;
  await pressButton(page, /^(التالي|إلى الملخص)$/);
}
