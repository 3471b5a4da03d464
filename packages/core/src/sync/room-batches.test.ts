import { openNodeDatabase } from "../../../../test/fakes/node-databases";
import {
  createSyntheticAccount,
  type SyntheticPortal
} from "../../../../test/support/synthetic-account";
import { readThreadRoomIds } from "../messages";

function createPortal(roomIndex: number, personIndex: number): SyntheticPortal {
  return {
    roomId: `!room${roomIndex}:example.org`,
    network: "signal",
    remoteId: String(roomIndex),
    name: `Person ${personIndex}`,
    phone: `+49155${50_000_000 + personIndex}`
  };
}

test("a person's rooms are committed together, however far apart they are in a large sync", async () => {
  const { store, syncPortals } = await createSyntheticAccount(
    openNodeDatabase(":memory:")
  );
  const roomIdsAfterCommits: Promise<string[]>[] = [];
  store.changes.subscribe(() => {
    roomIdsAfterCommits.push(
      store.read(reader => readThreadRoomIds(reader, "!room0:example.org"))
    );
  });

  await syncPortals([
    ...Array.from({ length: 150 }, (_, index) => createPortal(index, index)),
    createPortal(150, 0)
  ]);
  await store.close();

  expect(roomIdsAfterCommits.length).toBeGreaterThan(1);
  expect(await roomIdsAfterCommits[0]).toEqual([
    "!room0:example.org",
    "!room150:example.org"
  ]);
});
