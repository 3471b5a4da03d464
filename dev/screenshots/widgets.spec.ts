import path from "node:path";
import { expect } from "@playwright/test";
import { signIn, waitForSyncedInbox } from "../../test/e2e/support";
import { captureColorSchemes } from "./capture";
import { test } from "./fixtures";

const RESOURCE_DIRECTORY = path.join(__dirname, "../../build/widget-previews");
const GALLERY_SIZE = { width: 2200, height: 1190 };

for (const fontScale of [1, 1.3]) {
  test(`every state at font scale ${fontScale}`, async ({ page }) => {
    await page.setViewportSize(GALLERY_SIZE);
    await page.goto(`/widgets.html?fontScale=${fontScale}`);
    await expect(page.getByTestId("ready-large")).toContainText("more");
    await captureColorSchemes(page, `widgets-states-${fontScale * 100}`);
  });
}

test("the demo account", async ({ page, context, demo }) => {
  await signIn(page, demo);
  await waitForSyncedInbox(page);
  const gallery = await context.newPage();
  await gallery.setViewportSize({ width: 740, height: 390 });
  // Each load requests a snapshot, which has the avatars that the inbox has downloaded by then.
  await expect(async () => {
    await gallery.goto("/widgets.html");
    await expect(gallery.locator("img[src^='blob:']").first()).toBeVisible({
      timeout: 5000
    });
  }).toPass({ timeout: 60_000 });
  await captureColorSchemes(gallery, "widgets-demo");
});

test("the images for Android's widget picker", async ({ page }) => {
  for (const [colorScheme, directoryName] of [
    ["light", "drawable-nodpi"],
    ["dark", "drawable-night-nodpi"]
  ] as const) {
    await page.emulateMedia({ colorScheme });
    await page.goto("/widgets.html");
    for (const sizeName of ["small", "medium", "large"]) {
      const fileName = `widget_preview_${sizeName}.png`;
      await page.getByTestId(`ready-${sizeName}`).screenshot({
        path: path.join(RESOURCE_DIRECTORY, directoryName, fileName),
        omitBackground: true,
        style: "main { background: none !important }"
      });
    }
  }
});
