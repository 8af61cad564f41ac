import type { Locator, Page } from "@playwright/test";

type Name = string | RegExp;
type Role = Parameters<Page["getByRole"]>[0];

export function getControl(page: Page, role: Role, name: Name): Locator {
  return page.getByRole(role, { name, exact: true }).first();
}

export async function pressButton(page: Page, name: Name): Promise<void> {
  await getControl(page, "button", name).click();
}

export async function pressRadio(page: Page, name: Name): Promise<void> {
  await getControl(page, "radio", name).click();
}

export async function pressCheckbox(page: Page, name: Name): Promise<void> {
  await getControl(page, "checkbox", name).click();
}

export async function fillField(page: Page, name: Name, value: string): Promise<void> {
  await getControl(page, "textbox", name).fill(value);
}

export async function searchFor(page: Page, query: string): Promise<void> {
  await page.getByRole("searchbox").fill(query);
}

export async function pickDate(page: Page, localDate: string): Promise<void> {
  await pressButton(page, /^محدد بزمن:/);
  await page.getByLabel("التاريخ", { exact: true }).fill(localDate);
  await pressButton(page, "تأكيد");
}
