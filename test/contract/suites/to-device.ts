import { clientPath } from "../../homeserver";
import type { Fixtures } from "../fixtures";
import type { TestClient } from "../test-client";

const ping = { type: "org.example.ping", content: { value: 1 } };

function sendPing(
  { api }: TestClient,
  { userId, deviceId }: { userId: string; deviceId: string }
) {
  return api.put(clientPath`/sendToDevice/${ping.type}/txn-1`, {
    messages: { [userId]: { [deviceId]: ping.content } }
  });
}

async function syncToDeviceEvents(client: TestClient) {
  return (await client.sync()).to_device?.events ?? [];
}

export function defineToDeviceTests({ createClient }: Fixtures): void {
  async function createDevices() {
    const [sender, phone] = await Promise.all([createClient(), createClient()]);
    return { sender, phone, laptop: await phone.signInAgain() };
  }

  test("an event reaches only the addressed device", async () => {
    const { sender, phone, laptop } = await createDevices();

    await sendPing(sender, phone);

    expect(await syncToDeviceEvents(phone)).toEqual([
      { ...ping, sender: sender.userId }
    ]);
    expect(await syncToDeviceEvents(laptop)).toEqual([]);
  });

  test("the wildcard addresses every device", async () => {
    const { sender, phone, laptop } = await createDevices();

    await sendPing(sender, { userId: phone.userId, deviceId: "*" });

    expect(await syncToDeviceEvents(phone)).toHaveLength(1);
    expect(await syncToDeviceEvents(laptop)).toHaveLength(1);
  });

  test("a repeated transaction ID sends nothing", async () => {
    const { sender, phone } = await createDevices();

    await sendPing(sender, phone);
    await sendPing(sender, phone);

    expect(await syncToDeviceEvents(phone)).toHaveLength(1);
  });

  test("an event is delivered again until the next token is sent", async () => {
    const { sender, phone } = await createDevices();
    const { next_batch: earlierToken } = await phone.sync();
    await sendPing(sender, phone);
    await phone.sync();

    phone.syncToken = earlierToken;

    expect(await syncToDeviceEvents(phone)).toHaveLength(1);
  });

  test("sending the next token deletes the event", async () => {
    const { sender, phone } = await createDevices();
    const { next_batch: earlierToken } = await phone.sync();
    await sendPing(sender, phone);
    await phone.sync();
    await phone.sync();

    phone.syncToken = earlierToken;

    expect(await syncToDeviceEvents(phone)).toEqual([]);
  });
}
