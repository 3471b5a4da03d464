import {
  expect,
  openSignIn,
  signInToDeployment,
  submitCredentials,
  waitForText
} from "../../test/e2e/support";
import { test } from "./fixtures";

// These failures are logged on the console, so only an uncaught error fails a test.
test.use({
  consoleCheck: async ({ context }, provideFixture) => {
    const errors: Error[] = [];
    context.on("weberror", event => errors.push(event.error()));
    await provideFixture();
    expect(errors).toEqual([]);
  }
});

test("unreadable keystore", async ({ page, screenshots }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = key => {
      if (key.startsWith("secret:")) throw new Error("The keystore is locked.");
      return null;
    };
  });
  await page.goto("/");
  await waitForText(page, "Storage not available");
  await screenshots.captureState("storage-unavailable");
});

test("rendering error", async ({ page, deployment, screenshots }) => {
  const { baseUrl } = deployment.homeserver;
  await openSignIn(page, baseUrl);
  // The navigator reads this setting while it renders.
  await page.evaluate(() => {
    Storage.prototype.getItem = function (key) {
      if (key.endsWith("verificationPromptDeviceId"))
        throw new Error(`Cannot read "${key}".`);
      return this[key] ?? null;
    };
  });
  await submitCredentials(page, { baseUrl, ...deployment.account });
  await waitForText(page, "Something went wrong");
  await screenshots.captureState("crash");
});

test("full storage", async ({ page, deployment, screenshots }) => {
  const chat = await deployment.bridges.signal.createDirectChat({
    name: "Kim Berger"
  });
  await chat.contact.sendText("Are you on your way?");
  await signInToDeployment(page, deployment);
  await waitForText(page, "Are you on your way?");

  // SQLite runs in a worker, whose globals this file has no types for.
  for (const worker of page.workers())
    await worker.evaluate(
      "FileSystemSyncAccessHandle.prototype.write = () => 0"
    );
  await chat.contact.sendText("We're starting");
  await waitForText(page, "Can't save new messages");
  await screenshots.captureState("storage-full");
});
