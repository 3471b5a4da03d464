import {
  hasStatus,
  InvalidResponseError,
  isRequestError,
  TransportError
} from "../matrix";
import { fetchModels, requestSuggestions } from "./chat-api";
import type { AiFailure, AiServer, ConnectionTestResult } from "./types";

const EXAMPLE_CONVERSATION = "Them: Are you free for lunch tomorrow?";

function classifyFailure(error: Error): AiFailure {
  if (error instanceof TransportError) {
    const { reason } = error;
    return reason === "timeout" || reason === "untrustedCertificate"
      ? reason
      : "unreachable";
  }
  if (hasStatus(error, 401, 403)) return "keyRejected";
  return error instanceof InvalidResponseError || hasStatus(error, 404, 405)
    ? "incompatibleServer"
    : "serverError";
}

/** Ollama also lists embedding models, which cannot chat. */
const isChatModel = (model: string) => !/embed/i.test(model);

export async function testConnection(
  server: AiServer
): Promise<ConnectionTestResult> {
  let models: string[] = [];
  let model = server.model;
  try {
    models = (await fetchModels(server)).filter(isChatModel);
    if (!models.includes(model)) model = models[0] ?? "";
    if (model === "") return { models, model, failure: "noModels" };

    const replies = await requestSuggestions(
      { ...server, model },
      EXAMPLE_CONVERSATION
    );
    const failure = replies.length > 0 ? null : "unusableAnswer";
    return { models, model, failure };
  } catch (error) {
    if (!isRequestError(error)) throw error;
    return { models, model, failure: classifyFailure(error) };
  }
}
