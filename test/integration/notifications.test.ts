import { WAKE_MESSAGE } from "../../dev/FakePushChannel";
import type { Deployment, DirectPortal } from "../bridges";
import { errorResponses } from "../homeserver";
import { MIRA, startTestDeployment, waitUntil } from "../support";
import {
  createEncryptedPortal,
  waitForUploadedKeys
} from "../support/encryption";
import {
  signInHeadlessPhone,
  type HeadlessPhone
} from "../support/headless-phone";

const HOUR_MS = 60 * 60 * 1000;

let deployment: Deployment;
let signalChat: DirectPortal, whatsappChat: DirectPortal;
let phone: HeadlessPhone;

beforeEach(async () => {
  deployment = await startTestDeployment();
  signalChat = await deployment.bridges.signal.createDirectChat(MIRA);
  whatsappChat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  await signalChat.contact.sendText("Sent before the sign-in");
  phone = await signInHeadlessPhone(deployment);
});

async function receiveText(chat: DirectPortal, text: string) {
  const eventId = await chat.contact.sendText(text);
  await phone.receivePush();
  return eventId;
}

const listAlertTitles = () =>
  phone.notifications.alerts.map(({ title }) => title);
const listAlertBodies = () =>
  phone.notifications.alerts.map(({ body }) => body);

describe("a message", () => {
  test.each(["sync", "unifiedpush"] as const)(
    "notifies when the %s channel starts the process",
    async mode => {
      await phone.stopProcess();
      await signalChat.contact.sendText("Lunch?");

      await phone.restartApp();
      await phone.channels[mode].playScript(WAKE_MESSAGE);

      expect(phone.notifications.alerts).toMatchObject([
        { title: "Mira", subtitle: "Signal", body: "Lunch?" }
      ]);
    }
  );

  test("joins the notification of its thread's other network", async () => {
    await receiveText(signalChat, "First");
    await receiveText(whatsappChat, "Second");

    expect(phone.getOnlyNotification()).toMatchObject({
      subtitle: "WhatsApp",
      conversation: { messages: [{ text: "First" }, { text: "Second" }] }
    });
  });

  test("follows the three messages before it, including the user's own", async () => {
    const ownGhost = await signalChat.joinOwnGhost();
    await signalChat.contact.sendText("Hello");
    await signalChat.contact.sendText("Lunch?");
    await ownGhost.sendText("When?");
    await phone.receivePush();
    await phone.session.threads.markThreadRead(signalChat.roomId);

    await receiveText(signalChat, "At noon");

    expect(phone.getOnlyNotification().conversation?.messages).toMatchObject([
      { senderName: "Mira", text: "Hello" },
      { senderName: "Mira", text: "Lunch?" },
      { senderName: null, text: "When?" },
      { senderName: "Mira", text: "At noon" }
    ]);
  });

  test("reveals no earlier message while the app lock is enabled", async () => {
    await phone.session.threads.markThreadRead(signalChat.roomId);
    phone.isAppLockEnabled.setValue(true);

    await receiveText(signalChat, "Lunch?");

    expect(phone.getOnlyNotification().conversation?.messages).toMatchObject([
      { text: "Lunch?" }
    ]);
  });

  test("is decrypted and notifies once while pushes overlap the long-poll", async () => {
    await waitForUploadedKeys(phone, deployment.user);
    const portal = await createEncryptedPortal(deployment);

    for (const text of ["First", "Second"]) {
      await Promise.all([portal.sendContactText(text), phone.receivePush()]);
      await Promise.all([phone.receivePush(), phone.receivePush()]);
    }

    expect(listAlertBodies()).toEqual(["First", "Second"]);
  });

  test("in a new chat notifies once its invite is accepted", async () => {
    const chat = await deployment.bridges.signal.createDirectChat(
      { name: "Jonas" },
      { acceptInvite: false }
    );

    await receiveText(chat, "New number");

    expect(listAlertTitles()).toEqual(["Jonas"]);
  });

  test("from the history of a new login does not notify", async () => {
    const chat = await deployment.bridges.signal.createDirectChat({
      name: "Jonas"
    });
    await chat.contact.sendText("Last month", {
      timestamp: Date.now() - 720 * HOUR_MS
    });
    await chat.contact.sendText("Earlier today", {
      timestamp: Date.now() - HOUR_MS
    });

    await phone.receivePush();

    expect(listAlertBodies()).toEqual([]);
  });

  test("that the user wrote in the network's own app does not notify", async () => {
    await (await whatsappChat.joinOwnGhost()).sendText("From my other phone");

    await phone.receivePush();

    expect(listAlertBodies()).toEqual([]);
  });

  test("in a thread with a muted room does not notify", async () => {
    await whatsappChat.user.muteRoom();

    await receiveText(signalChat, "Lunch?");

    expect(listAlertBodies()).toEqual([]);
  });
});

describe("a shown notification", () => {
  let eventId: string;

  beforeEach(async () => {
    eventId = await receiveText(signalChat, "The code is 4821");
  });

  function sendReply(text: string, notification = phone.getOnlyNotification()) {
    return phone.notifications.pressAction(
      notification,
      "Reply on Signal",
      text
    );
  }

  test("clears with the badge when the message is read elsewhere", async () => {
    expect(phone.notifications.badgeCount).toBe(1);

    await signalChat.user.sendReceipt(eventId);
    await phone.receivePush();

    expect(phone.notifications.shown).toEqual([]);
    expect(phone.notifications.badgeCount).toBe(0);
  });

  test("drops a deleted message without another sound", async () => {
    await signalChat.contact.redact(await receiveText(signalChat, "Oops"));
    await phone.receivePush();

    expect(phone.getOnlyNotification().body).toBe("The code is 4821");
    expect(phone.notifications.alerts).toHaveLength(2);
  });

  test("loses its text when the user hides message text", async () => {
    phone.session.preferences.updatePreferences({
      showsNotificationText: false
    });
    await phone.receivePush();

    expect(JSON.stringify(phone.getOnlyNotification())).not.toContain(
      "The code"
    );
  });

  test("does not return after it is dismissed", async () => {
    await phone.notifications.cancelAllNotifications();

    await phone.restartApp();
    await phone.receivePush();

    expect(phone.notifications.shown).toEqual([]);
  });

  test("is removed by signing out", async () => {
    await phone.manager.signOut();

    await waitUntil(() => expect(phone.notifications.shown).toEqual([]));
  });

  test("sends a reply once from a cold start", async () => {
    await phone.restartApp();

    await sendReply("Thanks");

    expect(await signalChat.getUserTexts()).toEqual(["Thanks"]);
  });

  test("sets an alarm for a reply that is written offline", async () => {
    phone.setConnected(false);

    await sendReply("Thanks");

    expect(phone.platform.wakeAlarm.triggerTs).toBeGreaterThan(
      phone.platform.clock.getTime()
    );
  });

  test("names the destination as the target of its reply action", () => {
    expect(phone.getOnlyNotification().actions?.[0]).toMatchObject({
      title: "Reply on Signal",
      targetId: signalChat.roomId
    });
  });

  test("replies on the network that it showed, whatever arrives later", async () => {
    const notification = phone.getOnlyNotification();
    await receiveText(whatsappChat, "Got it?");

    await sendReply("Thanks", notification);

    expect(await signalChat.getUserTexts()).toEqual(["Thanks"]);
    expect(await whatsappChat.getUserTexts()).toEqual([]);
  });

  test("keeps the thread's draft when it sends a reply", async () => {
    await phone.session.threads.saveDraft(signalChat.roomId, "Half a thought");

    await sendReply("Thanks");

    expect(await phone.session.threads.getDraft(signalChat.roomId)).toBe(
      "Half a thought"
    );
  });

  test("saves a reply as a draft if its bridge has disconnected", async () => {
    const notification = phone.getOnlyNotification();
    await deployment.bridges.signal.sendBridgeState("BAD_CREDENTIALS");
    await phone.receivePush();

    await sendReply("Thanks", notification);

    expect(await phone.session.threads.getDraft(signalChat.roomId)).toBe(
      "Thanks"
    );
    expect(listAlertTitles()).toContain("Reply not sent");
  });

  test("saves a reply as a draft if the bridge would run it as a command", async () => {
    await sendReply("!signal logout");

    expect(await signalChat.getUserTexts()).toEqual([]);
    expect(await phone.session.threads.getDraft(signalChat.roomId)).toBe(
      "!signal logout"
    );
    expect(listAlertTitles()).toContain("Reply not sent");
  });

  test("offers the quick replies that a Wear OS watch shows", () => {
    expect(phone.getOnlyNotification().actions?.[0]?.choices).toEqual([
      "OK",
      "On my way",
      "Can't talk now",
      "👍"
    ]);
  });

  test("marks the thread read from a cold start", async () => {
    await phone.restartApp();

    await phone.notifications.pressAction(
      phone.getOnlyNotification(),
      "Mark read"
    );

    expect(
      deployment.homeserver.findRequests({ path: "/receipt/" })
    ).toHaveLength(1);
  });
});

describe("a problem notifies once", () => {
  test("when a bridge is logged out", async () => {
    await deployment.bridges.signal.sendBridgeState("BAD_CREDENTIALS");
    await phone.receivePush();

    await deployment.bridges.signal.sendBridgeState("BAD_CREDENTIALS");
    await phone.restartApp();
    await phone.receivePush();

    expect(listAlertTitles()).toEqual(["Signal is disconnected"]);
  });

  test("when a send fails", async () => {
    deployment.homeserver.faults.respond(
      { path: "/send/", times: Infinity },
      errorResponses.internalError
    );
    await phone.sendReply(signalChat.roomId, "Hello");
    await phone.waitThroughBackoff(() => phone.getOnlyNotification());

    await phone.receivePush();

    expect(listAlertTitles()).toEqual(["Message not sent on Signal"]);
  });

  test("when the homeserver ends the session", async () => {
    deployment.homeserver.faults.respond(
      { path: "/sync", times: Infinity },
      errorResponses.softLogout
    );

    await phone.receivePush();
    expect(listAlertTitles()).toEqual(["You've been signed out"]);

    await phone.receivePush();
    expect(listAlertTitles()).toHaveLength(1);
  });
});
