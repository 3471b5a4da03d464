import {
  getButton,
  getField,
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

test("about", async ({ page, context, demo, screenshots }) => {
  await signIn(page, demo);
  // A lost connection gives the log an entry.
  await context.route("**/sync?*", route => route.abort());
  await page.reload();
  await openSettings(page);
  await getButton(page, "Sign out").scrollIntoViewIfNeeded();
  await screenshots.captureState("about", ["phone"]);

  await getButton(page, /Diagnostic log/).click();
  await waitForText(page, "Share log");
  await screenshots.captureState("log");
  await getButton(page, "Back").click();

  await getButton(page, /Licenses/).click();
  await waitForText(page, "Vosk English model");
  await screenshots.captureState("licenses");

  await getButton(page, "Ionicons, MIT").click();
  await waitForText(page, "Copyright Ionic");
  await screenshots.captureState("license");
  await getButton(page, "Back").click();

  await page.getByPlaceholder("Search by name or license").fill("Firebase");
  await screenshots.captureState("licenses-empty", ["phone"]);
});

test("long names", async ({ page, deployment, screenshots }) => {
  const { homeserver } = deployment;
  const account = {
    username: "abdulrahman.bin.mohammed.alfarsi.family.account",
    password: deployment.account.password,
    displayName: "عبد الرحمن بن محمد بن عبد العزيز الفارسي"
  };
  await homeserver.registerUser(account);
  await signIn(page, { baseUrl: homeserver.baseUrl, ...account });
  await waitForText(page, "Pick a network");
  await openSettings(page);
  await waitForText(page, account.displayName);
  await screenshots.captureState("long-names");

  await getButton(page, "Devices").click();
  await getButton(page, /Active now/).click();
  await getField(page, "Device name").fill(
    "The kitchen tablet that everyone in the family uses for recipes"
  );
  await page.keyboard.press("Enter");
  await waitForText(page, "Device renamed");
  await screenshots.captureState("long-device-name");
});
