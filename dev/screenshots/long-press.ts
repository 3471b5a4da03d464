import { expect, type Locator } from "@playwright/test";

/** Holds until the sheet opens, because a busy page can miss a press of a fixed duration. */
export async function openSheetByLongPress(target: Locator) {
  const page = target.page();
  await target.hover();
  await page.mouse.down();
  await expect(page.getByTestId("modal-sheet")).toBeVisible();
  await page.mouse.up();
}
