import { parseDeepLink } from "@sheaf/mobile/src/navigation/deep-links";
import type { Deployment, DirectPortal } from "../bridges";
import { buildEdit } from "../bridges/relations";
import { MIRA, startTestDeployment, waitUntil } from "../support";
import {
  signInHeadlessPhone,
  type HeadlessPhone
} from "../support/headless-phone";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

let deployment: Deployment;
let chat: DirectPortal;
let phone: HeadlessPhone;
let eventId: string;
let dueTs: number;

beforeEach(async () => {
  deployment = await startTestDeployment();
  chat = await deployment.bridges.signal.createDirectChat(MIRA);
  eventId = await chat.contact.sendText("Bring the keys");
  phone = await signInHeadlessPhone(deployment);
  dueTs = phone.platform.clock.getTime() + HOUR_MS;
});

const listTriggers = () => [...phone.notifications.scheduledById.values()];
const listShownTitles = () =>
  phone.notifications.shown.map(({ title }) => title);

async function expireSession() {
  deployment.homeserver.expireTokens({
    userId: deployment.user.userId,
    softLogout: false
  });
  await phone.syncNow();
}

describe("a scheduled message", () => {
  let id: string;

  beforeEach(async () => {
    id = await phone.session.scheduledMessages.scheduleMessage({
      roomId: chat.roomId,
      body: "Good luck",
      sendAt: dueTs
    });
    await waitUntil(() =>
      expect(phone.platform.wakeAlarm.triggerTs).toBe(dueTs)
    );
  });

  async function startProcessByAlarm(elapsedMs = HOUR_MS) {
    await phone.stopProcess();
    phone.platform.clock.advanceTime(elapsedMs);
    await phone.restartApp();
    await phone.platform.wakeAlarm.fireAlarm();
  }

  const waitForNoAlarm = () =>
    waitUntil(() => expect(phone.platform.wakeAlarm.triggerTs).toBeNull());

  test("is sent when the alarm starts the process", async () => {
    await startProcessByAlarm();

    expect(await chat.getUserTexts()).toEqual(["Good luck"]);
  });

  test("leaves no alarm or notification after it is sent on time", async () => {
    await startProcessByAlarm();

    expect(phone.platform.wakeAlarm.triggerTs).toBeNull();
    expect(phone.notifications.alerts).toEqual([]);
  });

  test("is sent without a long-poll if no sync service runs", async () => {
    const listSyncs = () =>
      deployment.homeserver.findRequests({ path: "/sync" });
    await phone.connectGateway();
    await phone.selectPushMode("unifiedpush");
    await phone.receivePush();
    const earlierCount = listSyncs().length;

    await startProcessByAlarm();

    const timeouts = listSyncs()
      .slice(earlierCount)
      .map(({ query }) => query.timeout);
    expect(new Set(timeouts)).toEqual(new Set(["0"]));
  });

  test("is sent once when the alarm overlaps the timer of the open app", async () => {
    const { isForeground, clock, wakeAlarm } = phone.platform;
    isForeground.setValue(true);
    clock.advanceTime(HOUR_MS);

    await Promise.all([wakeAlarm.fireAlarm(), phone.receivePush()]);

    expect(await chat.getUserTexts()).toEqual(["Good luck"]);
  });

  test("sets another alarm if the phone is offline", async () => {
    phone.setConnected(false);

    await startProcessByAlarm();

    expect(phone.platform.wakeAlarm.triggerTs).toBeGreaterThanOrEqual(
      dueTs + MINUTE_MS
    );
  });

  test("is reported as late, once, after the next sync sends it", async () => {
    phone.setConnected(false);
    await startProcessByAlarm(HOUR_MS + 5 * MINUTE_MS);

    phone.setConnected(true);
    await phone.receivePush();
    await startProcessByAlarm();

    expect(await chat.getUserTexts()).toEqual(["Good luck"]);
    expect(phone.notifications.alerts).toMatchObject([
      { title: "Scheduled message sent late" }
    ]);
  });

  describe("whose bridge logged out while the process was dead", () => {
    beforeEach(async () => {
      await phone.stopProcess();
      await deployment.bridges.signal.sendBridgeState("BAD_CREDENTIALS");
      await startProcessByAlarm();
    });

    test("fails with a notification", async () => {
      expect(await chat.getUserTexts()).toEqual([]);
      expect(listShownTitles()).toContain("Scheduled message not sent");
    });

    test("loses that notification when it is cancelled", async () => {
      await phone.session.scheduledMessages.cancelMessage(id);

      await waitUntil(() =>
        expect(listShownTitles()).toEqual(["Signal is disconnected"])
      );
    });
  });

  test("asks the user to open the app if no alarm may start it", async () => {
    phone.platform.wakeAlarm.isPermitted = false;
    await phone.receivePush();
    await phone.stopProcess();

    await phone.notifications.fireDueTriggers(dueTs + MINUTE_MS);

    expect(listShownTitles()).toEqual(["Your message to Mira is due"]);
  });

  test("loses its alarm when it is cancelled", async () => {
    await phone.session.scheduledMessages.cancelMessage(id);

    await waitForNoAlarm();
  });

  test("loses its alarm on sign-out", async () => {
    await phone.manager.signOut();

    await waitForNoAlarm();
  });

  test("loses its alarm when the session expires", async () => {
    await expireSession();

    await waitForNoAlarm();
  });
});

const HIDDEN_TEXT = "Open the chat to see the message.";

function setReminder() {
  return phone.session.reminders.setReminder({
    eventId,
    roomId: chat.roomId,
    network: "signal",
    remindAt: dueTs
  });
}

describe("a reminder", () => {
  async function restartAtDueTime() {
    await phone.stopProcess();
    phone.platform.clock.advanceTime(HOUR_MS);
    await phone.restartApp();
  }

  async function fireReminder() {
    await restartAtDueTime();
    await phone.platform.wakeAlarm.fireAlarm();
    return phone.getOnlyNotification();
  }

  beforeEach(async () => {
    await setReminder();
    await waitUntil(() => expect(listTriggers()).toHaveLength(1));
  });

  test("sets the alarm", async () => {
    await waitUntil(() =>
      expect(phone.platform.wakeAlarm.triggerTs).toBe(dueTs)
    );
  });

  test("gives the system no name or text while it is pending", () => {
    expect(JSON.stringify(listTriggers())).not.toMatch(/Mira|Bring the keys/);
  });

  test("notifies once with its text when the alarm starts the process", async () => {
    await fireReminder();

    expect(phone.notifications.alerts).toMatchObject([
      { title: "Reminder: Mira", body: "Bring the keys" }
    ]);
    expect(listTriggers()).toEqual([]);
  });

  describe("whose alarm has not started the process", () => {
    beforeEach(() => phone.notifications.fireDueTriggers(dueTs + MINUTE_MS));

    test("notifies without its text", () => {
      expect(phone.notifications.alerts).toMatchObject([
        { title: "Reminder", body: HIDDEN_TEXT }
      ]);
    });

    test("gets its text silently at the next task", async () => {
      await restartAtDueTime();

      await phone.receivePush();

      expect(phone.getOnlyNotification()).toMatchObject({
        body: "Bring the keys",
        isSilent: true
      });
    });
  });

  test("links to its message", async () => {
    const { url = "" } = await fireReminder();

    expect(parseDeepLink(url)).toEqual({
      kind: "room",
      roomId: chat.roomId,
      eventId
    });
  });

  test("does not notify again after a tap", async () => {
    await phone.notifications.tapNotification(await fireReminder());

    await phone.receivePush();

    expect([...phone.notifications.shown, ...listTriggers()]).toEqual([]);
  });

  test("notifies once at the next task if its trigger has not fired", async () => {
    phone.platform.clock.advanceTime(HOUR_MS);

    await phone.receivePush();

    expect(phone.notifications.alerts).toMatchObject([
      { title: "Reminder: Mira" }
    ]);
    expect(listTriggers()).toEqual([]);
  });

  test("is completed by Done from a cold start", async () => {
    await phone.notifications.pressAction(await fireReminder(), "Done");

    expect(await phone.session.reminders.listReminders()).toEqual([]);
  });

  test("returns an hour after Snooze from a cold start", async () => {
    await phone.notifications.pressAction(
      await fireReminder(),
      "Snooze 1 hour"
    );

    const delaysInHours = listTriggers().map(
      ({ triggerTs }) => (triggerTs - dueTs) / HOUR_MS
    );
    expect(delaysInHours).toEqual([expect.closeTo(1, 1)]);
  });

  test.each(["pending", "shown"])(
    "is deleted with its message while it is %s",
    async phase => {
      if (phase === "shown") await fireReminder();

      await chat.contact.redact(eventId);
      await phone.receivePush();

      expect(await phone.session.reminders.listReminders()).toEqual([]);
      expect([...phone.notifications.shown, ...listTriggers()]).toEqual([]);
    }
  );

  test("is cancelled on sign-out", async () => {
    await phone.manager.signOut();

    await waitUntil(() => expect(listTriggers()).toEqual([]));
  });
});

describe("a reminder on a platform without an alarm", () => {
  function waitForTrigger(notification: { title?: string; body: string }) {
    return waitUntil(() =>
      expect(listTriggers()).toMatchObject([{ notification, triggerTs: dueTs }])
    );
  }

  beforeEach(async () => {
    Object.assign(phone.platform, { wakeAlarm: null });
    await setReminder();
    await waitForTrigger({ title: "Reminder: Mira", body: "Bring the keys" });
  });

  test("follows an edit of its message", async () => {
    await chat.contact.sendEvent(
      "m.room.message",
      buildEdit(eventId, "Bring the map")
    );

    await phone.receivePush();

    await waitForTrigger({ body: "Bring the map" });
  });

  test("loses its text when notifications stop showing text", async () => {
    phone.session.preferences.updatePreferences({
      showsNotificationText: false
    });

    await waitForTrigger({ body: HIDDEN_TEXT });
  });

  test("names no one after a hard logout", async () => {
    await expireSession();

    await waitForTrigger({ title: "Reminder", body: HIDDEN_TEXT });
    expect(JSON.stringify(listTriggers())).not.toContain("Bring the keys");
  });

  test("gets its text back after signing in again", async () => {
    await expireSession();
    await waitForTrigger({ body: HIDDEN_TEXT });

    await phone.signIn(deployment);

    await waitForTrigger({ body: "Bring the keys" });
  });
});
