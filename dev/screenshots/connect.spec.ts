import type { Page } from "@playwright/test";
import { Resvg } from "@resvg/resvg-js";
import { LOGIN_INPUTS, OWN_PHONE_NUMBER, RoomMember } from "../../test/bridges";
import {
  getButton,
  getField,
  signInToDeployment,
  waitForText
} from "../../test/e2e/support";
import { test } from "./fixtures";

const CAPTCHA_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="180" fill="none" stroke="#223" stroke-width="9">
  <path d="M60 40l8 100M120 35l-56 60 62 40M160 50h66l-40 92M260 140l8-95 34 60 36-56 2 94M410 145l6-105-50 72h72"/>
</svg>`;

test.beforeEach(async ({ page, deployment }) => {
  for (const bridge of Object.values(deployment.bridges)) {
    bridge.logins.loginsById.clear();
    await bridge.startBot();
  }
  await signInToDeployment(page, deployment);
});

async function submitField(page: Page, label: string, text: string) {
  await getField(page, label).fill(text);
  await getButton(page, "Continue").click();
}

test("codes", async ({ page, context, deployment, screenshots }) => {
  const { logins } = deployment.bridges.whatsapp;
  await getButton(page, /WhatsApp/).click();
  await waitForText(page, "Scan the QR code");
  await screenshots.captureState("qr");

  await context.setOffline(true);
  await waitForText(page, "The code appears");
  await screenshots.captureState("offline");
  await context.setOffline(false);

  await logins.getPendingLogin().timeOutLogin();
  await waitForText(page, "This code has expired");
  await screenshots.captureState("expired");

  await getButton(page, "Get a new code").click();
  await getButton(page, "Use a pairing code").click();
  await submitField(page, "Phone number", "0155 5000 0009");
  await waitForText(page, "Invalid value");
  await screenshots.captureState("invalid-input");

  await submitField(page, "Phone number", OWN_PHONE_NUMBER);
  await waitForText(page, "Input the pairing code");
  await screenshots.captureState("pairing-code");

  await logins.getPendingLogin().completeStep();
  await waitForText(page, "Go to inbox");
  await screenshots.captureState("connected");
});

test("inputs", async ({ page, deployment, screenshots }) => {
  const { gmessages } = deployment.bridges;
  await getButton(page, /Telegram/).click();
  await submitField(page, "Phone number", OWN_PHONE_NUMBER);
  await getButton(page, "Scan a code").click();
  await screenshots.captureState("scanner");
  await getButton(page, "Click to simulate a scan").click();
  await getButton(page, "Continue").click();
  await getField(page, "Password").fill(LOGIN_INPUTS.password);
  await screenshots.captureState("password");
  await getButton(page, "Back").click();

  await getButton(page, /Google Messages/).click();
  await getField(page, "Cookies").fill(LOGIN_INPUTS.cookies);
  await screenshots.captureState("cookies");
  await getButton(page, "Continue").click();
  await waitForText(page, "Tap the emoji");
  await getButton(page, /Bridge messages/).click();
  await screenshots.captureState("emoji");
  await gmessages.logins
    .getPendingLogin()
    .failLogin("Incorrect emoji chosen on phone");
  await waitForText(page, "Couldn't connect");
  await screenshots.captureState("failed");
});

test("flows", async ({ page, deployment, screenshots }) => {
  const { mattermost } = deployment.bridges;
  mattermost.logins.flows = {
    ...mattermost.logins.flows,
    team: {
      description: "Log in through your team",
      steps: [
        { prompt: "You belong to several teams. Which one should be bridged?" }
      ]
    }
  };
  await getButton(page, /Mattermost/).click();
  await waitForText(page, "How do you want to log in?");
  await screenshots.captureState("flows");
  await getButton(page, /through your team/).click();
  await waitForText(page, "several teams");
  await screenshots.captureState("unrecognized");

  const { bot, commands } = mattermost;
  const room = new RoomMember(bot, commands.managementRoomId ?? "");
  await room.sendEvent("m.room.message", {
    msgtype: "m.image",
    body: "captcha.png",
    url: await bot.uploadMedia(
      new Resvg(CAPTCHA_SVG).render().asPng(),
      "image/png"
    )
  });
  await room.sendNotice("Please enter your Captcha");
  await getField(page, "Captcha").waitFor();
  await screenshots.captureState("captcha");
});

test("silent bridge", async ({ page, deployment, screenshots }) => {
  deployment.bridges.signal.commands.pauseBot();
  await getButton(page, /Signal/).click();
  await screenshots.captureState("loading");

  await getButton(page, "Try again").waitFor({ timeout: 60_000 });
  await screenshots.captureState("not-answering");

  await getButton(page, "Back").click();
  await screenshots.captureState("not-responding-in-list");
});
