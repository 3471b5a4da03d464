import type { Page } from "@playwright/test";
import {
  getButton,
  openSettings,
  signIn,
  waitForText
} from "../../test/e2e/support";
import { test } from "./fixtures";

function setScreenLock(page: Page, state: "missing" | "working" | "failing") {
  return page.evaluate(
    value => sessionStorage.setItem("screenLock", value),
    state
  );
}

test("app lock", async ({ page, demo, screenshots }) => {
  await signIn(page, demo);
  await openSettings(page);
  await getButton(page, /App lock/).click();
  const lockSwitch = page.getByRole("switch", { name: "Lock Sheaf" });

  await setScreenLock(page, "missing");
  await lockSwitch.click();
  await page.getByText("To use app lock").waitFor();
  await screenshots.captureState("no-screen-lock");

  await setScreenLock(page, "working");
  page.once("dialog", dialog => void dialog.accept());
  await lockSwitch.click();
  await waitForText(page, "Immediately");
  await screenshots.captureState("on");

  await getButton(page, /Immediately/).click();
  await waitForText(page, "After 5 minutes");
  await screenshots.captureState("delay");

  // Playwright dismisses the prompt that opens at launch.
  await page.reload();
  await waitForText(page, "Sheaf is locked");
  await screenshots.captureState("locked");

  await setScreenLock(page, "failing");
  await getButton(page, "Unlock").click();
  await page.getByRole("alert").waitFor();
  await screenshots.captureState("failed");
});
