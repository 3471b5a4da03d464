import { z } from "zod";
import {
  readObject,
  readStringList,
  type BasicEvent,
  type JsonObject
} from "../matrix";
import type { Poll } from "./types";

// Current room versions permit only the unstable names. Each is both an event type and a content key.
const START_TYPE = "org.matrix.msc3381.poll.start";
const VOTE_TYPE = "org.matrix.msc3381.poll.response";
const END_TYPE = "org.matrix.msc3381.poll.end";
const TEXT_KEY = "org.matrix.msc1767.text";
const DISCLOSED_KIND = "org.matrix.msc3381.poll.disclosed";
const UNDISCLOSED_KIND = "org.matrix.msc3381.poll.undisclosed";
const MAX_READ_OPTION_COUNT = 20;

export const VOTE_TYPES = [VOTE_TYPE, "m.poll.response"];
export const END_TYPES = [END_TYPE, "m.poll.end"];

const settingsShape = {
  kind: z.string().catch(""),
  max_selections: z.int().positive().catch(1)
};

const unstablePollSchema = z.object({
  ...settingsShape,
  question: z
    .object({ [TEXT_KEY]: z.string() })
    .transform(question => question[TEXT_KEY]),
  answers: z.array(
    z
      .object({ id: z.string(), [TEXT_KEY]: z.string() })
      .transform(answer => ({ id: answer.id, text: answer[TEXT_KEY] }))
  )
});

const stableTextSchema = z
  .array(
    z.object({ body: z.string(), mimetype: z.string().catch("text/plain") })
  )
  .transform(
    texts => texts.find(text => text.mimetype === "text/plain")?.body ?? ""
  );

const stablePollSchema = z.object({
  ...settingsShape,
  question: z
    .object({ "m.text": stableTextSchema })
    .transform(question => question["m.text"]),
  answers: z.array(
    z
      .object({ "m.id": z.string(), "m.text": stableTextSchema })
      .transform(answer => ({ id: answer["m.id"], text: answer["m.text"] }))
  )
});

/** Reads a poll event, or the `m.room.message` in which a bridge sends one. Null if it is malformed. */
export function parsePoll(content: JsonObject): Poll | null {
  const poll =
    unstablePollSchema.safeParse(content[START_TYPE]).data ??
    stablePollSchema.safeParse(content["m.poll"]).data;
  if (!poll) return null;
  const options = poll.answers.slice(0, MAX_READ_OPTION_COUNT);
  const hasDistinctIds =
    new Set(options.map(option => option.id)).size === options.length;
  if (options.length === 0 || !hasDistinctIds) return null;
  return {
    question: poll.question,
    options,
    maxSelections: Math.min(poll.max_selections, options.length),
    // MSC3381 treats an unknown kind as undisclosed.
    hidesResults: !poll.kind.endsWith(".disclosed")
  };
}

export function parseVote(content: JsonObject): string[] {
  return VOTE_TYPE in content
    ? readStringList(readObject(content, VOTE_TYPE), "answers")
    : readStringList(content, "m.selections");
}

export function createPollEvent({
  question,
  options,
  maxSelections,
  hidesResults
}: Poll): BasicEvent {
  const numberedOptions = options.map(
    ({ text }, index) => `${index + 1}. ${text}`
  );
  return {
    type: START_TYPE,
    content: {
      [TEXT_KEY]: [question, ...numberedOptions].join("\n"),
      [START_TYPE]: {
        kind: hidesResults ? UNDISCLOSED_KIND : DISCLOSED_KIND,
        max_selections: maxSelections,
        question: { [TEXT_KEY]: question },
        answers: options.map(({ id, text }) => ({ id, [TEXT_KEY]: text }))
      }
    }
  };
}

function createReference(pollEventId: string): JsonObject {
  return { "m.relates_to": { rel_type: "m.reference", event_id: pollEventId } };
}

export function createVoteEvent(
  pollEventId: string,
  optionIds: string[]
): BasicEvent {
  return {
    type: VOTE_TYPE,
    content: {
      ...createReference(pollEventId),
      [VOTE_TYPE]: { answers: optionIds }
    }
  };
}

export function createEndEvent(pollEventId: string): BasicEvent {
  return {
    type: END_TYPE,
    content: {
      ...createReference(pollEventId),
      [END_TYPE]: {},
      [TEXT_KEY]: "The poll has ended."
    }
  };
}
