import { removeDuplicates } from "../runtime";
import type { Poll, PollResults } from "./types";

export interface Vote {
  sender: string;
  /** True for the user and their own ghosts, who are one voter. */
  isOwn: boolean;
  isPending: boolean;
  ts: number;
  optionIds: string[];
}

/** An unknown option spoils the whole vote. */
function getValidOptionIds(poll: Poll, { optionIds }: Vote): string[] {
  const isValid = optionIds.every(id =>
    poll.options.some(option => option.id === id)
  );
  return isValid ? [...new Set(optionIds.slice(0, poll.maxSelections))] : [];
}

/** Counts each person's last vote up to `endTs`. `votes` is ordered oldest first. */
export function countVotes(
  poll: Poll,
  votes: readonly Vote[],
  endTs: number | null
): PollResults {
  const timelyVotes = votes.filter(vote => endTs === null || vote.ts <= endTs);
  const lastVotes = removeDuplicates(timelyVotes, vote =>
    vote.isOwn ? "own" : vote.sender
  );
  const selections = lastVotes
    .map(vote => getValidOptionIds(poll, vote))
    .filter(optionIds => optionIds.length > 0);
  const ownVote = lastVotes.find(vote => vote.isOwn);
  const closed = endTs !== null;
  return {
    voteCounts:
      poll.hidesResults && !closed
        ? null
        : poll.options.map(
            ({ id }) =>
              selections.filter(optionIds => optionIds.includes(id)).length
          ),
    voterCount: selections.length,
    ownOptionIds: ownVote ? getValidOptionIds(poll, ownVote) : [],
    isOwnVotePending: ownVote?.isPending ?? false,
    closed
  };
}

/** At `maxSelections`, the new option replaces the one that was selected first. */
export function toggleOption(
  selectedIds: readonly string[],
  optionId: string,
  maxSelections: number
): string[] {
  return selectedIds.includes(optionId)
    ? selectedIds.filter(id => id !== optionId)
    : [...selectedIds, optionId].slice(-maxSelections);
}
