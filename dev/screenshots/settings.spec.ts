import {
  getButton,
  openSettings,
  signIn,
  waitForText
} from "../../test/e2e/support";
import { test } from "./fixtures";

test("settings", async ({ page, demo, screenshots }) => {
  await signIn(page, demo);
  await openSettings(page);
  await waitForText(page, "Ana Ribeiro");
  await screenshots.captureState("root");

  await getButton(page, /Appearance/).click();
  await waitForText(page, "Dark");
  await screenshots.captureState("appearance");
  await page.getByRole("radio", { name: "System" }).click();

  await getButton(page, "Sign out").click();
  await waitForText(page, "Sign out?");
  await screenshots.captureState("sign-out");
});
