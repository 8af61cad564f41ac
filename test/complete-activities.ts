import { screen } from "@testing-library/react-native";
import { scaleItems } from "../src/content/scale";
import type { Activity, ScaleItem, Stage } from "../src/domain/content-schemas";
import { pressButton, pressCheckbox, pressRadio, typeText } from "./render-app";

async function answerActivity(activity: Activity): Promise<void> {
  switch (activity.type) {
    case "singleChoice":
    case "rating":
      return pressRadio(/./);
    case "multipleChoice":
      return pressCheckbox(/./);
    case "shortText":
      return typeText(activity.prompt, activity.example);
    case "ratingList":
      for (const { label } of activity.options) await pressRadio(`${label}: 4 من 5`);
      return;
    case "sort":
      for (const _option of activity.options) await pressButton(activity.groups[0]?.label ?? "");
      return;
    case "selfVersusOthers":
      for (const viewpoint of ["أنا", "عائلتي", "أصدقائي", "معلميّ"]) {
        await pressRadio(viewpoint);
        await pressCheckbox("التعاون");
      }
      return;
    default:
      if (activity.required)
        throw new Error(`Cannot answer activity "${activity.id}" of type "${activity.type}"`);
  }
}

/** Answers a stage that has no tool, from its first activity to its summary. */
export async function completeActivities(stage: Stage): Promise<void> {
  for (const activity of stage.activities) {
    await answerActivity(activity);
    await pressButton(/^(التالي|إلى الملخص)$/);
  }
}

export async function answerScaleItems(
  count: number,
  isLiked: (item: ScaleItem) => boolean,
): Promise<void> {
  for (const item of scaleItems.slice(0, count)) {
    screen.getByRole("heading", { name: item.text });
    await pressRadio(isLiked(item) ? "أحب" : "لا أحب");
  }
}
