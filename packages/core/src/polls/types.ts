import type { NewEvent } from "../outbox";
import type { Subscribable } from "../runtime";

export interface PollOption {
  id: string;
  text: string;
}

export interface Poll {
  question: string;
  options: PollOption[];
  maxSelections: number;
  /** Whether the counts stay hidden until the poll ends. */
  hidesResults: boolean;
}

/** A poll as the user typed it. Blank options are ignored. */
export interface PollDraft {
  question: string;
  options: string[];
  allowsMultipleSelections: boolean;
  hidesResults: boolean;
}

export interface PollResults {
  /** In the order of the poll's options. Null while the results are hidden. */
  voteCounts: number[] | null;
  voterCount: number;
  ownOptionIds: string[];
  /** Whether the user's vote is still in the outbox. */
  isOwnVotePending: boolean;
  closed: boolean;
}

export interface PollState extends PollResults {
  /** Whether an event that refers to the poll lacks its room key, so that the counts may be wrong. */
  hasUndecryptedVotes: boolean;
  /** The user's vote or end event that could not be sent, and does not count. */
  failedAction: { txnId: string; action: "vote" | "end" } | null;
}

/** The methods that send resolve once the event is queued, or reject with `SendRefusedError`. */
export interface PollService {
  /** Null unless `eventId` is a valid poll. */
  getPollState(eventId: string): Promise<PollState | null>;
  /** `draft` must pass `findDraftErrors`. */
  createPoll(
    destination: Pick<NewEvent, "roomId" | "replyToEventId">,
    draft: PollDraft
  ): Promise<void>;
  /** Emits the room of each poll that `createPoll` has queued. */
  createdPollRoomIds: Subscribable<string>;
  /** Adds the option to the user's vote, or removes it. The vote goes to the poll's room. */
  toggleVote(eventId: string, optionId: string): Promise<void>;
  endPoll(eventId: string): Promise<void>;
}
