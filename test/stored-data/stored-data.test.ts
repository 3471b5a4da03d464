import { isAttachmentMessage } from "@sheaf/core/attachments";
import { openStore } from "@sheaf/core/storage";
import { registerCleanup, TestDevice } from "../support";
import { loadContent } from "../support/attachments";
import {
  CRYPTO_STORE_NAME,
  DATABASE_NAME,
  listReleaseVersions,
  readDeviceFile,
  restoreRelease
} from "./release-files";

const DUE_TS = Date.UTC(2100, 0, 1);

describe.each(listReleaseVersions())("the data of version %s", version => {
  let device: TestDevice;
  let threadId: string;

  beforeEach(async () => {
    device = new TestDevice();
    device.setConnected(false);
    restoreRelease(version, device.platform);
    await device.manager.restoreSession();
    [{ id: threadId }] = await device.getInbox();
  });

  async function readSchema(databaseName: string) {
    const store = await openStore(
      await device.platform.databases.openDatabase(databaseName, "unused")
    );
    registerCleanup(() => store.close());
    return store.read(reader =>
      reader.selectRows("SELECT name, sql FROM sqlite_schema ORDER BY name")
    );
  }

  test("migrates to the schema of a new database", async () => {
    await device.manager.closeSession();

    expect(await readSchema(DATABASE_NAME)).toEqual(await readSchema("new.db"));
  });

  test("keeps the inbox with its merge, nickname, pin and unread counts", async () => {
    expect(await device.getInbox()).toMatchObject([
      {
        title: "Mimi",
        networks: ["whatsapp", "signal"],
        flags: { pinned: true },
        unread: 3
      },
      { title: "Ana K.", networks: ["signal"], unread: 1 },
      { title: "Ana K.", networks: ["whatsapp"], unread: 1 }
    ]);
  });

  test("keeps the pinned reply network", async () => {
    expect((await device.getThread(threadId)).pinnedNetwork).toBe("whatsapp");
  });

  test("keeps the decrypted, edited and unsent messages in order", async () => {
    expect(await device.getMessages(threadId)).toMatchObject([
      { body: "The gate code is 4821", network: "whatsapp" },
      { body: "Ring twice", network: "whatsapp" },
      { body: "Dinner on Friday", editCount: 1, reactions: [{ key: "👍" }] },
      { body: "See you there", network: "signal", sendState: "queued" },
      { kind: "file", network: "signal", sendState: "queued" }
    ]);
  });

  test("keeps the content of an unsent file", async () => {
    const messages = await device.getMessages(threadId);
    const { details } = messages.find(isAttachmentMessage);

    expect(String(await loadContent(device, details.source))).toBe("Soup");
  });

  test("keeps the draft", async () => {
    expect(await device.session.threads.getDraft(threadId)).toBe(
      "Shall I bring"
    );
  });

  test("keeps the scheduled message", async () => {
    expect(await device.session.scheduledMessages.listMessages()).toMatchObject(
      [{ body: "Happy new year", network: "signal", sendAt: DUE_TS }]
    );
  });

  test("keeps the reminder", async () => {
    expect(await device.session.reminders.listReminders()).toMatchObject([
      { message: { body: "Dinner on Friday" }, remindAt: DUE_TS }
    ]);
  });

  test("keeps the transcript", async () => {
    const [, voiceThread] = await device.getInbox();
    const [{ eventId }] = await device.getMessages(voiceThread.id);

    expect(
      await device.session.transcription.getTranscript(eventId)
    ).toMatchObject({ status: "done", text: "see you at the station" });
  });

  test("does not suggest the rejected merge again", async () => {
    const { suggestions } = await device.session.contacts.getSuggestions();

    expect(suggestions).toEqual([]);
  });

  test("keeps the search index", async () => {
    const page = await device.session.search.searchMessages({
      text: "gate",
      network: null,
      threadId: null
    });

    expect(page.results[0].message.body).toBe("The gate code is 4821");
  });

  test("keeps the preferences", () => {
    expect(device.session.preferences.getValue().sendsReadReceipts).toBe(false);
  });

  test("keeps the device verified", async () => {
    expect(await device.session.security.trust.isDeviceVerified()).toBe(true);
  });

  describe("in the crypto store", () => {
    let sdk, machine;

    beforeEach(async () => {
      const { userId, deviceId } = device.session.account;
      const { cryptoRuntime } = device.platform;
      await device.manager.closeSession();
      const store = await cryptoRuntime.openStore(CRYPTO_STORE_NAME, "unused");
      registerCleanup(() => store.close());
      sdk = await cryptoRuntime.loadSdk();
      machine = await sdk.OlmMachine.initFromStore(
        new sdk.UserId(userId),
        new sdk.DeviceId(deviceId),
        store.handle
      );
      registerCleanup(() => machine.close());
    });

    test("keeps the room key", async () => {
      const { encryptedEvent } = readDeviceFile(version);

      const result = await machine.decryptRoomEvent(
        JSON.stringify(encryptedEvent),
        new sdk.RoomId(encryptedEvent.room_id),
        new sdk.DecryptionSettings(sdk.TrustRequirement.Untrusted)
      );

      expect(JSON.parse(result.event).content.body).toBe("Ring twice");
    });

    test("keeps the private cross-signing keys", async () => {
      expect(await machine.crossSigningStatus()).toMatchObject({
        hasMaster: true,
        hasSelfSigning: true,
        hasUserSigning: true
      });
    });

    test("keeps the backup key", async () => {
      const { decryptionKey } = await machine.getBackupKeys();

      expect(decryptionKey).toBeInstanceOf(sdk.BackupDecryptionKey);
    });
  });
});
