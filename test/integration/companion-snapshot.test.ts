import { createEmptySnapshot, snapshotSchema } from "@sheaf/core/companion";
import { buildRoomUrl } from "@sheaf/mobile/src/navigation/deep-links";
import type { Deployment, DirectPortal } from "../bridges";
import type { TestPlatform } from "../fakes/test-platform";
import { errorResponses } from "../homeserver";
import { MIRA, startTestDeployment, waitUntil } from "../support";
import { HeadlessPhone, signInHeadlessPhone } from "../support/headless-phone";

const HOUR_MS = 60 * 60 * 1000;

let deployment: Deployment;
let signalChat: DirectPortal, whatsappChat: DirectPortal;
let phone: HeadlessPhone;
let widgets: TestPlatform["widgets"], watch: TestPlatform["watch"];

beforeEach(async () => {
  deployment = await startTestDeployment();
  signalChat = await deployment.bridges.signal.createDirectChat(MIRA);
  whatsappChat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  await signalChat.contact.sendText("Lunch?");
  phone = await signInHeadlessPhone(deployment);
  ({ widgets, watch } = phone.platform);
  await watch.openApp();
});

const getPublishedJson = () =>
  JSON.stringify([widgets.snapshot, watch.snapshot]);

/** Resolves once the phone has `chatCount` more threads, each with all of `texts`. */
async function receiveChats(chatCount: number, texts: string[]) {
  for (let index = 0; index < chatCount; index++) {
    const chat = await deployment.bridges.telegram.createDirectChat({
      name: `Contact ${index}`
    });
    for (const text of texts) await chat.contact.sendText(text);
  }
  await phone.receivePush();
}

describe("the widgets", () => {
  test("show a merged thread once, with a link to its latest message's room", async () => {
    await whatsappChat.contact.sendText("Or\ndinner?");

    await phone.receivePush();

    expect(widgets.snapshot).toMatchObject({
      status: "ready",
      unreadThreadCount: 1,
      unreadThreads: [
        {
          title: "Mira",
          network: { id: "whatsapp", name: "WhatsApp" },
          snippet: "Or dinner?",
          unreadCount: 2,
          url: buildRoomUrl(whatsappChat.roomId)
        }
      ]
    });
  });

  test("drop a thread after it is read", async () => {
    await phone.session.threads.markThreadRead(signalChat.roomId);

    await phone.waitThroughBackoff(() =>
      expect(widgets.snapshot).toMatchObject({
        unreadThreadCount: 0,
        unreadThreads: []
      })
    );
  });

  test.each(["muted", "archived"] as const)(
    "leave out a thread that is %s",
    async flag => {
      await phone.session.threads.setThreadFlag(signalChat.roomId, flag, true);

      await widgets.requestRefresh();

      expect(widgets.snapshot?.unreadThreads).toEqual([]);
    }
  );

  test("are not drawn again after a change that they do not show", async () => {
    const { updateCount } = widgets;

    await phone.session.threads.saveDraft(signalChat.roomId, "Half a thought");
    await phone.receivePush();

    expect(widgets.updateCount).toBe(updateCount);
  });

  test("show an avatar that is on the phone", async () => {
    const avatarUrl = await deployment.user.uploadMedia(
      Buffer.from("pixels"),
      "image/png"
    );
    const chat = await deployment.bridges.signal.createDirectChat({
      name: "Jonas",
      avatarUrl
    });
    const avatarUri = await phone.session.media.loadAvatar(avatarUrl);
    await chat.contact.sendText("Hello");

    await phone.receivePush();

    expect(widgets.snapshot?.unreadThreads).toContainEqual(
      expect.objectContaining({ title: "Jonas", avatarUri })
    );
  });

  test("receive none of the watch's messages", () => {
    expect(widgets.snapshot?.recentThreads).toEqual([]);
  });

  test("keep their rows and the time of the last update in an offline cold start", async () => {
    await phone.stopProcess();
    const stopTs = phone.platform.clock.getTime();
    phone.setConnected(false);
    phone.platform.clock.advanceTime(HOUR_MS);

    await phone.restartApp();
    await widgets.requestRefresh();

    expect(widgets.snapshot?.unreadThreads).toMatchObject([{ title: "Mira" }]);
    expect(widgets.snapshot?.staleSinceTs).toBeLessThanOrEqual(stopTs);
  });

  test("show an error, not an empty inbox, if the first sync fails", async () => {
    const { homeserver, account } = deployment;
    homeserver.faults.respond(
      { path: "/sync", times: Infinity },
      errorResponses.badGateway
    );
    const newPhone = new HeadlessPhone();
    await newPhone.manager.signInWithPassword(
      phone.session.account.homeserver,
      account.username,
      account.password
    );

    await newPhone.receivePush();

    expect(newPhone.platform.widgets.snapshot?.status).toBe("error");
  });

  test("show an error while the keystore cannot be read", async () => {
    await phone.stopProcess();
    jest
      .spyOn(phone.platform.secretStore, "getSecret")
      .mockRejectedValue(new Error("The keystore is locked"));

    await phone.restartApp();
    await widgets.requestRefresh();

    expect(widgets.snapshot).toEqual(createEmptySnapshot("error"));
  });
});

describe("the watch", () => {
  test("receives a snapshot in the shared format", () => {
    expect(snapshotSchema.parse(watch.snapshot)).toStrictEqual(watch.snapshot);
  });

  test("shows the last 10 messages across a thread's networks, oldest first", async () => {
    const texts = Array.from({ length: 10 }, (_, index) => `Message ${index}`);
    for (const [index, text] of texts.entries())
      await (index % 2 ? signalChat : whatsappChat).contact.sendText(text);

    await watch.openApp();

    const [thread] = watch.snapshot!.recentThreads;
    expect(thread?.messages.map(message => message.text)).toEqual(texts);
  });

  test("shows the pinned network as the destination", async () => {
    await phone.session.threads.pinNetwork(signalChat.roomId, "whatsapp");

    await watch.openApp();

    expect(watch.snapshot?.recentThreads[0]?.destination).toEqual({
      roomId: whatsappChat.roomId,
      network: { id: "whatsapp", name: "WhatsApp" },
      isBlocked: false
    });
  });

  test("shows the destination as blocked while its bridge is disconnected", async () => {
    await deployment.bridges.signal.sendBridgeState("BAD_CREDENTIALS");

    await phone.receivePush();

    expect(watch.snapshot?.recentThreads[0]?.destination.isBlocked).toBe(true);
  });

  test("receives the 20 latest threads within its size limit, however long their messages are", async () => {
    await receiveChats(20, Array<string>(10).fill("👍".repeat(1000)));

    const threads = watch.snapshot!.recentThreads;
    expect(threads).toHaveLength(20);
    expect(threads[0]?.row.title).toBe("Contact 19");
    expect(threads[0]?.messages).not.toEqual([]);
    expect(
      Buffer.byteLength(JSON.stringify(watch.snapshot), "utf16le")
    ).toBeLessThan(256 * 1024);
  });
});

describe("while the phone's app is on screen", () => {
  const getWatchUnreadCount = () => watch.snapshot?.unreadThreadCount;

  async function readThread() {
    phone.platform.isForeground.setValue(true);
    await phone.session.threads.markThreadRead(signalChat.roomId);
    await phone.waitThroughBackoff(() =>
      expect(widgets.snapshot?.unreadThreadCount).toBe(0)
    );
  }

  test("an open watch app follows each change", async () => {
    await readThread();

    expect(getWatchUnreadCount()).toBe(0);
  });

  test("a closed watch app is updated only once the user leaves", async () => {
    watch.closeApp();
    await readThread();
    expect(getWatchUnreadCount()).toBe(1);

    phone.platform.isForeground.setValue(false);

    await waitUntil(() => expect(getWatchUnreadCount()).toBe(0));
  });
});

describe("both", () => {
  test("keep the names but lose the text when message text is hidden", async () => {
    phone.session.preferences.updatePreferences({
      showsNotificationText: false
    });

    await waitUntil(() => expect(getPublishedJson()).not.toContain("Lunch?"));
    expect(widgets.snapshot?.unreadThreads).toMatchObject([
      { title: "Mira", snippet: "New message" }
    ]);
  });

  test("keep only the count when the app lock is enabled", async () => {
    phone.isAppLockEnabled.setValue(true);

    await waitUntil(() => expect(getPublishedJson()).not.toMatch(/Mira|Lunch/));
    expect(widgets.snapshot).toMatchObject({
      status: "locked",
      unreadThreadCount: 1
    });
  });

  test("are cleared on sign-out, even during an update", async () => {
    await Promise.all([widgets.requestRefresh(), phone.manager.signOut()]);

    const signedOut = createEmptySnapshot("signedOut");
    await waitUntil(() =>
      expect([widgets.snapshot, watch.snapshot]).toEqual([signedOut, signedOut])
    );
  });
});
