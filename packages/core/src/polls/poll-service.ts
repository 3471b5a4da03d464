import type { BasicEvent } from "../matrix";
import { readMessage, readRoomFeatures } from "../messages";
import { SendRefusedError, type EventQueue } from "../outbox";
import { createEmitter } from "../runtime";
import type { Reader, Store } from "../storage";
import { toggleOption } from "./count-votes";
import {
  createEndEvent,
  createPollEvent,
  createVoteEvent,
  parsePoll
} from "./poll-content";
import {
  convertDraftToPoll,
  findDraftErrors,
  getMaxOptionCount
} from "./poll-draft";
import { deleteFailedRelations, readPollState } from "./poll-state";
import type { Poll, PollService, PollState } from "./types";

async function readPoll(reader: Reader, eventId: string) {
  const message = await readMessage(reader, eventId);
  const poll = message && parsePoll(message.content);
  if (!poll) return null;
  return {
    roomId: message.roomId,
    poll,
    state: await readPollState(reader, message, poll)
  };
}

export function createPollService({
  store,
  outbox
}: {
  store: Store;
  outbox: EventQueue;
}): PollService {
  const createdPollRoomIds = createEmitter<string>();

  /** Reads and queues in one transaction, so that each of two quick taps builds on the other. */
  function queueRelation(
    eventId: string,
    createEvent: (poll: Poll, state: PollState) => BasicEvent
  ) {
    return store.write(async transaction => {
      const target = await readPoll(transaction, eventId);
      if (!target) throw new Error(`eventId ${eventId} is not a poll`);
      const { roomId, poll, state } = target;
      if (state.closed) throw new SendRefusedError("targetUnavailable", roomId);
      await deleteFailedRelations(transaction, eventId);
      await outbox.queueEventInTransaction(transaction, {
        roomId,
        ...createEvent(poll, state)
      });
    });
  }

  return {
    getPollState: eventId =>
      store.read(
        async reader => (await readPoll(reader, eventId))?.state ?? null
      ),

    createdPollRoomIds,

    async createPoll({ roomId, replyToEventId }, draft) {
      await store.write(async transaction => {
        const features = await readRoomFeatures(transaction, roomId);
        const [error] = findDraftErrors(draft, getMaxOptionCount(features));
        if (error)
          throw new Error(`The poll draft is invalid: ${error.reason}`);
        await outbox.queueEventInTransaction(transaction, {
          roomId,
          replyToEventId,
          ...createPollEvent(convertDraftToPoll(draft))
        });
      });
      createdPollRoomIds.emit(roomId);
    },

    toggleVote: (eventId, optionId) =>
      queueRelation(eventId, ({ maxSelections }, { ownOptionIds }) =>
        createVoteEvent(
          eventId,
          toggleOption(ownOptionIds, optionId, maxSelections)
        )
      ),

    endPoll: eventId => queueRelation(eventId, () => createEndEvent(eventId))
  };
}
