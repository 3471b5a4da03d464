import type { RoomFeatures } from "../messages";
import type { Poll, PollDraft } from "./types";

export const MIN_OPTION_COUNT = 2;
const MAX_OPTION_COUNT = 12;

export type PollDraftError =
  | { reason: "questionMissing" | "tooManyOptions"; optionIndex?: undefined }
  | { reason: "optionMissing" | "optionRepeated"; optionIndex: number };

export function getMaxOptionCount(
  features: Pick<RoomFeatures, "maxPollOptionCount">
): number {
  return Math.min(MAX_OPTION_COUNT, features.maxPollOptionCount ?? Infinity);
}

function normalizeText(text: string): string {
  return text.normalize().replace(/\s+/g, " ").trim();
}

/** Options must be distinct, because WhatsApp identifies each by its text. */
export function findDraftErrors(
  draft: PollDraft,
  maxOptionCount: number
): PollDraftError[] {
  const texts = draft.options.map(text => normalizeText(text).toLowerCase());
  const optionCount = texts.filter(text => text !== "").length;
  const errors: PollDraftError[] = [];
  if (normalizeText(draft.question) === "")
    errors.push({ reason: "questionMissing" });
  if (optionCount > maxOptionCount) errors.push({ reason: "tooManyOptions" });
  if (optionCount < MIN_OPTION_COUNT)
    errors.push({ reason: "optionMissing", optionIndex: texts.indexOf("") });
  for (const [optionIndex, text] of texts.entries()) {
    if (text !== "" && texts.indexOf(text) < optionIndex)
      errors.push({ reason: "optionRepeated", optionIndex });
  }
  return errors;
}

export function convertDraftToPoll(draft: PollDraft): Poll {
  const options = draft.options
    .map(normalizeText)
    .filter(text => text !== "")
    .map((text, index) => ({ id: String(index + 1), text }));
  return {
    question: normalizeText(draft.question),
    options,
    maxSelections: draft.allowsMultipleSelections ? options.length : 1,
    hidesResults: draft.hidesResults
  };
}
