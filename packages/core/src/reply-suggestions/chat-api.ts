import { z } from "zod";
import { sendHttpRequest } from "../matrix";
import { parseSuggestions } from "./parse-suggestions";
import type { AiServer } from "./types";

const MODEL_LIST_TIMEOUT_MS = 10_000;
/** Includes the time that the server takes to load the model. */
const COMPLETION_TIMEOUT_MS = 30_000;
/** Leaves room for a reasoning model's thoughts. */
const MAX_TOKEN_COUNT = 1024;

const INSTRUCTION = `Suggest three different replies that "Me" could send next in this chat.
Write each in the language of the chat, in at most eight words.
Answer with a JSON array of three strings and nothing else.`;

// Ollama sends null when it has no model.
const modelListSchema = z.object({
  data: z.array(z.object({ id: z.string() })).nullable()
});

const completionSchema = z.object({
  choices: z.array(
    z.object({ message: z.object({ content: z.string().nullish() }) })
  )
});

function buildHeaders({ apiKey }: AiServer): Record<string, string> {
  return apiKey === "" ? {} : { Authorization: `Bearer ${apiKey}` };
}

export async function fetchModels(server: AiServer): Promise<string[]> {
  const { data } = await sendHttpRequest({
    method: "GET",
    url: `${server.endpoint}/models`,
    headers: buildHeaders(server),
    schema: modelListSchema,
    timeoutMs: MODEL_LIST_TIMEOUT_MS
  });
  return [...new Set(data?.map(model => model.id))];
}

export async function requestSuggestions(
  server: AiServer,
  conversation: string,
  signal?: AbortSignal
): Promise<string[]> {
  const { choices } = await sendHttpRequest({
    method: "POST",
    url: `${server.endpoint}/chat/completions`,
    headers: buildHeaders(server),
    body: {
      model: server.model,
      // One message, because some chat templates reject a system role or repeated roles.
      messages: [
        { role: "user", content: `${INSTRUCTION}\n\n${conversation}` }
      ],
      max_tokens: MAX_TOKEN_COUNT,
      stream: false
    },
    schema: completionSchema,
    timeoutMs: COMPLETION_TIMEOUT_MS,
    signal
  });
  return parseSuggestions(choices[0]?.message.content ?? "");
}
