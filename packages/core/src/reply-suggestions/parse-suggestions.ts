import { z } from "zod";

const MAX_SUGGESTION_COUNT = 3;
const MAX_SUGGESTION_LENGTH = 120;
const MAX_ANSWER_LENGTH = 4000;

/** A reasoning model's thoughts. The opening tag can be part of the prompt, and the closing one cut off. */
const REASONING_PATTERN = /^[^]*<\/think>|<think>[^]*$/g;
const LIST_ITEM_PATTERN = /^ *(?:[-*•]|\d[.)]) +["“]?(.+?)["”]? *$/gm;

function parseJsonList(answer: string): string[] | null {
  const json = answer.slice(answer.indexOf("["), answer.lastIndexOf("]") + 1);
  try {
    return z.array(z.string()).parse(JSON.parse(json));
  } catch {
    // Small models often ignore the requested format.
    return null;
  }
}

function parseMarkdownList(answer: string): string[] {
  return [...answer.matchAll(LIST_ITEM_PATTERN)].map(([, item = ""]) => item);
}

/** Reads a JSON array or a Markdown list. Prose, such as a refusal, gives no suggestions. */
export function parseSuggestions(completion: string): string[] {
  const answer = completion.replace(REASONING_PATTERN, "");
  if (answer.length > MAX_ANSWER_LENGTH) return [];
  const suggestions = (parseJsonList(answer) ?? parseMarkdownList(answer))
    .map(item => item.replace(/\s+/g, " ").trim())
    .filter(item => item !== "" && item.length <= MAX_SUGGESTION_LENGTH);
  return [...new Set(suggestions)].slice(0, MAX_SUGGESTION_COUNT);
}
