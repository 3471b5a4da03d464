import { KNOWN_NETWORKS } from "@sheaf/core/bridges";
import { signInDevice, waitUntil, type TestDevice } from "../../test/support";
import { demoThreads } from "./data";
import { dad, jonas, kwame, mira } from "./data/people";
import type { Person } from "./data/types";
import { startDemoServer, type DemoServer } from "./start-demo-server";

let server: DemoServer;

beforeAll(async () => {
  server = await startDemoServer();
});
afterAll(() => server.close());

async function getThreadWith(device: TestDevice, { name }: Person) {
  const inboxThread = (await device.getInbox()).find(
    ({ title }) => title === name
  );
  if (!inboxThread) throw new Error(`No thread has the title "${name}"`);
  return device.getThread(inboxThread.id);
}

test("each demo thread is in the inbox or the archive once, with its unread count", async () => {
  const device = await signInDevice(server.deployment);
  const expectedRows = demoThreads.map(thread => [
    "contact" in thread ? thread.contact.name : thread.name,
    thread.unreadCount ?? 0
  ]);

  await waitUntil(async () => {
    const threads = [
      ...(await device.getInbox()),
      ...(await device.getInbox({ kind: "archived" }))
    ];
    const rows = threads.map(({ title, unread }) => [title, unread]);
    expect(rows.sort()).toEqual(expectedRows.sort());
  });
});

test("the demo covers every known network", () => {
  const networks = demoThreads.flatMap(({ conversations }) =>
    conversations.map(({ network }) => network)
  );

  expect(new Set(networks)).toEqual(new Set(KNOWN_NETWORKS));
});

test("the bridge outage blocks only replies on that bridge", async () => {
  const device = await signInDevice(server.deployment);

  await waitUntil(async () => {
    expect((await getThreadWith(device, dad)).replyRoute).toMatchObject({
      status: "blocked",
      network: "sms"
    });
    expect((await getThreadWith(device, mira)).replyRoute).toMatchObject({
      status: "ready",
      network: "signal"
    });
  });
});

test("the demo has a bridge in each state", async () => {
  const { session } = await signInDevice(server.deployment);

  await session.bridges.discoverBridges();

  const states = (await session.bridges.listBridges()).map(
    bridge => bridge.state
  );
  expect(new Set(states)).toEqual(
    new Set(["found", "connecting", "connected", "error"])
  );
});

test("a contact answers the user's message", async () => {
  const device = await signInDevice(server.deployment);
  const thread = await getThreadWith(device, jonas);

  await device.sendReply(thread.id, "Where are you?");

  await waitUntil(async () =>
    expect((await device.getTexts(thread.id)).at(-1)).toBe("Home in ten")
  );
});

test("the recovery key opens the encrypted history", async () => {
  const device = await signInDevice(server.deployment);
  const thread = await getThreadWith(device, kwame);

  await device.session.security.recovery.recoverWithKey(server.recoveryKey);

  await waitUntil(async () =>
    expect(await device.getTexts(thread.id)).toContain(
      "The scans from the lake came back"
    )
  );
});
