import { openNodeDatabase } from "../../../../test/fakes/node-databases";
import {
  createPortalSection,
  createSyntheticAccount,
  type SyntheticAccount,
  type SyntheticPortal
} from "../../../../test/support/synthetic-account";
import { parseSyncedRoom } from "../matrix";
import { CLASSIFIED_ROOMS_PER_STATEMENT } from "./reclassify-rooms";
import { saveRooms } from "./save-rooms";

function createPortals(name: string): SyntheticPortal[] {
  return Array.from(
    { length: 2 * CLASSIFIED_ROOMS_PER_STATEMENT + 10 },
    (_, index) => ({
      roomId: `!${index}`,
      network: "signal",
      remoteId: String(index),
      name: `${name} ${index}`
    })
  );
}

describe("in several batches of new and changed rooms", () => {
  const portals = createPortals("Current");
  const expectedNames = Object.fromEntries(
    portals.map(({ roomId, name }) => [roomId, name])
  );
  let account: SyntheticAccount;

  beforeEach(async () => {
    account = await createSyntheticAccount(openNodeDatabase(":memory:"));
    await account.syncPortals(
      createPortals("Previous").filter((_portal, index) => index % 2 === 0)
    );
  });

  afterEach(() => account.store.close());

  function savePortals() {
    const rooms = portals.map(portal =>
      parseSyncedRoom(portal.roomId, "join", createPortalSection(portal))
    );
    return account.store.write(transaction => saveRooms(transaction, rooms));
  }

  test("each room is stored with the name in its current state", async () => {
    await savePortals();

    const rows = await account.store.read(reader =>
      reader.selectRows<{ roomId: string; displayName: string }>(
        "SELECT roomId, displayName FROM rooms"
      )
    );
    expect(
      Object.fromEntries(rows.map(row => [row.roomId, row.displayName]))
    ).toEqual(expectedNames);
  });

  test("each room is returned once", async () => {
    const classification = await savePortals();

    expect(classification?.rooms.map(room => room.roomId).sort()).toEqual(
      portals.map(portal => portal.roomId).sort()
    );
  });
});
