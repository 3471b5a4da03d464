import type { InboxFilter, ThreadFlag } from "@sheaf/core/threads";
import type { Deployment, DirectChat } from "../bridges";
import { clientPath, errorResponses } from "../homeserver";
import {
  MIRA,
  signInDevice,
  startTestDeployment,
  waitUntil,
  type TestDevice
} from "../support";

let deployment: Deployment;
let signalChat: DirectChat, whatsappChat: DirectChat, jonasChat: DirectChat;
let device: TestDevice;

beforeEach(async () => {
  deployment = await startTestDeployment();
  const { signal, whatsapp } = deployment.bridges;
  signalChat = await signal.createDirectChat(MIRA);
  whatsappChat = await whatsapp.createDirectChat(MIRA);
  jonasChat = await signal.createDirectChat({ name: "Jonas" });
  await jonasChat.contact.sendText("Hello");
  device = await signInDevice(deployment);
});

function setMiraFlag(flag: ThreadFlag, isSet: boolean) {
  return device.session.threads.setThreadFlag(signalChat.roomId, flag, isSet);
}

async function getMiraFlags(targetDevice = device) {
  return (await targetDevice.getThread(signalChat.roomId)).flags;
}

async function listTitles(filter: InboxFilter = { kind: "all" }) {
  const page = await device.session.threads.getInboxPage(null, filter);
  return page.threads.map(thread => thread.title);
}

function fetchPushRule(kind: "override" | "room", ruleId: string) {
  return deployment.user.api.get(
    clientPath`/pushrules/global/${kind}/${ruleId}`
  );
}

test("a pinned thread comes before a more recent one", async () => {
  await setMiraFlag("pinned", true);

  expect(await listTitles()).toEqual(["Mira", "Jonas"]);
});

test.each([
  ["pinned", "m.favourite"],
  ["archived", "m.lowpriority"]
] as const)("%s is the tag %s on each room", async (flag, tag) => {
  await setMiraFlag(flag, true);

  await waitUntil(async () => {
    for (const { user } of [signalChat, whatsappChat])
      expect(await user.getAccountData("m.tag")).toEqual({
        tags: { [tag]: {} }
      });
  });
});

test("muting adds a silent override rule for each room", async () => {
  await setMiraFlag("muted", true);

  for (const { roomId } of [signalChat, whatsappChat]) {
    expect(
      await waitUntil(() => fetchPushRule("override", roomId))
    ).toMatchObject({
      conditions: [{ kind: "event_match", key: "room_id", pattern: roomId }],
      actions: []
    });
  }
});

test("unmuting deletes the rule that a bridge created", async () => {
  await whatsappChat.user.muteRoom();
  await device.syncNow();

  await setMiraFlag("muted", false);

  await waitUntil(() =>
    expect(fetchPushRule("room", whatsappChat.roomId)).rejects.toMatchObject({
      status: 404
    })
  );
});

test.each(["pinned", "muted", "archived", "markedUnread"] as const)(
  "%s, set offline, reaches another device after a restart",
  async flag => {
    const otherDevice = await signInDevice(deployment);
    device.setConnected(false);
    await setMiraFlag(flag, true);

    await device.restartApp();
    device.setConnected(true);

    await waitUntil(async () =>
      expect(await getMiraFlags(otherDevice)).toMatchObject({ [flag]: true })
    );
  }
);

test("a sync does not undo a change that is still being uploaded", async () => {
  deployment.homeserver.faults.respond(
    { path: "/tags/" },
    errorResponses.rateLimited(60_000)
  );
  await setMiraFlag("pinned", true);

  for (const { user } of [signalChat, whatsappChat])
    await user.addTag("u.work");
  await device.syncNow();

  expect(await getMiraFlags()).toMatchObject({ pinned: true });
});

test("an archived thread moves to its own list", async () => {
  await setMiraFlag("archived", true);

  expect(await listTitles()).toEqual(["Jonas"]);
  expect(await listTitles({ kind: "archived" })).toEqual(["Mira"]);
});

test("archiving a pinned thread unpins it", async () => {
  await setMiraFlag("pinned", true);

  await setMiraFlag("archived", true);

  expect(await getMiraFlags()).toMatchObject({ pinned: false, archived: true });
});

test.each([
  ["pinned", true],
  ["muted", true],
  ["archived", false]
] as const)(
  "after a merge with a plain thread, %s is %s",
  async (flag, expected) => {
    await setMiraFlag(flag, true);

    await device.session.contacts.mergeThreads(
      signalChat.roomId,
      jonasChat.roomId
    );

    expect(await getMiraFlags()).toMatchObject({ [flag]: expected });
  }
);

test("reading a thread clears its unread mark", async () => {
  await setMiraFlag("markedUnread", true);

  await device.session.threads.markThreadRead(whatsappChat.roomId);

  expect(await getMiraFlags()).toMatchObject({ markedUnread: false });
});

test.each(["muted", "archived"] as const)(
  "the unread total leaves out a thread that is %s",
  async flag => {
    await device.session.threads.setThreadFlag(jonasChat.roomId, flag, true);

    expect(await device.session.threads.countUnreadThreads()).toBe(0);
  }
);

test("the unread filter includes a thread that is marked unread", async () => {
  expect(await listTitles({ kind: "unread" })).toEqual(["Jonas"]);

  await setMiraFlag("markedUnread", true);

  expect(await listTitles({ kind: "unread" })).toEqual(["Jonas", "Mira"]);
});

test("a network filter matches any room of a thread", async () => {
  expect(await listTitles({ kind: "network", network: "whatsapp" })).toEqual([
    "Mira"
  ]);
});
