import type { Reader } from "../storage";
import {
  attachPreferences,
  changePreferences,
  readThreadRooms,
  type PreferenceChange
} from "../threads";
import {
  getMatrixPeerId,
  planMerge,
  planSeparation,
  planUnmerge
} from "./decision-plans";
import type { ContactDependencies } from "./dependencies";
import type { DecisionService } from "./types";

const GROUP_ID_BYTES = 12;

/** The rooms of the given threads, each of which must exist and be a direct chat. */
async function readDirectRooms(reader: Reader, threadIds: readonly string[]) {
  const rooms = await readThreadRooms(reader, threadIds);
  for (const threadId of threadIds) {
    if (rooms.find(room => room.roomId === threadId)?.kind !== "direct")
      throw new Error(`threadId ${threadId} is not a direct chat`);
  }
  return attachPreferences(reader, rooms);
}

export function createDecisionService({
  store,
  clock,
  createRandomHex
}: Pick<
  ContactDependencies,
  "store" | "clock" | "createRandomHex"
>): DecisionService {
  const createGroupId = () => createRandomHex(GROUP_ID_BYTES);

  function applyDecision(
    planChanges: (reader: Reader) => Promise<readonly PreferenceChange[]>
  ) {
    return store.write(async transaction =>
      changePreferences(
        transaction,
        await planChanges(transaction),
        clock.getTime()
      )
    );
  }

  return {
    mergeThreads: (firstThreadId, secondThreadId) =>
      applyDecision(async reader =>
        planMerge(
          await readDirectRooms(reader, [firstThreadId, secondThreadId]),
          createGroupId()
        )
      ),

    keepThreadsSeparate: (firstThreadId, secondThreadId) =>
      applyDecision(async reader => {
        const firstRooms = await readDirectRooms(reader, [firstThreadId]);
        const secondRooms = await readDirectRooms(reader, [secondThreadId]);
        if (firstRooms.some(room => room.roomId === secondThreadId))
          throw new Error(
            `threadIds ${firstThreadId} and ${secondThreadId} are one thread`
          );
        return [
          ...planSeparation(firstRooms, secondRooms),
          ...planSeparation(secondRooms, firstRooms)
        ];
      }),

    unmergeRooms: roomIds =>
      applyDecision(async reader => {
        const rooms = await readDirectRooms(reader, roomIds);
        if (new Set(rooms.map(room => room.threadId)).size !== 1)
          throw new Error(`roomIds ${roomIds.join()} are not in one thread`);
        return planUnmerge(
          rooms.filter(room => roomIds.includes(room.roomId)),
          rooms.filter(room => !roomIds.includes(room.roomId)),
          createGroupId
        );
      }),

    async undoDecision(token) {
      await applyDecision(async () => token);
    },

    async setNickname(threadId, text) {
      const nickname = text.trim().replace(/\s+/g, " ") || null;
      await applyDecision(async reader =>
        (await readDirectRooms(reader, [threadId])).map(room => ({
          roomId: room.roomId,
          values: { nickname, nicknamedUserId: getMatrixPeerId(room) }
        }))
      );
    }
  };
}
