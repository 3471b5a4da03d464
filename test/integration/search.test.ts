import type { Deployment } from "../bridges";
import { buildEdit } from "../bridges/relations";
import { openNodeDatabase } from "../fakes/node-databases";
import { errorResponses } from "../homeserver";
import {
  MIRA,
  registerCleanup,
  sendNumberedTexts,
  signInDevice,
  startTestDeployment,
  waitUntil,
  type TestDevice
} from "../support";
import {
  BACKED_UP_TEXT,
  createBackedUpAccount,
  signInWithKeys
} from "../support/encryption";

const HISTORY_ROUTE = { path: "/messages" };
const OLDEST_TEXT = "A pizza on our first evening";

let deployment: Deployment;

beforeEach(async () => {
  deployment = await startTestDeployment();
});

async function findTexts(device: TestDevice, text: string) {
  const { results } = await device.session.search.searchMessages({
    text,
    network: null,
    threadId: null
  });
  return results.map(result => result.message.body);
}

function waitForResults(
  device: TestDevice,
  query: string,
  expectedTexts: string[]
) {
  return waitUntil(async () =>
    expect(await findTexts(device, query)).toEqual(expectedTexts)
  );
}

/** A chat without unread messages, so that the first sync leaves its start on the homeserver. */
async function createChatWithHistory(
  name: string,
  oldestText: string,
  messageCount = 12
) {
  const chat = await deployment.bridges.signal.createDirectChat({ name });
  await chat.contact.sendText(oldestText);
  await sendNumberedTexts(chat.contact, messageCount);
  await chat.user.sendReceipt(await chat.contact.sendText("Latest"));
  return chat;
}

describe("the whole history", () => {
  test("is downloaded on an unmetered connection, across a restart", async () => {
    await createChatWithHistory("Mira", OLDEST_TEXT, 120);
    const device = await signInDevice(deployment);
    device.platform.isUnmetered.setValue(true);
    await waitForResults(device, "50", ["Message 50"]);

    await device.restartApp();

    await waitForResults(device, "evening", [OLDEST_TEXT]);
  });

  test("waits for a request on a metered connection", async () => {
    await createChatWithHistory("Mira", OLDEST_TEXT);
    const device = await signInDevice(deployment);
    const { searchIndex } = device.session;
    await searchIndex.indexStoredMessages(new AbortController().signal);
    expect(await searchIndex.getProgress()).toMatchObject({
      incompleteRoomCount: 1,
      percent: 50
    });

    await searchIndex.startIndexing();

    expect(await findTexts(device, "dinner")).toEqual([OLDEST_TEXT]);
    expect(await searchIndex.getProgress()).toEqual({
      messageCount: 14,
      embeddedCount: 14,
      incompleteRoomCount: 0,
      percent: 100
    });
  });

  test.each([
    [403, "M_FORBIDDEN", 0],
    [500, "M_UNKNOWN", 1]
  ])(
    "skips a room that answers %i",
    async (status, errcode, incompleteRoomCount) => {
      await createChatWithHistory("Mira", OLDEST_TEXT);
      const failingChat = await createChatWithHistory("Jo", "Unavailable");
      const failingRoute = { path: `${failingChat.roomId}/messages` };
      const { faults, findRequests } = deployment.homeserver;
      faults.respond(
        { ...failingRoute, times: Infinity },
        { status, body: { errcode } }
      );
      const device = await signInDevice(deployment);

      await device.session.searchIndex.startIndexing();

      expect(await findTexts(device, "evening")).toEqual([OLDEST_TEXT]);
      expect(findRequests(failingRoute)).toHaveLength(1);
      expect(await device.session.searchIndex.getProgress()).toMatchObject({
        incompleteRoomCount
      });
    }
  );

  test("is continued after a failed request", async () => {
    await createChatWithHistory("Mira", OLDEST_TEXT);
    const device = await signInDevice(deployment);
    deployment.homeserver.faults.respond(
      HISTORY_ROUTE,
      errorResponses.badGateway
    );

    await device.session.searchIndex.startIndexing();

    expect(await findTexts(device, "evening")).toEqual([OLDEST_TEXT]);
  });

  test("has one request in flight, which does not hold up sync", async () => {
    const chats = [
      await createChatWithHistory("Mira", "One"),
      await createChatWithHistory("Jo", "Two")
    ];
    const { faults, findRequests } = deployment.homeserver;
    const listRequests = () =>
      chats.flatMap(({ roomId }) =>
        findRequests({ path: `${roomId}/messages` })
      );
    const device = await signInDevice(deployment);
    for (const { roomId } of chats)
      faults.holdResponse({ path: `${roomId}/messages` });
    device.platform.isUnmetered.setValue(true);
    await waitUntil(() => expect(listRequests()).toHaveLength(1));

    device.platform.clock.advanceTime(5000);
    await chats[0]?.contact.sendText("Just arrived");

    await waitForResults(device, "arrived", ["Just arrived"]);
    expect(listRequests()).toHaveLength(1);
  });
});

test("an arriving message is indexed without a search", async () => {
  const { contact } = await deployment.bridges.signal.createDirectChat(MIRA);
  const device = await signInDevice(deployment);
  const database = openNodeDatabase(
    `${device.platform.dataDirectory}/sheaf.db`
  );
  registerCleanup(() => database.close());

  await contact.sendText("Café");

  await waitUntil(async () =>
    expect(await database.execute("SELECT tokens FROM search_tokens")).toEqual([
      { tokens: "cafe" }
    ])
  );
});

test("a message that is edited, then redacted during a sync gap, is found in neither version", async () => {
  const { contact } = await deployment.bridges.signal.createDirectChat(MIRA);
  const eventId = await contact.sendText("gate code 4821");
  const device = await signInDevice(deployment);
  await device.session.searchIndex.startIndexing();
  await contact.sendEvent(
    "m.room.message",
    buildEdit(eventId, "gate code 9917")
  );
  await waitForResults(device, "gate", ["gate code 9917"]);
  await device.session.searchIndex.startIndexing();

  device.setConnected(false);
  await contact.redact(eventId);
  await sendNumberedTexts(contact, 30);
  device.setConnected(true);

  for (const query of ["9917", "4821", "password"])
    await waitForResults(device, query, []);
});

test("an encrypted message is found once its key arrives", async () => {
  const { recoveryKey } = await createBackedUpAccount(deployment);
  const device = await signInWithKeys(deployment);
  expect(await findTexts(device, "gate")).toEqual([]);

  await device.session.security.recovery.recoverWithKey(recoveryKey);

  await waitForResults(device, "gate", [BACKED_UP_TEXT]);
});

test("a management room is not indexed", async () => {
  const { signal } = deployment.bridges;
  const chat = await signal.createDirectChat(MIRA);
  await chat.contact.sendText("Hello");
  const { bot } = await signal.getManagementRoom();
  await bot.sendNotice("Your code is 4821");
  const device = await signInDevice(deployment);

  await device.session.searchIndex.startIndexing();

  expect(await device.session.searchIndex.getProgress()).toMatchObject({
    messageCount: 1
  });
});

test("the index works again after a hard logout has emptied it", async () => {
  const { contact } = await deployment.bridges.signal.createDirectChat(MIRA);
  const eventId = await contact.sendText("gate code 4821");
  const device = await signInDevice(deployment);
  await device.session.searchIndex.startIndexing();

  deployment.homeserver.expireTokens({
    userId: deployment.user.userId,
    softLogout: false
  });
  await device.waitForSessionStatus("expired");
  await contact.redact(eventId);
  await contact.sendText("The gate is open");
  await device.signIn(deployment);

  expect(await findTexts(device, "gate code")).toEqual(["The gate is open"]);
});

test("a reset starts the progress again and keeps the keywords searchable", async () => {
  await createChatWithHistory("Mira", OLDEST_TEXT);
  const device = await signInDevice(deployment);
  const { searchIndex } = device.session;
  await searchIndex.startIndexing();

  await searchIndex.resetIndex();

  expect(await searchIndex.getProgress()).toMatchObject({ percent: 0 });
  expect(await findTexts(device, "evening")).toEqual([OLDEST_TEXT]);
});
