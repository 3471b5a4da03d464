import { clientPath, type JsonObject } from "../../homeserver";
import { expectError, type Fixtures } from "../fixtures";
import { queryKeys, uploadDeviceKey } from "../key-requests";
import type { TestClient } from "../test-client";

const ALGORITHM = "signed_curve25519";

function buildKey(name: string, key = name): JsonObject {
  return { [`${ALGORITHM}:${name}`]: { key, signatures: {} } };
}

function uploadKeys({ api }: TestClient, body: JsonObject) {
  return api.post(clientPath`/keys/upload`, body);
}

async function claimKey({ api, userId, deviceId }: TestClient) {
  const response = await api.post<{
    one_time_keys: Record<string, JsonObject>;
  }>(clientPath`/keys/claim`, {
    one_time_keys: { [userId]: { [deviceId]: ALGORITHM } }
  });
  return response.one_time_keys[userId]?.[deviceId];
}

export function defineDeviceKeyTests({
  createClient,
  createSharedRoom
}: Fixtures): void {
  test("a query returns only the devices that uploaded keys", async () => {
    const { ana, ben } = await createSharedRoom();
    await ben.signInAgain();
    const key = await uploadDeviceKey(ben);

    const response = await queryKeys(ana, ben.userId);

    expect(response.device_keys).toEqual({
      [ben.userId]: {
        [ben.deviceId]: { ...key.signJson(key.json), unsigned: {} }
      }
    });
  });

  test("logout deletes the device's keys", async () => {
    const { ana, ben } = await createSharedRoom();
    await uploadDeviceKey(ben);

    await ben.api.post(clientPath`/logout`);

    expect((await queryKeys(ana, ben.userId)).device_keys).toEqual({
      [ben.userId]: {}
    });
  });

  test("a new device has no one-time or fallback keys", async () => {
    const ana = await createClient();

    expect(await ana.sync()).toMatchObject({
      device_one_time_keys_count: { [ALGORITHM]: 0 },
      device_unused_fallback_key_types: []
    });
  });

  test("the upload and sync both count the one-time keys", async () => {
    const ana = await createClient();

    const response = await uploadKeys(ana, {
      one_time_keys: { ...buildKey("a"), ...buildKey("b") }
    });

    expect(response.one_time_key_counts).toEqual({ [ALGORITHM]: 2 });
    expect((await ana.sync()).device_one_time_keys_count).toEqual({
      [ALGORITHM]: 2
    });
  });

  test("a one-time key can be claimed once", async () => {
    const ana = await createClient();
    await uploadKeys(ana, { one_time_keys: buildKey("a") });

    expect([await claimKey(ana), await claimKey(ana)]).toEqual([
      buildKey("a"),
      undefined
    ]);
  });

  test("a one-time key cannot be replaced", async () => {
    const ana = await createClient();
    await uploadKeys(ana, { one_time_keys: buildKey("a") });

    await expectError(
      uploadKeys(ana, { one_time_keys: buildKey("a", "different") }),
      400,
      "M_UNKNOWN"
    );
  });

  test("the fallback key serves every claim after the last one-time key", async () => {
    const ana = await createClient();
    await uploadKeys(ana, {
      one_time_keys: buildKey("a"),
      fallback_keys: buildKey("fallback")
    });

    const claimedKeys = [
      await claimKey(ana),
      await claimKey(ana),
      await claimKey(ana)
    ];

    expect(claimedKeys).toEqual([
      buildKey("a"),
      buildKey("fallback"),
      buildKey("fallback")
    ]);
  });

  test("a fallback key is unused until it is claimed", async () => {
    const ana = await createClient();

    await uploadKeys(ana, { fallback_keys: buildKey("fallback") });
    expect((await ana.sync()).device_unused_fallback_key_types).toEqual([
      ALGORITHM
    ]);

    await claimKey(ana);
    expect((await ana.sync()).device_unused_fallback_key_types).toEqual([]);
  });

  test("a room member's new keys change their device list", async () => {
    const { ana, ben } = await createSharedRoom();
    await ana.sync();

    await uploadDeviceKey(ben);

    expect(await ana.syncUntil(response => response.device_lists)).toEqual({
      changed: [ben.userId]
    });
  });

  test("a new login changes the user's own device list", async () => {
    const ana = await createClient();
    await ana.sync();

    await ana.signInAgain();

    expect(await ana.syncUntil(response => response.device_lists)).toEqual({
      changed: [ana.userId]
    });
  });

  test("an invited user's device list is reported as changed", async () => {
    const { ana, anaInRoom } = await createSharedRoom();
    const cleo = await createClient();
    await ana.sync();

    await anaInRoom.invite(cleo.userId);

    expect((await ana.sync()).device_lists).toEqual({ changed: [cleo.userId] });
  });

  test("joining a room reports its members' device lists as changed", async () => {
    const { ana, ben, anaInRoom } = await createSharedRoom();
    const cleo = await createClient();
    await cleo.sync();

    await anaInRoom.addMember(cleo);

    expect((await cleo.sync()).device_lists?.changed).toEqual(
      expect.arrayContaining([ana.userId, ben.userId])
    );
  });

  test("a user who leaves the last shared room is reported as left", async () => {
    const { ana, benInRoom } = await createSharedRoom();
    await ana.sync();

    await benInRoom.leave();

    expect((await ana.sync()).device_lists).toEqual({
      left: [benInRoom.userId]
    });
  });
}
