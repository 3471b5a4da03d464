import { CryptoStoreRollbackError } from "@sheaf/core/crypto/wasm";
import {
  copyStore,
  decryptAfterRestart,
  deliverRoomKey,
  MESSAGE_BODY,
  openObservedDevice,
  prepareRoomKeyDelivery,
  type RoomKeyDelivery
} from "./room-key-delivery";
import { createTemporaryDirectory } from "./temporary-directory";

const initialDirectory = createTemporaryDirectory();
let delivery: RoomKeyDelivery;

beforeAll(async () => {
  delivery = await prepareRoomKeyDelivery(initialDirectory);
});

async function countDeliveryStatements(): Promise<number> {
  let statementCount = 0;
  const bob = await openObservedDevice(
    copyStore(initialDirectory),
    () => statementCount++
  );
  await bob.receiveSync(delivery.toDeviceEvents);
  await bob.close();
  return statementCount;
}

function openFailingDevice(failingIndex: number) {
  let statementIndex = 0;
  return openObservedDevice(copyStore(initialDirectory), () => {
    if (statementIndex++ === failingIndex) throw new Error("disk I/O error");
  });
}

describe("while a room key arrives", () => {
  test("a crash at any write position loses no key", async () => {
    const directory = copyStore(initialDirectory);
    const crashDirectories: string[] = [];
    await deliverRoomKey(directory, delivery, () =>
      crashDirectories.push(copyStore(directory))
    );

    expect(crashDirectories.length).toBeGreaterThan(10);
    for (const crashDirectory of crashDirectories) {
      expect(await decryptAfterRestart(crashDirectory, delivery)).toBe(
        MESSAGE_BODY
      );
    }
  });

  test("a storage error in any statement is reported, and a reopened machine receives the key", async () => {
    const statementCount = await countDeliveryStatements();

    expect(statementCount).toBeGreaterThan(10);
    for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
      const bob = await openFailingDevice(failingIndex);
      await expect(bob.receiveSync(delivery.toDeviceEvents)).rejects.toThrow(
        CryptoStoreRollbackError
      );

      await bob.reopenMachine();
      await bob.receiveSync(delivery.toDeviceEvents);
      expect(await bob.decryptMessage(delivery.encryptedEvent)).toBe(
        MESSAGE_BODY
      );
      await bob.close();
    }
  });
});
