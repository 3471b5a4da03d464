import type { FakeBridge, RemoteContact } from "../bridges";
import { MIRA, signInDevice, startTestDeployment } from "../support";

const ROOM_COUNT = 40;
const MESSAGES_PER_ROOM = 50;
const MONTH_AGO_TS = Date.now() - 30 * 24 * 60 * 60 * 1000;

async function createBackfilledChat(
  bridge: FakeBridge,
  contact: RemoteContact,
  firstTs: number
) {
  const chat = await bridge.createDirectChat(contact);
  for (let index = 0; index < MESSAGES_PER_ROOM; index++) {
    await chat.contact.sendText(`Old ${index}`, { timestamp: firstTs + index });
  }
  return chat;
}

/** Mira wrote on Signal today; a new WhatsApp login then backfills her month-old messages. */
async function createBackfillFixture() {
  const deployment = await startTestDeployment();
  const signalChat = await deployment.bridges.signal.createDirectChat(MIRA);
  await signalChat.contact.sendText("Today");
  const device = await signInDevice(deployment);
  await createBackfilledChat(deployment.bridges.whatsapp, MIRA, MONTH_AGO_TS);
  await device.syncNow();
  return { bridges: deployment.bridges, device, threadId: signalChat.roomId };
}

test("backfilled messages do not change the reply network", async () => {
  const { device, threadId } = await createBackfillFixture();

  expect(await device.getThread(threadId)).toMatchObject({
    networks: ["signal", "whatsapp"],
    lastInboundNetwork: "signal"
  });
});

test("backfilled messages are ordered by their original time", async () => {
  const { device, threadId } = await createBackfillFixture();

  expect((await device.getTexts(threadId)).slice(-3)).toEqual([
    "Old 48",
    "Old 49",
    "Today"
  ]);
});

test("backfilled rooms are listed by their original time, across inbox pages", async () => {
  const { bridges, device } = await createBackfillFixture();
  const names = Array.from(
    { length: ROOM_COUNT - 1 },
    (_, index) => `Contact ${index}`
  );
  device.setConnected(false);
  await Promise.all(
    names.map((name, index) =>
      createBackfilledChat(
        bridges.whatsapp,
        { name },
        MONTH_AGO_TS - index * 1000
      )
    )
  );

  device.setConnected(true);
  await device.syncNow();

  const firstPage = await device.session.threads.getInboxPage(null);
  const secondPage = await device.session.threads.getInboxPage(
    firstPage.nextCursor
  );
  expect(
    [...firstPage.threads, ...secondPage.threads].map(thread => thread.title)
  ).toEqual(["Mira", ...names]);
});
