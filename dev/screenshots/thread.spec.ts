import {
  getButton,
  getVisibleText,
  openThread,
  scrollUntilVisible,
  sendMessage,
  signIn,
  signInToDeployment,
  waitForText
} from "../../test/e2e/support";
import { errorResponses } from "../../test/homeserver";
import { test } from "./fixtures";

const HISTORY_ROUTE = {
  method: "GET",
  path: "/messages",
  times: Infinity
} as const;
/** More than the first sync returns for a room, so that it brings no message. */
const HIDDEN_EVENT_COUNT = 30;

test("merged thread", async ({ page, demo, screenshots }) => {
  await signIn(page, demo);
  await openThread(page, "Mira Lindqvist");
  await screenshots.captureState("merged");
});

test("kinds of thread", async ({ page, demo, screenshots }) => {
  const titlesByState = {
    group: "Weekend hikers",
    "right-to-left": "ليلى حداد",
    "long-name": "Dr. Maria-Theresia"
  };
  await signIn(page, demo);
  for (const [stateName, title] of Object.entries(titlesByState)) {
    await openThread(page, title);
    await screenshots.captureState(stateName);
    await getButton(page, "Back").click();
  }
});

test("unsent messages", async ({
  page,
  context,
  demo,
  homeserver,
  screenshots
}) => {
  await signIn(page, demo);
  await openThread(page, "Mira Lindqvist");

  await context.setOffline(true);
  await sendMessage(page, "7:30 works, see you there");
  await waitForText(page, "Queued");
  await screenshots.captureState("offline");

  homeserver.faults.respond(
    { method: "PUT", path: "/send/", times: Infinity },
    errorResponses.internalError
  );
  await context.setOffline(false);
  await waitForText(page, "Not sent · Retry");
  await screenshots.captureState("failed");

  await getButton(page, "Delete unsent message").click();
  await waitForText(page, "Delete this message?");
  await screenshots.captureState("delete-unsent");
});

test("history", async ({ page, demo, homeserver, screenshots }) => {
  const historyResponse = homeserver.faults.holdResponse(HISTORY_ROUTE);
  await signIn(page, demo);
  await openThread(page, "Tomás");
  await scrollUntilVisible(
    getVisibleText(page, "Loading earlier messages…"),
    -400
  );
  await screenshots.captureState("history-loading");

  historyResponse.drop();
  await waitForText(page, "Couldn't load earlier messages");
  await screenshots.captureState("history-failed");

  homeserver.faults.clear();
  await getVisibleText(page, "Couldn't load earlier messages").click();
  await scrollUntilVisible(getVisibleText(page, "Crossword #603"), -400);
  await screenshots.captureState("history");
});

test("a thread whose messages are loading", async ({
  page,
  deployment,
  screenshots
}) => {
  const { contact } = await deployment.bridges.signal.createDirectChat({
    name: "Lena Fischer"
  });
  await contact.sendText("Are you there?");
  for (let index = 0; index < HIDDEN_EVENT_COUNT; index++)
    await contact.sendEvent("org.example.hidden", {});
  deployment.homeserver.faults.holdResponse(HISTORY_ROUTE);
  await signInToDeployment(page, deployment);
  await openThread(page, "Lena Fischer");
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await screenshots.captureState("loading");
});

test("new chat", async ({ page, demo, screenshots }) => {
  const chat = await demo.deployment.bridges.signal.createDirectChat({
    name: "Lena Fischer"
  });
  await signIn(page, demo);
  await openThread(page, "Lena Fischer");
  await waitForText(page, "No messages yet");
  await screenshots.captureState("empty");

  const url = "mxc://example.org/attachment";
  for (const content of [
    { msgtype: "m.image", body: "terrace.jpg", url },
    { msgtype: "m.file", body: "Tickets.pdf", url },
    { msgtype: "m.location", body: "Ramen bar", geo_uri: "geo:52.49,13.42" },
    { msgtype: "m.emote", body: "is on her way" }
  ]) {
    await chat.contact.sendEvent("m.room.message", content);
  }
  await chat.contact.redact(await chat.contact.sendText("Wrong chat"));
  await chat.bot.sendNotice("Incoming call. Use the Signal app to answer.");
  await waitForText(page, "Incoming call");
  await screenshots.captureState("message-kinds");

  await chat.user.leave();
  await waitForText(page, "This chat no longer exists");
  await screenshots.captureState("missing");
});
