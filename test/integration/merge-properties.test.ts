import { readSuggestions } from "@sheaf/core/contacts";
import { createTimelineService } from "@sheaf/core/messages";
import { readThreadSummaries } from "@sheaf/core/threads";
import { selectValues } from "@sheaf/core/storage";
import fc from "fast-check";
import { openNodeDatabase } from "../fakes/node-databases";
import {
  createPortalSection,
  createSyntheticAccount,
  type SyntheticAccount,
  type SyntheticPortal
} from "../support/synthetic-account";

type RoomIds = string[];

const arrivalArbitrary = fc.record({
  action: fc.constant("arrive" as const),
  sortKey: fc.nat(9),
  network: fc.constantFrom(
    "signal" as const,
    "signal" as const,
    "telegram" as const
  ),
  remoteId: fc.nat(5).map(String),
  name: fc.constantFrom("Ana K.", "Ana Keller", "+4915550000001"),
  phone: fc.constantFrom(null, "+4915550000001", "+4915550000002"),
  isGroup: fc.nat(5).map(value => value === 3)
});
const decisionArbitrary = fc.record({
  action: fc.constantFrom(
    "merge" as const,
    "unmerge" as const,
    "reject" as const
  ),
  firstIndex: fc.nat(50),
  secondIndex: fc.nat(50)
});
const stepsArbitrary = fc.array(fc.oneof(arrivalArbitrary, decisionArbitrary), {
  minLength: 10,
  maxLength: 18
});

type ValueOf<Arbitrary> =
  Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What the user has decided, kept independently of the code under test. */
class DecisionModel {
  readonly portals: SyntheticPortal[] = [];
  /** The pairs that the user has merged, or has left together in an unmerge. */
  readonly confirmedPairs = new Set<string>();
  readonly separatedPairs = new Set<string>();

  confirmRooms(roomIds: RoomIds) {
    for (const pair of listPairIds(roomIds, roomIds)) {
      this.confirmedPairs.add(pair);
      this.separatedPairs.delete(pair);
    }
  }

  separateRooms(first: RoomIds, second: RoomIds) {
    for (const pair of listPairIds(first, second))
      this.separatedPairs.add(pair);
  }

  areLinked(first: SyntheticPortal, second: SyntheticPortal): boolean {
    if (first.isGroup || second.isGroup) return false;
    const hasSamePhone =
      first.network === "signal" &&
      first.phone !== null &&
      first.phone === second.phone;
    const isExactMatch =
      first.network === second.network &&
      (first.remoteId === second.remoteId || hasSamePhone);
    return (
      isExactMatch ||
      this.confirmedPairs.has(getPairId(first.roomId, second.roomId))
    );
  }

  /** The rooms of `thread` that a chain of links connects to its first room. */
  listLinkedRooms(thread: RoomIds): RoomIds {
    const portals = this.portals.filter(portal =>
      thread.includes(portal.roomId)
    );
    const linkedPortals = new Set(portals.slice(0, 1));
    for (const linkedPortal of linkedPortals) {
      for (const portal of portals)
        if (this.areLinked(linkedPortal, portal)) linkedPortals.add(portal);
    }
    return [...linkedPortals].map(portal => portal.roomId).sort();
  }

  listSeparatedPairs(first: RoomIds, second: RoomIds): string[] {
    return listPairIds(first, second).filter(pair =>
      this.separatedPairs.has(pair)
    );
  }
}

function getPairId(...roomIds: RoomIds): string {
  return roomIds.sort().join();
}

function listPairIds(first: RoomIds, second: RoomIds): string[] {
  return first.flatMap(firstId =>
    second.map(secondId => getPairId(firstId, secondId))
  );
}

function listRoomIds(thread: { rooms: { roomId: string }[] }): RoomIds {
  return thread.rooms.map(room => room.roomId).sort();
}

function readThreads({ store }: SyntheticAccount): Promise<RoomIds[]> {
  return store.read(async reader => {
    const threadIds = await selectValues<string>(
      reader,
      "SELECT id FROM threads"
    );
    const threads = await readThreadSummaries(reader, threadIds);
    expect(threads.map(thread => thread.id)).toEqual(threadIds.sort());
    return threads.map(listRoomIds);
  });
}

async function applyDecision(
  account: SyntheticAccount,
  model: DecisionModel,
  { action, firstIndex, secondIndex }: ValueOf<typeof decisionArbitrary>
) {
  const roomIds = model.portals
    .filter(portal => !portal.isGroup)
    .map(portal => portal.roomId);
  if (roomIds.length === 0) return;
  const threads = await readThreads(account);
  const firstId = roomIds[firstIndex % roomIds.length]!;
  const secondId = roomIds[secondIndex % roomIds.length]!;
  const first = threads.find(thread => thread.includes(firstId))!;
  const second = threads.find(thread => thread.includes(secondId))!;

  if (action === "unmerge" && first.length > 1) {
    const remainingRoomIds = first.filter(roomId => roomId !== firstId);
    await account.decisions.unmergeRooms([firstId]);
    model.confirmRooms(remainingRoomIds);
    model.separateRooms([firstId], remainingRoomIds);
  } else if (action === "reject" && first !== second) {
    await account.decisions.keepThreadsSeparate(firstId, secondId);
    model.separateRooms(first, second);
  } else if (action === "merge" && first !== second) {
    await account.decisions.mergeThreads(firstId, secondId);
    model.confirmRooms([...first, ...second]);
    expect(await readThreads(account)).toContainEqual(
      expect.arrayContaining([...first, ...second])
    );
  }
}

async function assertInvariants(
  account: SyntheticAccount,
  model: DecisionModel
) {
  const threads = await readThreads(account);
  expect(threads.flat().sort()).toEqual(
    model.portals.map(portal => portal.roomId).sort()
  );
  for (const thread of threads) {
    expect(model.listLinkedRooms(thread)).toEqual(thread);
    expect(model.listSeparatedPairs(thread, thread)).toEqual([]);
  }
  const { suggestions } = await account.store.read(readSuggestions);
  for (const { threadA, threadB } of suggestions) {
    expect(
      model.listSeparatedPairs(listRoomIds(threadA), listRoomIds(threadB))
    ).toEqual([]);
  }
}

async function assertEachMessageAppearsOnce(account: SyntheticAccount) {
  const timeline = createTimelineService(account.store);
  for (const thread of await readThreads(account)) {
    const { messages } = await timeline.getTimelinePage(thread[0]!, null);
    expect(messages.map(message => message.body).sort()).toEqual(thread);
  }
}

async function runSteps(
  steps: ValueOf<typeof stepsArbitrary>,
  afterStep?: typeof assertInvariants
) {
  const account = await createSyntheticAccount(openNodeDatabase(":memory:"));
  const model = new DecisionModel();
  for (const [index, step] of steps.entries()) {
    if (step.action === "arrive") {
      const portal = { ...step, roomId: `!${step.sortKey}-${index}` };
      model.portals.push(portal);
      await account.syncPortals([portal]);
    } else {
      await applyDecision(account, model, step);
    }
    await afterStep?.(account, model);
  }
  return { account, model };
}

test("a thread holds only linked direct rooms, no separated pair, and each message once", () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const { account } = await runSteps(steps, assertInvariants);
      await assertEachMessageAppearsOnce(account);
      await account.store.close();
    }),
    { seed: 1, numRuns: 30 }
  ));

test("another device builds the same threads, whatever the order of rooms and account data", () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, fc.gen(), async (steps, generateValue) => {
      const { account, model } = await runSteps(steps);
      const updates = [
        ...model.portals.map(portal => ({
          [portal.roomId]: createPortalSection(portal)
        })),
        ...Object.entries(await account.exportAccountData()).map(
          ([roomId, section]) => ({ [roomId]: section })
        )
      ];
      const otherAccount = await createSyntheticAccount(
        openNodeDatabase(":memory:")
      );

      for (const update of generateValue(fc.shuffledSubarray, updates, {
        minLength: updates.length
      }))
        await otherAccount.syncRooms(update);

      expect(await readThreads(otherAccount)).toEqual(
        await readThreads(account)
      );
      await Promise.all([account.store.close(), otherAccount.store.close()]);
    }),
    { seed: 2, numRuns: 15 }
  ));
