import type { Page } from "@playwright/test";
import type { Deployment } from "../../test/bridges";
import {
  createCalendarText,
  createWhatsAppEventContent,
  formatCalendarTime,
  sendCalendarFile,
  sendPoll,
  sendPollEnd,
  sendUndecryptableVote,
  sendVote
} from "../../test/bridges/card-messages";
import {
  closeSheet,
  getButton,
  getField,
  getVisibleText,
  openThread,
  scrollUntilVisible,
  signIn,
  waitForText,
  signInToDeployment
} from "../../test/e2e/support";
import { errorResponses } from "../../test/homeserver";
import { test } from "./fixtures";

const DAY_MS = 24 * 60 * 60 * 1000;
const DOWNLOAD_ROUTE = { path: "/media/download/" };

const formatDaysAhead = (dayCount: number) =>
  formatCalendarTime(
    new Date(Date.now() + dayCount * DAY_MS).setHours(18, 0, 0, 0)
  );

async function openNewChat(page: Page, deployment: Deployment) {
  const chat = await deployment.bridges.whatsapp.createDirectChat({
    name: "Ines Duarte"
  });
  await chat.contact.sendText("A few things for next week");
  await signInToDeployment(page, deployment);
  await openThread(page, "Ines Duarte");
  return chat;
}

async function pressTile(page: Page, label: string) {
  await getButton(page, "Attach").click();
  await getButton(page, label).click();
}

test("answering an invite", async ({ page, demo, screenshots }) => {
  await signIn(page, demo);
  await openThread(page, "Supper club");
  await getButton(page, /^Supper at Noor's/).waitFor();
  await screenshots.captureState("invite");

  await getButton(page, /^Supper at Noor's/).click();
  await screenshots.captureState("invite-details");
  await closeSheet(page);

  await page
    .getByLabel(/^Noor de Vries, Calendar event/)
    .getByRole("button", { name: "Propose new time" })
    .click();
  await screenshots.captureState("proposal-presets");
  await getButton(page, "Pick a time").click();
  await getField(page, "Date and time").fill("2020-01-01T10:00");
  await getButton(page, "Propose this time").click();
  await screenshots.captureState("proposal-too-early");

  await getField(page, "Date and time").fill(
    `${new Date(Date.now() + 6 * DAY_MS).toISOString().slice(0, 10)}T20:00`
  );
  await getButton(page, "Propose this time").click();
  await getVisibleText(page, /^Proposed /)
    .nth(1)
    .waitFor();
  await screenshots.captureState("proposed");

  await scrollUntilVisible(getVisibleText(page, "Market run"), -400);
  await screenshots.captureState("whatsapp-event");
});

test("invite states", async ({ page, deployment, context, screenshots }) => {
  const { contact, user } = await openNewChat(page, deployment);
  const sendFile = (method: string, lines: string[], sender = contact) =>
    sendCalendarFile(
      deployment.user,
      sender,
      createCalendarText(method, lines)
    );

  await sendFile("REQUEST", [
    "UID:1",
    "SUMMARY:Choir",
    `DTSTART:${formatDaysAhead(2)}`,
    "DURATION:PT2H",
    "RRULE:FREQ=WEEKLY"
  ]);
  await sendFile("CANCEL", ["UID:1", `RECURRENCE-ID:${formatDaysAhead(9)}`]);
  await sendFile("PUBLISH", [
    "SUMMARY:Weekend on Öland",
    "DTSTART;VALUE=DATE:20250510",
    "DURATION:P2D"
  ]);
  await waitForText(page, "Ended");
  await screenshots.captureState("recurring-cancelled-ended");

  await sendFile(
    "REQUEST",
    [
      "UID:2",
      "SUMMARY:Planning the spring exhibition with the whole committee",
      `DTSTART:${formatDaysAhead(3)}`,
      "DURATION:P1D"
    ],
    user
  );
  await sendFile("COUNTER", ["UID:2", `DTSTART:${formatDaysAhead(4)}`]);
  await sendFile("REQUEST", ["DTSTART:never"]);
  await waitForText(page, "Couldn't read this as an invite");
  await screenshots.captureState("own-invite-and-files");

  await sendFile("REQUEST", [
    "SUMMARY:Call",
    `DTSTART;TZID=Office time:${formatDaysAhead(5).slice(0, -1)}`
  ]);
  await waitForText(page, "Unknown time zone");
  await contact.sendEvent(
    "m.room.message",
    createWhatsAppEventContent({
      titleHtml: "Picnic",
      start: new Date(Date.now() + DAY_MS).toISOString()
    })
  );
  const acceptButton = page
    .getByTestId("timeline")
    .getByLabel(/^Ines Duarte, Event: Picnic/)
    .getByRole("button", { name: "Accept" });
  await acceptButton.waitFor();
  await screenshots.captureState("unknown-zone");

  await context.setOffline(true);
  await acceptButton.click();
  await waitForText(page, "Queued");
  await screenshots.captureState("answer-queued");
});

test("an updated invite", async ({ page, deployment, screenshots }) => {
  const { contact } = await openNewChat(page, deployment);
  const { faults } = deployment.homeserver;
  const sendVersion = (sequence: number) =>
    sendCalendarFile(
      deployment.user,
      contact,
      createCalendarText("REQUEST", [
        "UID:1",
        `SEQUENCE:${sequence}`,
        "SUMMARY:Swimming",
        `DTSTART:${formatDaysAhead(2 + sequence)}`,
        "DURATION:PT1H",
        "RRULE:FREQ=WEEKLY;BYDAY=MO,TU,FR",
        `EXDATE:${formatDaysAhead(9)}`
      ])
    );
  await sendVersion(0);
  await getButton(page, "Accept").waitFor();

  const download = faults.holdResponse(DOWNLOAD_ROUTE);
  await sendVersion(1);
  await waitForText(page, "Loading invite…");
  await screenshots.captureState("invite-loading");

  faults.respond(
    { ...DOWNLOAD_ROUTE, times: Infinity },
    errorResponses.internalError
  );
  download.drop();
  await waitForText(page, "Couldn't load the invite");
  await screenshots.captureState("invite-download-failed");

  faults.clear();
  await getButton(page, "Retry").click();
  await waitForText(page, "Updated");
  await screenshots.captureState("invite-updated");
});

test("a refused location permission", async ({
  page,
  deployment,
  screenshots
}) => {
  await openNewChat(page, deployment);
  await page.evaluate(() =>
    sessionStorage.setItem("refusedPermission", "location")
  );
  await pressTile(page, "Location");
  await waitForText(page, "Location access is off");
  await screenshots.captureState("location-refused");

  await getButton(page, "Not now").click();
  await page.getByTestId("modal-sheet").waitFor({ state: "detached" });
});

test("polls", async ({ page, deployment, context, screenshots }) => {
  const { contact, user } = await openNewChat(page, deployment);
  await pressTile(page, "Poll");
  await getField(page, "Option 1").fill("Friday");
  await getField(page, "Option 2").fill("friday");
  await getButton(page, "Add option").click();
  await getButton(page, "Send on WhatsApp").click();
  await screenshots.captureState("poll-editor-errors");

  await getField(page, "Question").fill("Which evenings work?");
  await getField(page, "Option 2").fill(
    "Saturday, but only after the football has finished"
  );
  await page.getByRole("switch", { name: "Allow several answers" }).click();
  await getButton(page, "Send on WhatsApp").click();
  await page.getByRole("checkbox", { name: /^Friday/ }).click();
  const pollId = await sendPoll(contact, {
    question: "Train or car?",
    options: ["Train", "Car"],
    maxSelections: 2
  });
  await sendVote(contact, pollId, ["Train", "Car"]);
  await sendVote(user, pollId, ["Train"]);
  await sendPollEnd(contact, pollId);
  await sendUndecryptableVote(contact, pollId);
  await waitForText(page, "Some votes can't be decrypted");
  await screenshots.captureState("poll-own-and-closed");

  await getButton(page, "End poll").click();
  await screenshots.captureState("poll-end");
  await getButton(page, "End now").click();

  await sendPoll(contact, {
    question: "Who should chair?",
    options: ["Ana", "Ines"],
    kind: "undisclosed"
  });
  await waitForText(page, "No votes yet");
  await context.setOffline(true);
  await page.getByRole("radio", { name: "Ines" }).click();
  await waitForText(page, "Your vote is queued");
  await screenshots.captureState("poll-hidden-queued");

  deployment.homeserver.faults.respond(
    { path: "poll.response", times: Infinity },
    errorResponses.internalError
  );
  await context.setOffline(false);
  await waitForText(page, "Vote not sent");
  await screenshots.captureState("poll-vote-failed");
});

test("sharing a location", async ({ page, deployment, screenshots }) => {
  const setPositionFix = (setting: string) =>
    page.evaluate(
      value => sessionStorage.setItem("positionFix", value),
      setting
    );
  await openNewChat(page, deployment);
  await setPositionFix("pending");
  await pressTile(page, "Location");
  await screenshots.captureState("location-finding");

  await setPositionFix("failed");
  await waitForText(page, "Couldn't find your location");
  await screenshots.captureState("location-failed");

  await setPositionFix("approximate");
  await getButton(page, "Retry").click();
  await waitForText(page, "Accurate to 2 km");
  await screenshots.captureState("location-approximate");

  await setPositionFix("");
  await getButton(page, "Retry").click();
  await waitForText(page, "Accurate to 12 m");
  await screenshots.captureState("location-found");

  await getButton(page, "Send my location").click();
  await waitForText(page, "Open in maps app");
  await screenshots.captureState("location-sent");
});
