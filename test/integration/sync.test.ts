import type { Deployment, DirectPortal } from "../bridges";
import { errorResponses } from "../homeserver";
import {
  MIRA,
  sendNumberedTexts,
  signInDevice,
  startTestDeployment,
  SYNC_ROUTE,
  TestDevice,
  waitUntil
} from "../support";

const DAY_MS = 24 * 60 * 60 * 1000;

let deployment: Deployment;
let chat: DirectPortal;

beforeEach(async () => {
  deployment = await startTestDeployment();
  chat = await deployment.bridges.signal.createDirectChat(MIRA);
});

test.each([30, 260])(
  "%i messages that arrived while offline appear once and in order",
  async messageCount => {
    const device = await signInDevice(deployment);
    device.setConnected(false);
    const texts = await sendNumberedTexts(chat.contact, messageCount);

    device.setConnected(true);

    await waitUntil(async () =>
      expect(await device.getTexts(chat.roomId)).toEqual(texts)
    );
    expect(
      deployment.homeserver.findRequests({ path: "/messages" })
    ).not.toEqual([]);
  }
);

test("a gap is filled after a restart", async () => {
  const device = await signInDevice(deployment);
  device.setConnected(false);
  const texts = await sendNumberedTexts(chat.contact, 60);
  deployment.homeserver.faults.respond(
    { path: "/messages", times: Infinity },
    errorResponses.badGateway
  );
  device.setConnected(true);
  await device.waitForSyncPhase("live");
  await device.manager.closeSession();

  deployment.homeserver.faults.clear();
  await device.restartApp();

  await waitUntil(async () =>
    expect(await device.getTexts(chat.roomId)).toEqual(texts)
  );
});

test("a room whose history is refused is not asked again while another gap fills", async () => {
  const refusedChat = await deployment.bridges.telegram.createDirectChat({
    name: "Jo"
  });
  const refusedRoute = { path: `${refusedChat.roomId}/messages` };
  const device = await signInDevice(deployment);
  await device.session.sync.fetchHistory(refusedChat.roomId, 1);
  device.setConnected(false);
  await sendNumberedTexts(refusedChat.contact, 21);
  const texts = await sendNumberedTexts(chat.contact, 230);
  const { faults, findRequests } = deployment.homeserver;
  const earlierRequestCount = findRequests(refusedRoute).length;
  faults.respond(
    { ...refusedRoute, times: Infinity },
    { status: 403, body: { errcode: "M_FORBIDDEN" } }
  );

  device.setConnected(true);

  await waitUntil(async () =>
    expect(await device.getTexts(chat.roomId)).toEqual(texts)
  );
  expect(findRequests(refusedRoute)).toHaveLength(earlierRequestCount + 1);
});

test("history is paged back to the start of the room", async () => {
  const texts = await sendNumberedTexts(chat.contact, 230);
  const device = await signInDevice(deployment);

  await device.session.sync.fetchHistory(chat.roomId, 1000);

  expect(await device.getTexts(chat.roomId)).toEqual(texts);
  expect(
    (await device.session.timeline.getTimelinePage(chat.roomId, null))
      .hasRemoteHistory
  ).toBe(false);
});

test("history is not fetched beyond the requested number of messages", async () => {
  await sendNumberedTexts(chat.contact, 230);
  const device = await signInDevice(deployment);

  await device.session.sync.fetchHistory(chat.roomId, 50);

  expect(await device.getTexts(chat.roomId)).toHaveLength(110);
});

test("a response is applied again without duplicates when its token could not be saved", async () => {
  const texts = await sendNumberedTexts(chat.contact, 5);
  const device = new TestDevice();
  const { openDatabase } = device.platform.databases;
  let hasFailed = false;
  device.platform.databases.openDatabase = async (name, key) => {
    const database = await openDatabase(name, key);
    return {
      ...database,
      async execute(sql, parameters) {
        if (hasFailed || !sql.includes("SET syncToken"))
          return database.execute(sql, parameters);
        hasFailed = true;
        throw new Error("database or disk is full");
      }
    };
  };

  await device.signIn(deployment);

  expect(hasFailed).toBe(true);
  expect(await device.getTexts(chat.roomId)).toEqual(texts);
});

test("sync reconnects by itself after the server returns", async () => {
  const device = await signInDevice(deployment);
  deployment.homeserver.faults.setReachable(false);
  await device.waitForSyncPhase("unreachable");
  await chat.contact.sendText("Back again");

  deployment.homeserver.faults.setReachable(true);

  await device.waitThroughBackoff(async () =>
    expect(await device.getTexts(chat.roomId)).toEqual(["Back again"])
  );
});

test("sync waits for retry_after_ms after a 429", async () => {
  const device = await signInDevice(deployment);
  deployment.homeserver.faults.respond(
    { ...SYNC_ROUTE, times: Infinity },
    errorResponses.rateLimited(DAY_MS)
  );
  await chat.contact.sendText("Hello");
  await device.waitForSyncPhase("rateLimited");
  deployment.homeserver.faults.clear();

  const refresh = device.syncNow();
  await chat.contact.sendText("Still there?");
  expect(device.session.sync.status.getValue().phase).toBe("rateLimited");

  device.platform.clock.advanceTime(DAY_MS);
  await refresh;
  expect(device.session.sync.status.getValue().phase).toBe("live");
});

test("the offline status ends on reconnecting during a 429 delay", async () => {
  const device = await signInDevice(deployment);
  deployment.homeserver.faults.respond(
    { ...SYNC_ROUTE, times: Infinity },
    errorResponses.rateLimited(DAY_MS)
  );
  await chat.contact.sendText("Hello");
  await device.waitForSyncPhase("rateLimited");
  device.setConnected(false);

  device.setConnected(true);

  expect(device.session.sync.status.getValue().phase).toBe("rateLimited");
});

test("one dropped long-poll is not reported as an unreachable server", async () => {
  const device = await signInDevice(deployment);
  const { faults, findRequests } = deployment.homeserver;
  const statusListener = jest.fn();
  await waitUntil(() =>
    expect(findRequests(SYNC_ROUTE).at(-1)?.query.timeout).toBe("30000")
  );
  device.session.sync.status.subscribe(statusListener);
  faults.dropRequest(SYNC_ROUTE);

  await chat.contact.sendText("Hello");

  await waitUntil(() => expect(statusListener).toHaveBeenCalledTimes(2));
  expect(statusListener.mock.calls.flat()).toEqual([
    { phase: "updating" },
    { phase: "live" }
  ]);
});

test("the long-poll asks the server to wait 30 s", async () => {
  await signInDevice(deployment);

  await waitUntil(() =>
    expect(
      deployment.homeserver.findRequests(SYNC_ROUTE).at(-1)?.query.timeout
    ).toBe("30000")
  );
});

test("a message dated in the future does not stay below later ones", async () => {
  const device = await signInDevice(deployment);
  await chat.contact.sendText("From the future", {
    timestamp: Date.now() + DAY_MS
  });
  await device.syncNow();

  await chat.contact.sendText("From the present");
  await device.syncNow();

  expect(await device.getTexts(chat.roomId)).toEqual([
    "From the future",
    "From the present"
  ]);
});

test.each([
  ["signal", "whatsapp"],
  ["whatsapp", "signal"]
] as const)(
  "with a slow device clock, a reply after messages on %s and then %s uses the latter",
  async (earlierNetwork, laterNetwork) => {
    const chats = {
      signal: chat,
      whatsapp: await deployment.bridges.whatsapp.createDirectChat(MIRA)
    };
    await chats[earlierNetwork].contact.sendText("Earlier", {
      timestamp: Date.now() - 120_000
    });
    await chats[laterNetwork].contact.sendText("Later", {
      timestamp: Date.now() - 60_000
    });
    const device = new TestDevice();
    device.platform.clock.advanceTime(-DAY_MS);

    await device.signIn(deployment);

    const { replyRoute } = await device.getThread(chat.roomId);
    expect(replyRoute.network).toBe(laterNetwork);
  }
);

test("malformed content is shown as unsupported and does not stop sync", async () => {
  await chat.contact.sendEvent("m.room.message", {
    msgtype: "org.example.unknown",
    body: "",
    "m.relates_to": "text",
    url: 7
  });
  await chat.contact.sendText("Fine");

  const device = await signInDevice(deployment);

  expect(
    (await device.getMessages(chat.roomId)).map(message => message.kind)
  ).toEqual(["unsupported", "text"]);
});

test("a room that the user left disappears from the inbox", async () => {
  const device = await signInDevice(deployment);

  await chat.user.leave();
  await device.syncNow();

  expect(await device.getInbox()).toEqual([]);
});
