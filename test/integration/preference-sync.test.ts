import {
  PREFERENCES_EVENT_TYPE,
  readThreadSummaries
} from "@sheaf/core/threads";
import { openNodeDatabase } from "../fakes/node-databases";
import { registerCleanup } from "../support/cleanup";
import {
  createSyntheticAccount,
  type SyntheticAccount
} from "../support/synthetic-account";

async function createDevice() {
  const account = await createSyntheticAccount(openNodeDatabase(":memory:"));
  registerCleanup(() => account.store.close());
  await account.syncPortals([
    { roomId: "!a", network: "signal", remoteId: "1", name: "Ana" },
    { roomId: "!b", network: "telegram", remoteId: "2", name: "Ana" }
  ]);
  return account;
}

async function getThread({ store }: SyntheticAccount) {
  const [thread] = await store.read(reader =>
    readThreadSummaries(reader, ["!a"])
  );
  return thread;
}

test("the echo of a merge does not undo a later unmerge", async () => {
  const device = await createDevice();
  await device.decisions.mergeThreads("!a", "!b");
  const staleEcho = await device.exportAccountData();
  await device.decisions.unmergeRooms(["!b"]);

  await device.syncRooms(staleEcho);

  expect((await getThread(device))?.networks).toEqual(["signal"]);
});

test("a separation wins over another device's later merge", async () => {
  const [device, otherDevice] = [await createDevice(), await createDevice()];
  await device.decisions.keepThreadsSeparate("!a", "!b");
  await otherDevice.decisions.mergeThreads("!a", "!b");

  await otherDevice.syncRooms(await device.exportAccountData());

  expect((await getThread(otherDevice))?.networks).toEqual(["signal"]);
});

test("another device's nickname does not overwrite a merge that it had not seen", async () => {
  const [device, otherDevice] = [await createDevice(), await createDevice()];
  await device.decisions.mergeThreads("!a", "!b");
  await otherDevice.decisions.setNickname("!a", "Sis");

  await device.syncRooms(await otherDevice.exportAccountData());

  expect(await getThread(device)).toMatchObject({
    title: "Sis",
    networks: ["signal", "telegram"]
  });
});

test("malformed fields in account data are ignored", async () => {
  const device = await createDevice();
  const content = {
    mergeGroupId: 7,
    separatedRoomIds: "!b",
    pinnedTs: {},
    changedTs: [],
    nickname: "Sis"
  };

  await device.syncRooms({
    "!a": {
      account_data: { events: [{ type: PREFERENCES_EVENT_TYPE, content }] }
    }
  });

  expect(await getThread(device)).toMatchObject({
    title: "Sis",
    pinnedNetwork: null,
    networks: ["signal"]
  });
});
