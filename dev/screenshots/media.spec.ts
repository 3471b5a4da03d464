import { expect, type Page } from "@playwright/test";
import {
  getButton,
  getField,
  getVisibleText,
  openSettings,
  openThread,
  scrollUntilVisible,
  signIn,
  waitForSyncedInbox,
  waitForText
} from "../../test/e2e/support";
import { errorResponses } from "../../test/homeserver";
import { custardTarts } from "../demo/media/close-ups";
import { tram } from "../demo/media/landscapes";
import { renderPicture } from "../demo/media/picture";
import { test } from "./fixtures";

const THREAD_TITLE = "Lisbon in May";
const DOCUMENT = {
  name: "Rental agreement Alfama.pdf",
  mimeType: "application/pdf",
  buffer: Buffer.alloc(2_400_000)
};

async function pickFiles(
  page: Page,
  tile: "Photos" | "File",
  files: { name: string; mimeType: string; buffer: Buffer }[]
) {
  await getButton(page, "Attach").click();
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, tile).click();
  await (await fileChooser).setFiles(files);
}

test("bubbles, viewer and shared media", async ({
  page,
  demo,
  screenshots
}) => {
  await signIn(page, demo);
  await openThread(page, THREAD_TITLE);
  await expect(page.getByTestId("attachment-preview").nth(1)).toBeVisible();
  await screenshots.captureState("thread");

  await getButton(page, "Open photo").first().click();
  await expect(page.getByAltText(/terrace/)).toBeAttached();
  await screenshots.captureState("viewer");
  await page.mouse.dblclick(120, 400, { delay: 40 });
  await expect
    .poll(async () => (await page.getByAltText(/terrace/).boundingBox())?.width)
    .toBeGreaterThan(1000);
  await screenshots.captureState("viewer-zoomed", ["phone"]);
  await getButton(page, "Close").click();

  await getButton(page, "Play video").click();
  await expect(page.locator("video")).toHaveJSProperty("ended", true);
  await screenshots.captureState("viewer-video");
  await getButton(page, "Close").click();

  await scrollUntilVisible(getVisibleText(page, "Went scouting"), -300);
  await screenshots.captureState("thread-earlier");

  await getButton(page, `Details of ${THREAD_TITLE}`).click();
  await waitForText(page, "0:06");
  await screenshots.captureState("contact");
  await getVisibleText(page, "Photos, videos and files").click();
  await waitForText(page, "Photos and videos");
  await screenshots.captureState("shared");
  await getVisibleText(page, /^Files$/).click();
  await waitForText(page, "Sintra train times.pdf");
  await screenshots.captureState("shared-files");
});

test("paging in the viewer", async ({ page, demo, screenshots }) => {
  await signIn(page, demo);
  await openThread(page, THREAD_TITLE);
  await getButton(page, "Open photo").first().click();
  await expect(page.getByAltText(/terrace/)).toBeAttached();

  await page.mouse.move(60, 400);
  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 8 });
  await screenshots.captureState("viewer-paging", ["phone"]);
  await page.mouse.up();
  await expect(getButton(page, "Next photo or video")).toBeEnabled();
  await screenshots.captureState("viewer-video-paused");

  await getButton(page, "Previous photo or video").click();
  await expect(page.getByAltText(/Research/)).toBeAttached();
});

test("sending", async ({ page, demo, homeserver, screenshots }) => {
  homeserver.settings.maxUploadBytes = 5 * 1024 * 1024;
  await signIn(page, demo);
  await openThread(page, "Jonas Weber");
  await getButton(page, "Attach").click();
  await waitForText(page, "Photos");
  await screenshots.captureState("attach");
  await getButton(page, "Camera").click();
  await screenshots.captureState("attach-camera");
  await page.evaluate(() =>
    sessionStorage.setItem("refusedPermission", "camera")
  );
  await getButton(page, "Take a photo").click();
  await waitForText(page, "Open settings");
  await screenshots.captureState("camera-refused");
  await getButton(page, "Not now").click();

  await pickFiles(page, "File", [
    { ...DOCUMENT, buffer: Buffer.alloc(8_000_000) }
  ]);
  await waitForText(page, "Your server accepts files up to 5 MB");
  await screenshots.captureState("too-large");
  await getButton(page, "Close").click();

  const photos = [custardTarts, tram].map((picture, index) => ({
    name: `IMG_${index}.png`,
    mimeType: "image/png",
    buffer: renderPicture(picture)
  }));
  await pickFiles(page, "Photos", photos);
  await getField(page, "Caption").fill("Get some of these too");
  await screenshots.captureState("caption");
  await getButton(page, "Close").click();
  await waitForText(page, "Discard your caption?");
  await screenshots.captureState("caption-discard");
  await getButton(page, "Keep editing").click();

  const upload = homeserver.faults.holdResponse({
    method: "POST",
    path: "/v3/upload"
  });
  await page.getByRole("tab", { name: "IMG_1.png" }).click();
  await getButton(page, "Remove this attachment").click();
  await getButton(page, "Send attachment").click();
  await pickFiles(page, "File", [DOCUMENT]);
  await getButton(page, "Send attachment").click();
  await expect(getButton(page, "Cancel sending")).toHaveCount(2);
  await screenshots.captureState("uploading");
  upload.release();
  await expect(getButton(page, "Cancel sending")).toHaveCount(0);
  await screenshots.captureState("sent");
});

test("failed downloads", async ({ page, demo, homeserver, screenshots }) => {
  homeserver.faults.respond(
    { method: "GET", path: "/media/download/", times: Infinity },
    errorResponses.badGateway
  );
  await signIn(page, demo);
  await openThread(page, THREAD_TITLE);
  await getButton(page, "Open Sintra train times.pdf").click();
  await waitForText(page, "Couldn't download");
  await screenshots.captureState("download-failed");
  await getButton(page, "Play video").click();
  await expect(getButton(page, /Couldn't download/)).toBeVisible();
  await screenshots.captureState("viewer-failed");
  await getButton(page, "Close").click();
  await page.context().setOffline(true);
  await waitForText(page, "Downloads when you're online");
  await screenshots.captureState("offline");
});

test("storage and an incoming share", async ({ page, demo, screenshots }) => {
  await signIn(page, demo);
  await openThread(page, "Jonas Weber");
  await getButton(page, "Details of Jonas Weber").click();
  await getVisibleText(page, "Photos, videos and files").click();
  await waitForText(page, "No photos or videos");
  await screenshots.captureState("shared-empty");
  await page.reload();

  await waitForSyncedInbox(page);
  await openSettings(page);
  await getVisibleText(page, "Storage").click();
  await waitForText(page, "of 500 MB used");
  await screenshots.captureState("storage");
  await getButton(page, "Cancel").click();

  await page.evaluate(() => {
    const dataTransfer = new DataTransfer();
    dataTransfer.setData(
      "text/plain",
      "Three days in Lisbon on foot https://example.org/lisbon"
    );
    dispatchEvent(new DragEvent("drop", { dataTransfer }));
  });
  await waitForText(page, "Send to");
  await getButton(page, /^Mira Lindqvist/).click();
  await waitForText(page, "Send on Signal");
  await screenshots.captureState("incoming-share");
});
