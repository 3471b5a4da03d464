import type { JsonObject } from "../matrix";
import { buildMentionFields, readMentionCandidates } from "../messages";
import type { Reader } from "../storage";
import { SendRefusedError } from "./types";

/** The `m.text` content for what the user typed, with the members that it names as mentions. */
export async function createTextContent(
  reader: Reader,
  roomId: string,
  text: string
): Promise<JsonObject> {
  const body = text.trim();
  if (body === "") throw new SendRefusedError("emptyMessage", roomId);
  const candidates = body.includes("@")
    ? await readMentionCandidates(reader, roomId)
    : [];
  return { msgtype: "m.text", body, ...buildMentionFields(body, candidates) };
}
