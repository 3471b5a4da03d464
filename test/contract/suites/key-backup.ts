import { clientPath } from "../../homeserver";
import { expectError, type Fixtures } from "../fixtures";

const ROOM_ID = "!room:example.org";
// A session ID is base64, so it can contain a slash.
const SESSION_ID = "session/1+a";
const VERSION_PATH = clientPath`/room_keys/version`;
const KEYS_PATH = clientPath`/room_keys/keys`;
const SESSION_PATH = clientPath`/room_keys/keys/${ROOM_ID}/${SESSION_ID}`;

const backupInfo = {
  algorithm: "m.megolm_backup.v1.curve25519-aes-sha2",
  auth_data: { public_key: "key" }
};

function buildKey(firstMessageIndex: number) {
  return {
    first_message_index: firstMessageIndex,
    forwarded_count: 0,
    is_verified: false,
    session_data: { ciphertext: "data" }
  };
}

export function defineKeyBackupTests({ createClient }: Fixtures): void {
  async function createBackup() {
    const { api } = await createClient();
    const { version } = await api.post<{ version: string }>(
      VERSION_PATH,
      backupInfo
    );
    return { api, version };
  }

  test("a new account has no backup", async () => {
    const { api } = await createClient();

    await expectError(api.get(VERSION_PATH), 404, "M_NOT_FOUND");
  });

  test("a new backup is current and empty", async () => {
    const { api, version } = await createBackup();

    expect(await api.get(VERSION_PATH)).toEqual({
      ...backupInfo,
      version,
      count: 0,
      etag: "0"
    });
  });

  test("a backup's auth_data can be replaced", async () => {
    const { api, version } = await createBackup();
    const signedInfo = {
      ...backupInfo,
      auth_data: { public_key: "key", signatures: {} }
    };

    await api.put(`${VERSION_PATH}/${version}`, signedInfo);

    expect(await api.get(`${VERSION_PATH}/${version}`)).toMatchObject(
      signedInfo
    );
  });

  test("a deleted backup is not found", async () => {
    const { api, version } = await createBackup();

    await api.delete(`${VERSION_PATH}/${version}`);

    await expectError(api.get(VERSION_PATH), 404, "M_NOT_FOUND");
  });

  test("uploaded keys can be read whole, by room and by session", async () => {
    const { api, version } = await createBackup();
    const room = { sessions: { [SESSION_ID]: buildKey(0) } };

    expect(
      await api.put(KEYS_PATH, { rooms: { [ROOM_ID]: room } }, { version })
    ).toEqual({ count: 1, etag: "1" });

    expect(await api.get(KEYS_PATH, { version })).toEqual({
      rooms: { [ROOM_ID]: room }
    });
    expect(
      await api.get(clientPath`/room_keys/keys/${ROOM_ID}`, { version })
    ).toEqual(room);
    expect(await api.get(SESSION_PATH, { version })).toEqual(buildKey(0));
  });

  test("an absent session is not found", async () => {
    const { api, version } = await createBackup();

    await expectError(api.get(SESSION_PATH, { version }), 404, "M_NOT_FOUND");
  });

  test("the key with the lowest first message index is kept", async () => {
    const { api, version } = await createBackup();

    for (const index of [5, 2, 7])
      await api.put(SESSION_PATH, buildKey(index), { version });

    expect(await api.get(SESSION_PATH, { version })).toEqual(buildKey(2));
  });

  test("an upload to a replaced backup is rejected without naming the new version", async () => {
    const { api, version } = await createBackup();
    await api.post(VERSION_PATH, backupInfo);

    await expectError(
      api.put(SESSION_PATH, buildKey(0), { version }),
      403,
      "M_WRONG_ROOM_KEYS_VERSION",
      { current_version: version }
    );
  });
}
