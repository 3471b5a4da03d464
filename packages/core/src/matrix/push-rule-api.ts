import { z } from "zod";
import { buildClientPath, type MatrixClient } from "./client";
import { createLenientArraySchema, type JsonObject } from "./events";

export const PUSH_RULES_EVENT_TYPE = "m.push_rules";

const conditionSchema = z.object({
  kind: z.string(),
  key: z.string().optional(),
  pattern: z.string().optional(),
  value: z.unknown().optional(),
  is: z.string().optional()
});

const ruleSchema = z.object({
  rule_id: z.string(),
  enabled: z.boolean(),
  actions: z.array(z.unknown()),
  conditions: z.array(conditionSchema).default([]),
  pattern: z.string().optional()
});

const ruleListSchema = createLenientArraySchema(ruleSchema);

const ruleSetSchema = z.object({
  override: ruleListSchema,
  content: ruleListSchema,
  room: ruleListSchema,
  sender: ruleListSchema,
  underride: ruleListSchema
});

const pushRulesSchema = z
  .object({ global: ruleSetSchema.catch(ruleSetSchema.parse({})) })
  .transform(content => content.global);

export type PushCondition = z.infer<typeof conditionSchema>;
export type PushRule = z.infer<typeof ruleSchema>;
export type PushRules = z.infer<typeof ruleSetSchema>;

interface MuteRule {
  roomId: string;
  kind: keyof PushRules;
  ruleId: string;
}

/** Reads the content of `m.push_rules`, without its malformed rules. */
export function parsePushRules(content: JsonObject): PushRules {
  return pushRulesSchema.parse(content);
}

/** The rules that silence one room. Bridges mute with a `room` rule, which lets mentions through. */
export function listMuteRules(rules: PushRules): MuteRule[] {
  return (["override", "room"] as const).flatMap(kind =>
    rules[kind].flatMap(({ rule_id: ruleId, enabled, actions, conditions }) => {
      const roomId = kind === "room" ? ruleId : getMatchedRoomId(conditions);
      const isSilent = enabled && !actions.includes("notify");
      return roomId && isSilent ? { roomId, kind, ruleId } : [];
    })
  );
}

function getMatchedRoomId([condition, ...otherConditions]: PushCondition[]) {
  const matchesOnlyRoom =
    condition?.key === "room_id" && otherConditions.length === 0;
  return matchesOnlyRoom ? condition.pattern : undefined;
}

export async function putMuteRule(
  client: MatrixClient,
  roomId: string
): Promise<void> {
  await client.sendRequest({
    method: "PUT",
    path: buildClientPath`/pushrules/global/override/${roomId}`,
    body: {
      conditions: [{ kind: "event_match", key: "room_id", pattern: roomId }],
      actions: []
    },
    schema: z.object({})
  });
}

/** Also deletes the rules that other clients and bridges have created for `roomId`. */
export async function deleteMuteRules(
  client: MatrixClient,
  roomId: string
): Promise<void> {
  const rules = await client.sendRequest({
    method: "GET",
    path: buildClientPath`/pushrules/`,
    schema: pushRulesSchema
  });
  for (const rule of listMuteRules(rules)) {
    if (rule.roomId !== roomId) continue;
    await client.sendRequest({
      method: "DELETE",
      path: buildClientPath`/pushrules/global/${rule.kind}/${rule.ruleId}`,
      schema: z.object({})
    });
  }
}
